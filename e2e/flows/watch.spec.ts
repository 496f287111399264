import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a rider unlocks premium and links the watch', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Link watch/);
  await app.pressButton('Unlock Premium');
  await app.pressButton('Link watch');

  await expect(app.getByText('Your watch is linked')).toBeVisible();
});

test('a ride from the wrist survives a restart and is saved with its heart rate', async ({ app, panel }) => {
  await panel.chooseOption('Location', 'Permission', 'Always');
  await panel.chooseOption('Premium', 'Premium', 'Granted');
  await panel.pressButton('Watch', 'Start ride');
  await panel.skipMinutes(3);
  await panel.restartApp();
  await panel.skipMinutes(2);
  await expect(app.getByRole('group', /^Heart, \d+ bpm/)).toBeVisible();

  await panel.pressButton('Watch', 'Stop');
  await app.pressButton('Done');

  await expect(app.getByRole('group', /^Calories, \d+ kcal/)).toBeVisible();
  await expect(app.getByRole('img', /^Heart rate chart/)).toBeVisible();
});

test("Start on a lesson reminder on the watch fills the phone's Start screen", async ({ app, panel }) => {
  await panel.chooseOption('Premium', 'Premium', 'Granted');
  await app.openTab('Lessons');
  await app.pressButton('Add lesson');
  await app.fillField('Date', '2027-06-10');
  await app.fillField('Time', '10:30');
  await app.pressButton('Save');

  await panel.pressButton('Watch', 'Start “Lesson at 10:30” on the watch');

  await expect(app.getByText('Lesson · Today, 10:30')).toBeVisible();
});
