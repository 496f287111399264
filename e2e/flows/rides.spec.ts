import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('shows the gait, time and speed where a drag along the timeline ends', async ({ app, page, panel }) => {
  await panel.loadSampleRides();
  await app.getByRole('button', /Hacking · Yesterday/).click();
  const timeline = app.getByRole('slider', 'Position in the ride');

  await timeline.hover({ position: { x: 200, y: 30 } });
  await page.mouse.down();
  await timeline.hover({ position: { x: 100, y: 30 } });
  await timeline.hover({ position: { x: 20, y: 30 } });
  await page.mouse.up();

  await expect(app.getByText(/^Walk · 2:\d\d · \d\.\d km\/h$/)).toBeVisible();
});

test('finds a past ride by its notes after a reload', async ({ app }) => {
  await app.openRoute('/ride/new');
  await app.fillField('Ride time', '40');
  await app.pressButton('Save');
  await app.pressButton('Add notes');
  await app.fillField('Notes', 'First canter on the beach');
  await app.pressButton('Done');
  await expect(app.getByRole('button', 'Edit notes')).toBeVisible();

  await app.openRoute('/rides');
  await app.fillField('Search notes and names', 'beach');

  await expect(app.getByText('First canter on the beach')).toBeVisible();
});
