import { expect } from '@playwright/test';

import { findSeriousViolations, findSmallTargets, findUnnamedControls } from '../support/accessibilityChecks';
import { test } from '../support/fixtures';
import { SCREEN_TOURS } from '../support/tours/screenTours';

// Contrast and size cannot be measured during a fade or a slide.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
  test(`the ${tourName} screens are accessible in light and dark`, async ({ app, page, panel }) => {
    test.slow();

    async function inspectScreen(screenName: string, expectedText: string | RegExp) {
      await expect(app.getByText(expectedText).first()).toBeVisible();
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        expect.soft(await findSeriousViolations(page), `${screenName}: axe, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await findUnnamedControls(app.screen), `${screenName}: unnamed controls`).toEqual([]);
      expect.soft(await findSmallTargets(app.screen), `${screenName}: small targets`).toEqual([]);
    }

    await visitScreens({ app, page, panel, inspectScreen });
  });
}
