import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('fresh install', async ({ app, scenes }) => {
  await expect(app.getByText('Rides').first()).toBeVisible();
  await scenes.captureScene('fresh-install', { includeSmall: true });
});
