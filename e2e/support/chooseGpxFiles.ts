import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { uploadFiles } from './fileTransfers';

/** Presses the import screen's button, and answers the picker with one file for each entry. */
export async function chooseGpxFiles(
  page: Page,
  app: AppDriver,
  contentByName: Record<string, string | Buffer>,
): Promise<void> {
  const files = Object.entries(contentByName).map(([name, content]) => ({
    name,
    buffer: Buffer.from(content),
  }));
  await uploadFiles(page, () => app.pressButton('Choose GPX files'), ...files);
}
