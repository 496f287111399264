import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('launches at the Rides tab', async ({ app }) => {
  await expect(app.getByRole('tab', 'Rides')).toHaveAttribute('aria-selected', 'true');
});

test('shows the sample horses as soon as they are loaded', async ({ app, panel }) => {
  await app.openRoute('/stable/horse');

  await panel.loadSampleRides();

  await expect(app.getByText('Biscuit')).toBeVisible();
});

test('keeps the sample horses across a reload', async ({ app, panel }) => {
  await panel.loadSampleRides();
  await app.openRoute('/stable/horse');

  await app.reloadPage();

  await expect(app.getByText('Biscuit')).toBeVisible();
});

test('keeps the location permission across a reload', async ({ app, panel }) => {
  await panel.chooseOption('Location', 'Permission', 'Denied');

  await app.reloadPage();

  await panel.operatePanel((controls) =>
    expect(
      controls.getByRole('group', { name: 'Location' }).getByRole('radio', { name: 'Denied' }),
    ).toBeChecked(),
  );
});

test('adds the dead time of a restart to the skipped time', async ({ panel }) => {
  await panel.chooseOption('Time', 'Speed', 'Stopped');
  await panel.skipMinutes(30);

  await panel.restartApp(24 * 60);

  await panel.operatePanel((controls) => expect(controls.getByText('Fri 11 Jun 2027, 10:1')).toBeVisible());
});
