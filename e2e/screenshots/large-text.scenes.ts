import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { SCREEN_TOURS } from '../support/tours/screenTours';

for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
  test(`${tourName} at 200%`, async ({ app, page, panel, scenes }) => {
    test.slow();
    await panel.chooseOption('Display', 'Text size', '200%');

    async function inspectScreen(screenName: string, expectedText: string | RegExp) {
      await expect(app.getByText(expectedText).first()).toBeVisible();
      await scenes.captureScene(screenName);
    }

    await visitScreens({ app, page, panel, inspectScreen });
  });
}
