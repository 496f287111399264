import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a year of rides', async ({ app, panel, scenes }) => {
  await app.openTab('Stats');
  await expect(app.getByText('No rides to count yet')).toBeVisible();
  await scenes.captureScene('empty');

  await panel.loadSampleRides();
  await expect(app.getByText('By horse')).toBeVisible();
  await scenes.captureScene('month', { includeSmall: true });

  await app.getByRole('radio', 'Week').click();
  await expect(app.getByText('7 Jun – 13 Jun')).toBeVisible();
  await scenes.captureScene('week');

  await app.getByRole('radio', 'All').click();
  await expect(app.getByText(/^Since /)).toBeVisible();
  await scenes.captureScene('all', { includeSmall: true });

  await app.getByRole('radio', 'Year').click();
  await app.getByRole('radio', 'Distance').click();
  await app.pressButton(/^May 2027:/);
  await scenes.captureScene('year-selected-bar');

  await app.getByRole('radio', 'Time').click();
  await app.scrollScreen(640);
  await scenes.captureScene('breakdowns', { includeSmall: true });
  await app.scrollScreen(2000);
  await app.pressButton('Previous calendar month');
  await scenes.captureScene('calendar-and-bests', { includeSmall: true });

  await app.getByRole('radio', 'Week').click();
  await expect(async () => {
    await app.pressButton('Previous week');
    await expect(app.getByText('No rides that week')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await scenes.captureScene('empty-period', { includeSmall: true });
});
