import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('keeps a recorded ride across a reload', async ({ app, panel }) => {
  await app.pressButton('Start ride');
  await app.pressButton('Add new horse');
  await app.fillField('Name', 'Biscuit');
  await app.pressButton('Save');
  await expect(app.getByRole('radio', 'Biscuit')).toBeChecked();
  await app.pressButton('Start');
  await expect(app.getByText('GPS good')).toBeVisible();
  await panel.skipMinutes(20);
  await app.pressButton('Finish');
  await app.pressButton('Save ride');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/^Biscuit, .*20 min/);
  await expect(app.getByRole('group', 'Ride time, 20 min')).toBeVisible();

  await app.reloadPage();

  await expect(app.getByRole('heading', 'Biscuit')).toBeVisible();
  await expect(app.getByRole('group', 'Ride time, 20 min')).toBeVisible();
  await expect(app.getByRole('img', 'Route, coloured by gait')).toBeVisible();
});

test('finishes a ride at its last point after the app was killed', async ({ app, panel }) => {
  await app.pressButton('Start ride');
  await app.pressButton('Start');
  await expect(app.getByText('GPS good')).toBeVisible();
  await panel.skipMinutes(10);

  await panel.restartApp(30);
  await expect(app.getByText('Your ride was interrupted')).toBeVisible();
  await app.pressButton('Finish');
  await app.pressButton('Save ride');
  await app.pressButton('Close');

  await expect(app.getByRole('group', 'Ride time, 10 min')).toBeVisible();
});

test('unlocks the touch lock on a hold, not on a tap', async ({ app }) => {
  await app.pressButton('Start ride');
  await app.pressButton('Start');
  await app.pressButton('Lock the screen');

  await app.pressButton('Unlock the screen');
  await app.holdButton('Unlock the screen', 2000);

  await expect(app.getByRole('button', 'Pause')).toBeVisible();
});
