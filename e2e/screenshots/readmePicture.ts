import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { HIDDEN_HANDLE_STYLE } from '../support/SceneCapturer';
import { setColorScheme } from '../support/setColorScheme';

const OUTPUT_PATH = path.resolve(__dirname, '../../docs/images/screens.png');
const ANIMATION_DELAY_MS = 600;
const HIDDEN_HOME_BAR_STYLE = '[data-testid="home-bar"] { visibility: hidden; }';
const STRIP_STYLE = `
  main { display: flex; gap: 28px; width: max-content; }
  img { border-radius: 46px; outline: 2px solid #80808059; outline-offset: -2px; }
`;

async function captureScreen(page: Page, colorScheme: 'light' | 'dark'): Promise<Buffer> {
  await setColorScheme(page, colorScheme);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  return page.screenshot({ style: HIDDEN_HANDLE_STYLE + HIDDEN_HOME_BAR_STYLE });
}

async function saveStrip(page: Page, screenshots: readonly Buffer[]): Promise<void> {
  const images = screenshots.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  await page.setContent(`<style>${STRIP_STYLE}</style><main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });
}

test('the strip of five screens', async ({ app, context, page, panel }) => {
  await panel.loadSampleRides();
  await panel.chooseOption('Notifications', 'Permission', 'Allowed');
  await panel.pressButton('Sample data', 'Load ten years of lessons');
  const hackCard = app.getByRole('button', /Hacking.*km/).first();
  await expect(hackCard).toBeVisible();
  const rides = await captureScreen(page, 'light');

  await hackCard.click();
  await expect(app.getByRole('slider', 'Position in the ride')).toBeVisible();
  const detail = await captureScreen(page, 'light');

  await app.pressButton('Edit gaits');
  for (let step = 0; step < 3; step++) await app.pressButton('Next part');
  await app.pressButton('Zoom in');
  const editor = await captureScreen(page, 'dark');

  await app.openRoute('/stats');
  await app.getByRole('radio', 'Year').click();
  await expect(app.getByRole('heading', '2027')).toBeVisible();
  const stats = await captureScreen(page, 'light');

  await app.openRoute('/start');
  await app.pressButton('Start');
  await expect(app.getByText('GPS good')).toBeVisible();
  await panel.backgroundApp(29);
  const recording = await captureScreen(page, 'dark');

  await saveStrip(await context.newPage(), [rides, recording, detail, editor, stats]);
});
