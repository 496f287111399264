import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('fresh install', async ({ app, scenes }) => {
  await expect(app.getByRole('tab', 'Rides')).toBeVisible();
  await scenes.captureScene('fresh-install', { includeSmall: true });
});
