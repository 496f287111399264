import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { PHONE_SIZES } from '../support/phoneSizes';

test('a gait speed dragged to the end of the band is saved as the maximum', async ({ app, page }) => {
  await app.openRoute('/settings/gait-speeds');
  const field = app.getByRole('textbox', 'Canter from');

  await app.getByText('15.1').hover();
  await page.mouse.down();
  const knobBounds = await app.getByText('15.1').boundingBox();
  await page.mouse.move(PHONE_SIZES.regular.width - 1, knobBounds?.y ?? 0, { steps: 10 });
  await page.mouse.up();
  await app.pressButton('Save');
  await expect(field).toBeHidden();
  await app.openRoute('/settings/gait-speeds');

  await expect(field).toHaveValue('36');
});

test('deleted data stays deleted after a reload', async ({ app, panel }) => {
  await panel.loadSampleRides();
  await app.openTab('Settings');

  await app.pressButton('Delete all data');
  await app.fillField('Type “DELETE” to confirm', 'delete');
  await app.pressButton('Delete everything');
  await expect(app.getByText('All your data has been deleted')).toBeVisible();
  await app.openRoute('/');

  await expect(app.getByText('No rides yet')).toBeVisible();
});
