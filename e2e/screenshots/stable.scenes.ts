import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('empty lists', async ({ app, scenes }) => {
  for (const kind of ['horse', 'instructor', 'discipline']) {
    await app.openRoute(`/stable/${kind}`);
    await expect(app.getByText(`No ${kind}s yet`)).toBeVisible();
    await scenes.captureScene(`${kind}s-empty`);
  }
  await app.pressButton('Add discipline');
  await scenes.captureScene('discipline-new');
});

test('horse editor', async ({ app, scenes }) => {
  await app.openRoute('/stable/horse');
  await app.pressButton('Add horse');
  await app.pressButton('Save');
  await expect(app.getByText('Enter a name.')).toBeVisible();
  await scenes.captureScene('horse-new-invalid', { includeSmall: true });

  await app.fillField('Name', 'Biscuit');
  await app.getByRole('radio', 'Chestnut').click();
  await app.pressButton('Cancel');
  await expect(app.getByText('Discard your changes?')).toBeVisible();
  await scenes.captureScene('discard-changes');
});

test('filled lists', async ({ app, panel, scenes }) => {
  await panel.loadSampleRides();
  await app.openRoute('/stable/horse');
  await expect(app.getByText('Biscuit')).toBeVisible();
  await scenes.captureScene('horses');

  await app.openRoute('/stable/instructor');
  await app.pressButton('Coach A');
  await app.pressButton('Delete instructor');
  await expect(app.getByText('Delete Coach A?')).toBeVisible();
  await scenes.captureScene('delete-confirmation');
});

test('unknown link', async ({ app, scenes }) => {
  await app.openRoute('/no/such/page');
  await expect(app.getByText('Off the bridleway')).toBeVisible();
  await scenes.captureScene('not-found');
});
