import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** A backup is written to the browser's storage one page at a time, which is slow on a busy disk. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface TransferredFile {
  name: string;
  buffer: Buffer;
}

/** Returns the file that the preview downloads in place of opening the share sheet. */
export async function downloadFile(page: Page, trigger: () => Promise<void>): Promise<TransferredFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    trigger(),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Answers the file dialog that the preview opens in place of the document picker. */
export async function uploadFiles(
  page: Page,
  trigger: () => Promise<void>,
  ...files: TransferredFile[]
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger()]);
  await fileChooser.setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}
