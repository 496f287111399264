import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { PHONE_SIZES } from './e2e/support/phoneSizes';

export default defineConfig({
  globalSetup: './e2e/support/startPreviewServer.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: PHONE_SIZES.regular,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright's default flags already turn off background networking, component updates and sync.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'readme',
      testDir: 'e2e/screenshots',
      testMatch: 'readmePicture.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
