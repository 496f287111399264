import path from 'node:path';

import type { Page } from '@playwright/test';

import { PHONE_SIZES } from './phoneSizes';
import { setColorScheme } from './setColorScheme';

const SCREENSHOTS_DIRECTORY = path.resolve(__dirname, '../../screenshots');
export const HIDDEN_HANDLE_STYLE = '[data-testid="panel-handle"] { visibility: hidden; }';
/** Lets a sheet, a scroll or a layout change finish. Their animations are not CSS, so Playwright cannot end them. */
const ANIMATION_DELAY_MS = 350;

/** Saves the current state as `screenshots/FEATURE/NAME-SCHEME.png`. */
export class SceneCapturer {
  constructor(
    private readonly page: Page,
    private readonly featureName: string,
  ) {}

  /** Captures light and dark. `includeSmall` adds both at 320x568, as `NAME-small-SCHEME.png`. */
  async captureScene(sceneName: string, { includeSmall = false } = {}): Promise<void> {
    await this.captureColorSchemes(sceneName);
    if (!includeSmall) return;
    await this.page.setViewportSize(PHONE_SIZES.small);
    await this.captureColorSchemes(`${sceneName}-small`);
    await this.page.setViewportSize(PHONE_SIZES.regular);
  }

  private async captureColorSchemes(fileStem: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DELAY_MS);
    await this.saveScreenshot(`${fileStem}-light.png`);
    await setColorScheme(this.page, 'dark');
    await this.saveScreenshot(`${fileStem}-dark.png`);
    await setColorScheme(this.page, 'light');
  }

  private async saveScreenshot(fileName: string): Promise<void> {
    await this.page.screenshot({
      path: path.join(SCREENSHOTS_DIRECTORY, this.featureName, fileName),
      style: HIDDEN_HANDLE_STYLE,
      animations: 'disabled',
    });
  }
}
