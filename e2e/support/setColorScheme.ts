import { expect, type Page } from '@playwright/test';

/** `colors.background` of each theme, as the browser reports it. */
const BACKGROUND_BY_SCHEME = { light: 'rgb(247, 244, 238)', dark: 'rgb(20, 19, 15)' };

/** Changes the phone's light or dark setting, and waits until the app has rendered in it. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.getByTestId('phone-screen')).toHaveCSS(
    'background-color',
    BACKGROUND_BY_SCHEME[colorScheme],
  );
}
