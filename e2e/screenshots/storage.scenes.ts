import { expect } from '@playwright/test';

import { downloadFile, uploadFiles } from '../support/fileTransfers';
import { test } from '../support/fixtures';
import { finishRide, recordRide } from '../support/rideSteps';

test.use({ expectedErrorPattern: /Simulated|NewerSchemaError/ });

test('slow and failing reads', async ({ app, page, panel, scenes }) => {
  test.slow();
  await recordRide(app, panel, 5);
  await finishRide(app);
  await app.pressButton('Close');
  await expect(app.getByRole('button', 'Edit ride')).toBeVisible();
  const rideRoute = new URL(page.url()).pathname;
  await app.pressButton('Open Biscuit’s page');
  await expect(page).toHaveURL(/horse/);
  const horseRoute = new URL(page.url()).pathname;

  const routesByScene = {
    search: '/rides?horseId=none',
    lessons: '/lessons',
    'lesson-form': '/lesson/unread',
    stats: '/stats',
    ride: rideRoute,
    'gait-editor': `${rideRoute}/gaits`,
    'ride-map': `${rideRoute}/map`,
    'ride-weather': `${rideRoute}/weather`,
    'ride-share': `${rideRoute}/share`,
    'past-ride-form': `${rideRoute}/edit-past`,
    horse: horseRoute,
    data: '/data',
  };
  await app.openRoute('/settings/about');
  for (const [sceneName, route] of Object.entries(routesByScene)) {
    await panel.chooseOption('Storage', 'Reads', 'Slow');
    await app.navigateToRoute(route);
    await expect(app.screen.getByRole('progressbar').filter({ visible: true })).toBeVisible();
    await scenes.captureScene(`${sceneName}-loading`);
    await panel.chooseOption('Storage', 'Reads', 'Fail');
    await expect(app.getByRole('button', 'Try again')).toBeVisible();
    await scenes.captureScene(`${sceneName}-failed`);
  }
});

test('the Rides tab and Start with slow and failing reads', async ({ app, panel, scenes }) => {
  await app.openRoute('/settings');
  await panel.chooseOption('Storage', 'Reads', 'Slow');
  await app.openTab('Rides');
  await expect(app.screen.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await scenes.captureScene('rides-loading');
  await panel.chooseOption('Storage', 'Reads', 'Fail');
  await expect(app.getByRole('button', 'Try again')).toBeVisible();
  await scenes.captureScene('rides-failed');

  await panel.chooseOption('Storage', 'Reads', 'Slow');
  await app.navigateToRoute('/start');
  await expect(app.screen.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await scenes.captureScene('start-loading');
});

test('a ride whose parts do not load', async ({ app, panel, scenes }) => {
  await recordRide(app, panel, 5);
  await finishRide(app);
  await app.reloadPage();
  await expect(app.getByRole('heading', 'Ride saved')).toBeVisible();
  await panel.chooseOption('Storage', 'Reads', 'Slow');
  await app.pressButton('Close');
  await app.scrollScreen(2000);
  await scenes.captureScene('ride-parts-loading');
  await panel.chooseOption('Storage', 'Reads', 'Fail');
  await expect(app.getByText(/^The weather didn’t load/)).toBeVisible();
  await app.scrollScreen(2000);
  await scenes.captureScene('ride-parts-failed');
});

test('a full disk', async ({ app, panel, scenes }) => {
  await recordRide(app, panel, 5);
  await panel.chooseOption('Storage', 'Writes', 'Disk full');
  await expect(app.getByText('Your ride isn’t being saved')).toBeVisible();
  await scenes.captureScene('recording-unsaved', { includeSmall: true });

  await app.pressButton(/^Back,/);
  await scenes.captureScene('open-ride-bar-unsaved');
  await app.pressButton(/^Return to your ride/);
  await app.pressButton('Finish');
  await app.pressButton('Save ride');
  await expect(app.getByText(/^That couldn’t be saved/)).toBeVisible();
  await scenes.captureScene('finish-failed', { includeSmall: true });

  await panel.chooseOption('Storage', 'Writes', 'Work');
  await app.pressButton('Save ride');
  await expect(app.getByRole('heading', 'Ride saved')).toBeVisible();
  await panel.chooseOption('Storage', 'Writes', 'Disk full');
  await app.fillField('Notes', 'Forward and relaxed.');
  await expect(app.getByText(/^Your notes aren’t saved yet/)).toBeVisible();
  await scenes.captureScene('notes-unsaved');

  await app.navigateToRoute('/data');
  await app.pressButton('Back up now');
  await expect(app.getByText(/^Your phone’s storage is full/)).toBeVisible();
  await scenes.captureScene('backup-failed');

  await app.navigateToRoute('/lesson/new');
  await app.pressButton('Save');
  await expect(app.getByText(/^That couldn’t be saved/)).toBeVisible();
  await scenes.captureScene('form-unsaved');

  await app.navigateToRoute('/start');
  await app.pressButton('Start');
  await expect(app.getByText(/^The ride couldn’t start/)).toBeVisible();
  await scenes.captureScene('start-failed');
});

test('a slow backup check', async ({ app, page, panel, scenes }) => {
  await panel.pressButton('Sample data', /lessons/);
  await app.openRoute('/data');
  const backup = await downloadFile(page, () => app.pressButton('Back up now'));
  await expect(app.getByText('Backup made')).toBeVisible();
  await panel.chooseOption('Storage', 'Reads', 'Slow');
  await uploadFiles(page, () => app.pressButton(/^Restore a backup/), backup);
  await expect(app.getByText('Checking the backup')).toBeVisible();
  await scenes.captureScene('restore-check');
});

test('a database that does not open', async ({ app, panel, scenes }) => {
  await panel.chooseOption('Storage', 'Next launch', 'Fails');
  await panel.restartApp();
  await expect(app.getByText('Your log couldn’t be opened')).toBeVisible();
  await scenes.captureScene('database-error', { includeSmall: true });

  await panel.chooseOption('Storage', 'Next launch', 'Newer version');
  await app.pressButton('Try again');
  await expect(app.getByText('Update the app')).toBeVisible();
  await scenes.captureScene('newer-version');
});
