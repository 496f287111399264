import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('lock', async ({ app, panel, scenes }) => {
  await app.openTab('Settings');
  const lockSwitch = app.getByRole('switch', /App lock/);
  await panel.chooseOption('Lock', 'Enrolled', 'Passcode');
  await lockSwitch.click();
  await expect(app.getByText('Set up your face or fingerprint first')).toBeVisible();
  await scenes.captureScene('not-enrolled');
  await app.pressButton('Not now');

  await panel.chooseOption('Lock', 'Enrolled', 'Biometrics');
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await panel.chooseOption('Lock', 'Scan', 'Fails');
  await lockSwitch.click();
  await app.scrollScreen(2000);
  await scenes.captureScene('switch-failed');

  await panel.chooseOption('Lock', 'Scan', 'Cancelled');
  await panel.backgroundApp(2);
  await expect(app.getByText('Your log is locked')).toBeVisible();
  await scenes.captureScene('locked');

  await panel.chooseOption('Lock', 'Scan', 'Fails');
  await app.pressButton('Unlock');
  await scenes.captureScene('failed', { includeSmall: true });

  await panel.chooseOption('Lock', 'Enrolled', 'Nothing');
  await expect(app.getByText('The lock is now off')).toBeVisible();
  await scenes.captureScene('turned-off', { includeSmall: true });
});

test('during a ride', async ({ app, panel, scenes }) => {
  await app.openTab('Settings');
  await app.getByRole('switch', /App lock/).click();
  await expect(app.getByRole('switch', /App lock/)).toBeChecked();
  await app.openTab('Rides');
  await app.pressButton('Start ride');
  await app.pressButton('Start');
  await expect(app.getByRole('button', 'Pause')).toBeVisible();
  await panel.chooseOption('Lock', 'Scan', 'Cancelled');
  await panel.backgroundApp(2);
  await expect(app.getByText('Your log is locked')).toBeVisible();
  await scenes.captureScene('during-a-ride');
});
