import { expect } from '@playwright/test';

import { simulateGpx } from '../../dev/simulation/simulateGpx';
import { chooseGpxFiles } from '../support/chooseGpxFiles';
import { test } from '../support/fixtures';

const LONG_HORSE_NAME = 'Ballyhooley Midnight Thunderstorm Second';

function simulateDay(day: number, kind: 'hack' | 'arena' = 'hack') {
  return simulateGpx({ kind, seed: day, startTimestampMs: Date.UTC(2025, 4, day, 9), durationSec: 4300 });
}

test('import', async ({ app, page, panel, scenes }) => {
  await panel.loadSampleRides();
  await app.openRoute('/import');
  await app.getByRole('radio', 'Biscuit').click();
  await scenes.captureScene('import', { includeSmall: true });

  await chooseGpxFiles(page, app, {
    'Morning hack.gpx': simulateDay(1),
    'Lesson.gpx': simulateDay(2, 'arena'),
    'Morning hack (1).gpx': simulateDay(1),
    'activity_18234455021.gpx': simulateDay(3).slice(0, 5000),
  });
  await expect(app.getByRole('button', /2 May 2025/)).toBeVisible();
  await scenes.captureScene('report', { includeSmall: true });

  await app.pressButton('Import more');
  await chooseGpxFiles(page, app, { 'Beach loop.gpx': '<gpx><rte/></gpx>', 'export.zip': 'PK' });
  await expect(app.getByText('No rides imported')).toBeVisible();
  await scenes.captureScene('report-refused');

  await app.pressButton('Import more');
  // A read that never ends holds the import at its first file.
  await page.evaluate(() => (File.prototype.text = () => new Promise(() => {})));
  await chooseGpxFiles(page, app, { 'Morning hack.gpx': ' ', 'Lesson.gpx': ' ', 'Beach.gpx': ' ' });
  await expect(app.getByText('File 1 of 3')).toBeVisible();
  await scenes.captureScene('progress');
});

test('share', async ({ app, page, panel, scenes }) => {
  await panel.loadSampleRides();
  await app
    .getByRole('button', /Hacking.*km/)
    .first()
    .click();
  await app.pressButton('Share ride');
  await expect(app.getByRole('img', /^Picture of/)).toBeVisible();
  await scenes.captureScene('share', { includeSmall: true });

  await app.getByRole('switch', /^Show the route/).click();
  await scenes.captureScene('share-route');

  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Share picture');
  await (await downloadPromise).saveAs('screenshots/gpx/picture.png');
});

test('share with a photo', async ({ app, page, panel, scenes }) => {
  await panel.loadSampleRides();
  await app.openRoute('/stable/horse');
  await app.pressButton(/^Biscuit/);
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressButton('Add photo');
  await (await chooserPromise).setFiles('assets/icon.png');
  await expect(app.getByRole('button', 'Change photo')).toBeVisible();

  await app
    .getByRole('button', /Hacking.*km/)
    .first()
    .click();
  await app.pressButton('Share ride');
  await app.getByRole('switch', /^Show the route/).click();
  await scenes.captureScene('share-photo-route');
  await app.getByRole('switch', /^Show the route/).click();
  await scenes.captureScene('share-photo');

  await app.openRoute('/');
  await app
    .getByRole('button', /Dressage.*Indoor/)
    .first()
    .click();
  await app.pressButton('Share ride');
  await expect(app.getByRole('img', /^Picture of/)).toBeVisible();
  await scenes.captureScene('share-indoor');
});

test('share with a long name', async ({ app, page, scenes }) => {
  await app.openRoute('/import');
  await app.pressButton('Add new horse');
  await app.fillField('Name', LONG_HORSE_NAME);
  await app.pressButton('Save');
  await expect(app.getByRole('radio', LONG_HORSE_NAME)).toBeChecked();
  await chooseGpxFiles(page, app, { 'Lesson.gpx': simulateDay(2, 'arena') });
  await app.pressButton(/2 May 2025/);
  await app.pressButton('Share ride');
  await app.getByRole('switch', /^Show the route/).click();
  await scenes.captureScene('share-long-name', { includeSmall: true });
});
