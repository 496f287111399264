import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { PanelDriver } from './PanelDriver';

const DRAG_STEP_COUNT = 12;

/** Starts an outdoor ride on a new horse, and rides for `durationMin` in the background, which skips rendering. */
export async function recordRide(app: AppDriver, panel: PanelDriver, durationMin: number): Promise<void> {
  await app.pressButton('Start ride');
  await app.pressButton('Add new horse');
  await app.fillField('Name', 'Biscuit');
  await app.pressButton('Save');
  await expect(app.getByRole('radio', 'Biscuit')).toBeChecked();
  await app.pressButton('Start');
  await expect(app.getByText('GPS good')).toBeVisible();
  await panel.backgroundApp(durationMin);
}

export async function finishRide(app: AppDriver): Promise<void> {
  await app.pressButton('Finish');
  await app.pressButton('Save ride');
  await expect(app.getByRole('heading', 'Ride saved')).toBeVisible();
}

export async function finishAndOpenEditor(app: AppDriver): Promise<void> {
  await finishRide(app);
  await app.pressButton('Close');
  await app.pressButton('Edit gaits');
  await expect(app.getByRole('slider', 'Start')).toBeVisible();
}

export async function dragHandle(
  handle: Locator,
  { x = 0, y = 0 }: { x?: number; y?: number },
): Promise<void> {
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error('handle must be visible');
  const { mouse } = handle.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
