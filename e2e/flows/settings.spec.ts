import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a dragged gait speed is saved', async ({ app, page }) => {
  await app.openRoute('/settings/gait-speeds');
  const field = app.getByRole('textbox', 'Canter from');
  const initialText = await field.inputValue();

  await app.getByText(initialText).hover();
  await page.mouse.down();
  await page.mouse.move(0, (await app.getByText(initialText).boundingBox())?.y ?? 0, { steps: 20 });
  await page.mouse.up();

  const trotSpeed = Number(await app.getByRole('textbox', 'Trot from').inputValue());
  const expectedText = String(Number((trotSpeed + 0.1).toFixed(1)));
  await expect(field).toHaveValue(expectedText);
  await app.pressButton('Save');
  await expect(field).toBeHidden();
  await app.openRoute('/settings/gait-speeds');
  await expect(field).toHaveValue(expectedText);
});

test('deleted data stays deleted after a reload', async ({ app, panel }) => {
  await panel.loadSampleRides();
  await app.openTab('Settings');

  await app.pressButton('Delete all data');
  await app.fillField('Type DELETE to confirm', 'delete');
  await app.pressButton('Delete everything');
  await expect(app.getByText('All your data has been deleted')).toBeVisible();
  await app.openRoute('/');

  await expect(app.getByText('No rides yet')).toBeVisible();
});
