import { expect } from '@playwright/test';

import { downloadFile, uploadFiles } from '../support/fileTransfers';
import { test } from '../support/fixtures';

test.use({ expectedErrorPattern: /BackupFileError/ });

test('backup and restore', async ({ app, page, panel, scenes }) => {
  test.slow();
  await panel.loadSampleRides();
  await panel.pressButton('Sample data', /lessons/);
  await app.openRoute('/data');
  await expect(app.getByText('No backup yet')).toBeVisible();
  await scenes.captureScene('no-backup', { includeSmall: true });

  const backup = await downloadFile(page, () => app.pressButton('Back up now'));
  await expect(app.getByText('Backup made')).toBeVisible();
  await scenes.captureScene('backup-made');

  await uploadFiles(page, () => app.pressButton(/^Restore a backup/), backup);
  await expect(app.getByText('Nothing to restore')).toBeVisible();
  await scenes.captureScene('nothing-to-restore');

  await app.openRoute('/settings/delete-all');
  await expect(app.getByText(/^\d+ rides$/)).toBeVisible();
  await scenes.captureScene('backup-offer', { includeSmall: true });
  await app.fillField('Type “DELETE” to confirm', 'DELETE');
  await app.pressButton('Delete everything');
  await expect(app.getByText('All your data has been deleted')).toBeVisible();
  await app.openRoute('/');
  await expect(app.getByText('No rides yet')).toBeVisible();
  await app.pressButton('Restore or import rides');
  await expect(app.getByText('Bring your log back')).toBeVisible();
  await scenes.captureScene('empty-log');

  const damagedBackup = { ...backup, buffer: Buffer.from(backup.buffer).fill(0, backup.buffer.length / 2) };
  await uploadFiles(page, () => app.pressButton('Restore a backup'), damagedBackup);
  await expect(app.getByText('That backup is damaged')).toBeVisible();
  await scenes.captureScene('damaged');

  await uploadFiles(page, () => app.pressButton('Choose another file'), backup);
  await expect(app.getByText('Restore this backup?')).toBeVisible();
  await scenes.captureScene('preview', { includeSmall: true });
  await app.pressButton('Restore');
  await expect(app.getByText('Your log is back')).toBeVisible();
  await scenes.captureScene('restored');
});

test('during a ride', async ({ app, scenes }) => {
  await app.pressButton('Start ride');
  await app.pressButton('Start');
  await app.pressButton('Back, without ending the ride');
  await app.openTab('Settings');
  await app.getByText('No backup yet').scrollIntoViewIfNeeded();
  await scenes.captureScene('settings-row');

  await app.pressButton(/^Back up, import and export/);
  await expect(app.getByText('Finish your ride first')).toBeVisible();
  await scenes.captureScene('during-a-ride');
});
