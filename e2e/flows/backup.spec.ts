import { expect } from '@playwright/test';

import { downloadFile, uploadFiles } from '../support/fileTransfers';
import { test } from '../support/fixtures';

const RESTORE_TIMEOUT_MS = 60_000;

test('a downloaded backup brings back every ride after Delete all data', async ({ app, page, panel }) => {
  await panel.loadSampleRides();
  await app.openRoute('/data');
  const csvBefore = await downloadFile(page, () => app.pressButton(/^Export a spreadsheet/));
  await app.openRoute('/settings/delete-all');
  const backup = await downloadFile(page, () => app.pressButton('Back up first'));
  await app.fillField('Type “DELETE” to confirm', 'DELETE');
  await app.pressButton('Delete everything');
  await expect(app.getByText('All your data has been deleted')).toBeVisible();

  await app.openRoute('/');
  await app.pressButton('Restore or import rides');
  await uploadFiles(page, () => app.pressButton('Restore a backup'), backup);
  await app.pressButton('Restore');
  await expect(app.getByText('Your log is back')).toBeVisible({ timeout: RESTORE_TIMEOUT_MS });

  await app.openRoute('/data');
  const csvAfter = await downloadFile(page, () => app.pressButton(/^Export a spreadsheet/));
  expect(csvAfter.buffer.toString()).toContain('"Biscuit"');
  expect(csvAfter.buffer.toString()).toBe(csvBefore.buffer.toString());
});
