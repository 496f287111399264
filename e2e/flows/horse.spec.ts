import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openRoute('/stable/horse');
  await app.pressButton('Add horse');
  await app.fillField('Name', 'Biscuit');
  await app.pressButton('Save');
  await app.pressButton('Biscuit');
});

test('keeps a resized photo across a reload', async ({ app, page }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Add photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(app.getByRole('button', 'Change photo')).toBeVisible();

  await app.reloadPage();

  await expect(app.getByRole('button', 'Change photo').locator('img')).toHaveJSProperty('naturalWidth', 480);
});

test('returns to the list after the horse is deleted', async ({ app }) => {
  await app.pressButton('Edit');
  await app.pressButton('Delete horse');

  await app.pressButton('Delete');

  await expect(app.getByText('No horses yet')).toBeVisible();
});

test.describe('with a damaged image', () => {
  test.use({ expectedErrorPattern: /Mutation failed/ });

  test('says that the photo could not be used', async ({ app, page }) => {
    const fileChooser = page.waitForEvent('filechooser');
    await app.pressButton('Add photo');

    await (
      await fileChooser
    ).setFiles({ name: 'horse.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

    await expect(app.getByText(/^That photo couldn’t be used/)).toBeVisible();
  });
});
