import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a reminder opens the Start screen for its lesson, after a restart', async ({ app, panel }) => {
  await panel.loadSampleRides();
  await app.openTab('Lessons');
  await app.pressButton('Add lesson');
  await app.fillField('Date', '2027-06-10');
  await app.fillField('Time', '10:30');
  await app.getByRole('radio', 'Otto').click();
  await app.pressButton('Save');
  await expect(app.getByRole('button', 'Next lesson, Today, 10:30, Riding lesson on Otto')).toBeVisible();

  await panel.restartApp();
  await panel.skipMinutes(20);
  await panel.pressButton('Notifications', 'Tap “Lesson at 10:30”');

  await expect(app.getByText('Lesson · Today, 10:30')).toBeVisible();
  await expect(app.getByRole('radio', 'Otto')).toBeChecked();
});
