import { sql } from 'kysely';

import { backupSettingsSchema } from '@/domain/backup/backup';
import { BACKUP_APPLICATION_ID } from '@/domain/backup/backupHeader';
import type { DatabaseFile } from '@/ports/FileExchange';

import type { Database } from '../createDatabase';
import { selectSettings, upsertSettings } from '../settingsRepository';
import { getTableNames } from './backupTables';
import { runWithAttachedBackup } from './runWithAttachedBackup';

async function removePhoneState(backup: Database, createdAtMs: number): Promise<void> {
  await backup.deleteFrom('rides').where('state', '!=', 'finished').execute();
  for (const tableName of getTableNames('phoneOnly')) await backup.deleteFrom(tableName).execute();

  const settings = { ...(await selectSettings(backup)), lastBackupTimestampMs: createdAtMs };
  await backup.deleteFrom('settings').execute();
  await upsertSettings(backup, backupSettingsSchema.parse(settings));
}

/** Writes a consistent snapshot to `file`, without an open ride or anything else that belongs to this phone. */
export async function writeBackup(
  database: Database,
  file: DatabaseFile,
  createdAtMs: number,
): Promise<void> {
  await sql`VACUUM INTO ${file.path}`.execute(database);
  await runWithAttachedBackup(database, file, async (connection) => {
    await removePhoneState(connection.withSchema('backup'), createdAtMs);
    await sql`PRAGMA backup.application_id = ${sql.lit(BACKUP_APPLICATION_ID)}`.execute(connection);
  });
}
