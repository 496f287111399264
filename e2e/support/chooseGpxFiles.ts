import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Presses the import screen's button, and answers the picker with one file for each entry. */
export async function chooseGpxFiles(
  page: Page,
  app: AppDriver,
  contentByName: Record<string, string | Buffer>,
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressButton('Choose GPX files');
  const chooser = await chooserPromise;
  await chooser.setFiles(
    Object.entries(contentByName).map(([name, content]) => ({
      name,
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(content),
    })),
  );
}
