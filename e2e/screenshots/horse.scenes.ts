import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a ridden horse', async ({ app, page, panel, scenes }) => {
  await panel.loadSampleRides();
  await app.openRoute('/stable/horse');
  await app.pressButton(/^Biscuit/);
  await expect(app.getByText(/^Last ridden/)).toBeVisible();
  await scenes.captureScene('page', { includeSmall: true });

  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Add photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(app.getByRole('button', 'Change photo')).toBeVisible();
  await scenes.captureScene('photo');
  await app.pressButton('Change photo');
  await scenes.captureScene('photo-sheet');
  await app.pressButton('Remove photo');

  await app.pressButton(/^Gait speeds/);
  await app.fillField('Canter from', '12');
  await scenes.captureScene('speeds');
  await app.pressButton('Save');
  await expect(app.getByText('Own gait speeds')).toBeVisible();

  await app.getByRole('switch', /^Archive/).click();
  await scenes.captureScene('rides-and-archive', { includeSmall: true });
  await app.pressButton('Back');
  await scenes.captureScene('list-with-archived');
});

test('a new horse with a long name', async ({ app, scenes }) => {
  await app.openRoute('/stable/horse');
  await app.pressButton('Add horse');
  await app.fillField('Name', 'Ballyhooly Midsummer Night’s Dream III');
  await app.pressButton('Save');
  await app.pressButton(/^Ballyhooly/);
  await expect(app.getByText('No rides yet')).toBeVisible();
  await scenes.captureScene('new', { includeSmall: true });
});
