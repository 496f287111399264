import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { simulateGpx } from '../../dev/simulation/simulateGpx';
import type { AppDriver } from '../support/AppDriver';
import { chooseGpxFiles } from '../support/chooseGpxFiles';
import { test } from '../support/fixtures';

const HACK_GPX = simulateGpx({
  kind: 'hack',
  seed: 1,
  startTimestampMs: Date.UTC(2027, 4, 1, 9),
  durationSec: 1200,
});
const RIDE_LABEL = /^Morning ride, 1 May 2027, 20 min/;

async function importAndShareRide(page: Page, app: AppDriver) {
  await app.openRoute('/import');
  await chooseGpxFiles(page, app, { 'hack.gpx': HACK_GPX });
  await app.pressButton(RIDE_LABEL);
  await app.pressButton('Share ride');
}

async function downloadFile(page: Page, app: AppDriver, buttonName: string | RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await downloadPromise).path());
}

test('a deleted ride comes back from its GPX export', async ({ app, page }) => {
  await importAndShareRide(page, app);
  const exportedGpx = await downloadFile(page, app, /^Export a GPX file/);
  await app.pressButton('Back');
  await app.pressButton('Delete ride');
  await app.screen
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await app.pressButton('Import more');

  await chooseGpxFiles(page, app, { 'export.gpx': exportedGpx });

  await expect(app.getByRole('button', RIDE_LABEL)).toBeVisible();
});

test('the shared picture is a PNG image', async ({ app, page }) => {
  await importAndShareRide(page, app);

  const picture = await downloadFile(page, app, 'Share picture');

  expect(picture.toString('ascii', 1, 4)).toBe('PNG');
});
