import type { Page } from '@playwright/test';

import type { AppDriver } from '../AppDriver';
import type { PanelDriver } from '../PanelDriver';

export interface TourContext {
  app: AppDriver;
  page: Page;
  panel: PanelDriver;
  /** Waits until `expectedText` is visible, then checks or captures the screen. `screenName` is unique. */
  inspectScreen: (screenName: string, expectedText: string | RegExp) => Promise<void>;
}

/** Opens a group of screens and sheets, from a fresh install. */
export type ScreenTour = (context: TourContext) => Promise<void>;
