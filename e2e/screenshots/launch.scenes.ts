import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test.use({ expectedErrorPattern: /Simulated/ });

test('an error during rendering', async ({ app, page, scenes }) => {
  await expect(app.getByText('No rides yet')).toBeVisible();
  // Every screen with a figure formats it while it renders.
  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get: () => {
        throw new Error('Simulated rendering error');
      },
    }),
  );
  await app.openTab('Settings');
  await expect(app.getByText('Something went wrong')).toBeVisible();
  await scenes.captureScene('crash');
});
