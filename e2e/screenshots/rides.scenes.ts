import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const LONG_NAMES = {
  horse: 'Ballyhooley Midnight Thunderstorm Second',
  discipline: 'Cross-country schooling clinic',
  instructor: 'Coach A from the Wednesday evening class',
};

test('list and detail', async ({ app, page, panel, scenes }) => {
  await panel.loadSampleRides();
  await expect(app.getByRole('button', /Hacking.*km/).first()).toBeVisible();
  await scenes.captureScene('list', { includeSmall: true });

  await app
    .getByRole('button', /Hacking.*km/)
    .first()
    .click();
  const timeline = app.getByRole('slider', 'Position in the ride');
  await expect(timeline).toBeVisible();
  await scenes.captureScene('detail', { includeSmall: true });

  await timeline.click();
  await scenes.captureScene('detail-cursor');

  await app.scrollScreen(2000);
  await scenes.captureScene('detail-end', { includeSmall: true });

  await app.pressButton('Delete ride');
  await scenes.captureScene('delete');
  await app.pressButton('Keep ride');

  await app.pressButton('Edit weather');
  await expect(app.getByText('Conditions')).toBeVisible();
  await scenes.captureScene('weather', { includeSmall: true });
  await app.pressButton('Cancel');

  await app.pressButton('Edit ride');
  await scenes.captureScene('edit');
  await app.pressButton('Cancel');

  await app.pressButton('Full-screen map');
  await expect(app.getByRole('group', 'Legend')).toBeVisible();
  await scenes.captureScene('map', { includeSmall: true });
  await app.pressButton('Close map');

  await app.pressButton(/(Add|Edit) notes/);
  await scenes.captureScene('notes');
  await app.pressButton('Done');
  await expect(page).not.toHaveURL(/notes/);

  await app.openRoute(`${page.url()}/summary`);
  await expect(app.getByRole('img', 'Route, coloured by gait').locator('g path').first()).toBeVisible();
  await scenes.captureScene('summary', { includeSmall: true });
  await app.pressButton('Done');
  await app.pressButton('Back');

  await app
    .getByRole('button', /Indoor/)
    .first()
    .click();
  await expect(timeline).toBeVisible();
  await scenes.captureScene('detail-indoor');
});

test('search', async ({ app, panel, scenes }) => {
  await panel.loadSampleRides();
  await app.pressButton('Search rides');
  await expect(app.getByText(/^\d+ rides · /)).toBeVisible();
  await scenes.captureScene('search', { includeSmall: true });

  await app.fillField('Search notes and names', 'canter');
  await expect(app.getByText(/the canters short/).first()).toBeVisible();
  await scenes.captureScene('search-notes');

  await app.pressButton('Filter by horse, any');
  await scenes.captureScene('search-filter');
  await app.getByRole('radio', 'Otto').click();
  await app.fillField('Search notes and names', 'polo');
  await expect(app.getByText('Nothing found')).toBeVisible();
  await scenes.captureScene('search-nothing-found', { includeSmall: true });

  await app.openRoute('/rides?instructorId=none&fromDate=2027-05-01&toDate=2027-06-01');
  await expect(app.getByText(/^\d+ rides · /)).toBeVisible();
  await scenes.captureScene('filtered');
});

test('long names', async ({ app, scenes }) => {
  await app.openRoute('/ride/new');
  for (const [kind, name] of Object.entries(LONG_NAMES)) {
    await app.pressButton(`Add new ${kind}`);
    await app.fillField('Name', name);
    await app.pressButton('Save');
    await expect(app.getByRole('radio', name)).toBeChecked();
  }
  await app.fillField('Ride time', '615');
  await app.fillField('Distance', '120');
  await app.pressButton('Save');
  await expect(app.getByText('Weather unavailable')).toBeVisible();
  await scenes.captureScene('long-names-detail', { includeSmall: true });

  await app.pressButton('Back');
  await scenes.captureScene('long-names-list', { includeSmall: true });

  await app.pressButton('Search rides');
  await app.pressButton('Filter by horse, any');
  await app.getByRole('radio', LONG_NAMES.horse).click();
  await scenes.captureScene('long-names-search', { includeSmall: true });
});

test('time-only ride', async ({ app, panel, scenes }) => {
  await panel.chooseOption('Location', 'Permission', 'Denied');
  await app.pressButton('Start ride');
  await app.pressButton('Start');
  await expect(app.getByRole('button', 'Finish')).toBeVisible();
  await panel.skipMinutes(20);
  await app.pressButton('Finish');
  await app.pressButton('Save ride');
  await expect(app.getByText('Ride saved')).toBeVisible();
  await scenes.captureScene('summary-time-only');

  await app.pressButton('Done');
  await expect(app.getByText('No GPS')).toBeVisible();
  await scenes.captureScene('detail-time-only', { includeSmall: true });
});

test('past ride', async ({ app, scenes }) => {
  await expect(app.getByText('No rides yet')).toBeVisible();
  await scenes.captureScene('empty', { includeSmall: true });

  await app.getByRole('button', 'Add a past ride').first().click();
  await expect(app.getByText('Ride time')).toBeVisible();
  await scenes.captureScene('past-ride', { includeSmall: true });

  await app.fillField('Time', '23:00');
  await app.fillField('Ride time', '');
  await app.fillField('Distance', 'far');
  await app.pressButton('Save');
  await scenes.captureScene('past-ride-invalid');

  await app.fillField('Time', '07:30');
  await app.fillField('Ride time', '75');
  await app.fillField('Distance', '9,5');
  await app.pressButton('Save');
  await expect(app.getByText('Weather unavailable')).toBeVisible();
  await scenes.captureScene('detail-past-ride');

  await app.pressButton('Back');
  await scenes.captureScene('list-past-ride');

  await app.openRoute('/ride/unknown');
  await expect(app.getByText('Ride not found')).toBeVisible();
  await scenes.captureScene('not-found');
});
