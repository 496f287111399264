import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('leads from a horse’s total to its rides and back to the same period', async ({ app, panel }) => {
  await panel.loadSampleRides();
  await app.openTab('Stats');
  await app.pressButton('Previous month');
  await expect(app.getByText('Compared with the month before')).toBeVisible();

  await app.pressButton(/^Biscuit, .* rides?$/);
  await expect(app.getByRole('button', /^Biscuit, .* km$/).first()).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getByRole('heading', 'May 2027').first()).toBeVisible();
});
