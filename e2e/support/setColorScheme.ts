import { expect, type Page } from '@playwright/test';

type ColorScheme = keyof typeof BACKGROUND_BY_SCHEME;

/** `colors.background` of each theme, as the browser reports it. */
const BACKGROUND_BY_SCHEME = { light: 'rgb(247, 244, 238)', dark: 'rgb(20, 19, 15)' };
const ATTEMPT_TIMEOUT_MS = 2000;
const TOTAL_TIMEOUT_MS = 30_000;

async function emulateColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/**
 * Changes the phone's light or dark setting, and waits until the app has rendered in it. The browser build can miss
 * the media query's change event while a ride is rendering, so a missed change is made again.
 */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await expect(async () => {
    await emulateColorScheme(page, colorScheme === 'dark' ? 'light' : 'dark');
    await emulateColorScheme(page, colorScheme);
    await expect(page.getByTestId('phone-screen')).toHaveCSS(
      'background-color',
      BACKGROUND_BY_SCHEME[colorScheme],
      { timeout: ATTEMPT_TIMEOUT_MS },
    );
  }).toPass({ timeout: TOTAL_TIMEOUT_MS });
}
