import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { PanelDriver } from './PanelDriver';
import { SceneCapturer } from './SceneCapturer';

/** Thursday 10 June 2027, 09:41 in London. */
const START_TIMESTAMP_MS = Date.parse('2027-06-10T09:41:00+01:00');

interface Fixtures {
  /** Console errors that the test provokes on purpose. Any other one fails the test. */
  expectedErrorPattern: RegExp | null;
  /** A fresh install, launched at its first screen at `START_TIMESTAMP_MS`. */
  app: AppDriver;
  panel: PanelDriver;
  scenes: SceneCapturer;
}

export const test = baseTest.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],

  baseURL: process.env.PREVIEW_URL,

  app: async ({ page, expectedErrorPattern }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !expectedErrorPattern?.test(message.text())) {
        errorMessages.push(`${message.text()} (${message.location().url})`);
      }
    });
    // Seeds the state that dev/preview/PreviewTime.ts persists.
    await page.addInitScript((startTimestampMs) => {
      localStorage.time ??= JSON.stringify({ offsetMs: startTimestampMs - Date.now() });
    }, START_TIMESTAMP_MS);

    const app = new AppDriver(page);
    try {
      await app.openRoute('/');
      await provide(app);
    } finally {
      expect(errorMessages, 'Page errors').toEqual([]);
    }
  },

  panel: async ({ page, app }, provide) => {
    await provide(new PanelDriver(page, app));
  },

  scenes: async ({ page }, provide, testInfo) => {
    await provide(new SceneCapturer(page, path.basename(testInfo.file, '.scenes.ts')));
  },
});
