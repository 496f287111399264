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
  await expect(app.getByRole('heading', '2027')).toBeVisible();
  await app.getByRole('radio', 'Distance').click();
  await app.pressButton(/^May 2027:/);
  await scenes.captureScene('year-selected-bar');

  await app.getByRole('radio', 'Time').click();
  await app.scrollScreen(640);
  await scenes.captureScene('bests', { includeSmall: true });
  await app.scrollScreen(340);
  await scenes.captureScene('breakdowns', { includeSmall: true });
  await app.scrollScreen(2000);
  await app.pressButton('Previous calendar month');
  await scenes.captureScene('calendar', { includeSmall: true });

  await app.getByRole('radio', 'Week').click();
  await expect(async () => {
    await app.pressButton('Previous week');
    await expect(app.getByText('No rides that week')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await scenes.captureScene('empty-period', { includeSmall: true });
});

test('past rides over ten years, with long names', async ({ app, scenes }) => {
  for (const [date, horseName] of [
    ['2018-05-05', 'Ballyhooly Midsummer Night’s Dream III'],
    ['2026-08-08', null],
  ]) {
    await app.openRoute('/ride/new');
    if (horseName) {
      await app.pressButton('Add new horse');
      await app.fillField('Name', horseName);
      await app.pressButton('Save');
      await expect(app.getByRole('radio', horseName)).toBeChecked();
    }
    await app.fillField('Date', date);
    await app.fillField('Ride time', horseName ? '95' : '40');
    await app.pressButton('Save');
    await expect(app.getByText('Weather unavailable')).toBeVisible();
  }
  await app.openRoute('/stats');
  await app.getByRole('radio', 'All').click();
  await app.pressButton(/^2018:/);
  await scenes.captureScene('all-by-year', { includeSmall: true });
});
