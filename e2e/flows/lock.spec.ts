import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test.beforeEach(async ({ app, panel }) => {
  await app.openTab('Settings');
  await app.getByRole('switch', /App lock/).click();
  await expect(app.getByRole('switch', /App lock/)).toBeChecked();
  await panel.chooseOption('Lock', 'Scan', 'Fails');
});

test('the lock hides a form and gives it back with its text', async ({ app, panel }) => {
  await app.pressButton(/Gait speeds/);
  await app.fillField('Trot from', '6,5');

  await panel.backgroundApp(2);
  await expect(app.getByText(/You weren’t recognised/)).toBeVisible();
  await expect(app.getByText('Trot from')).toBeHidden();
  await panel.chooseOption('Lock', 'Scan', 'Succeeds');
  await app.pressButton('Unlock');

  await expect(app.getByRole('textbox', 'Trot from')).toHaveValue('6,5');
});

test('a deep link at launch waits for the lock', async ({ app, panel }) => {
  await app.openRoute('/settings/about');
  await expect(app.getByText('Your log is locked')).toBeVisible();
  await expect(app.getByText('Typefaces')).toBeHidden();

  await panel.chooseOption('Lock', 'Scan', 'Succeeds');
  await app.pressButton('Unlock');

  await expect(app.getByText('Typefaces')).toBeVisible();
});
