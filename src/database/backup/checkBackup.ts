import { sql, type RawBuilder } from 'kysely';

import { BackupFileError, backupSettingsSchema, type BackupSettings } from '@/domain/backup/backup';
import { SEGMENT_GAITS } from '@/domain/gait/gait';
import { WEATHER_CONDITIONS } from '@/domain/weather/weather';
import type { DatabaseFile } from '@/ports/FileExchange';
import type { SqliteConnection } from '@/ports/SqliteDriver';

import type { Database } from '../createDatabase';
import { migrateDatabase } from '../migrate';
import { selectSettings } from '../settingsRepository';
import { getTableNames, selectColumnNames, type TableName } from './backupTables';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MIN = 24 * 60;

/** Values that the schema accepts, but that would make a screen fail each time it reads them. */
const INVALID_ROW_CONDITIONS: [TableName, RawBuilder<unknown>][] = [
  ['settings', sql`NOT json_valid(valueJson)`],
  ['lessons', sql`abs(startTimestampMs) > ${MAX_TIMESTAMP_MS}`],
  ['rides', sql`state != 'finished' OR endTimestampMs IS NULL OR date(localDate) IS NOT localDate`],
  ['rides', sql`max(abs(startTimestampMs), abs(endTimestampMs)) > ${MAX_TIMESTAMP_MS}`],
  ['rides', sql`abs(utcOffsetMin) > ${MAX_UTC_OFFSET_MIN}`],
  [
    'routeThumbnails',
    sql`NOT json_valid(linesJson) OR json_type(linesJson) != 'array' OR EXISTS (
      SELECT 1 FROM json_each(linesJson)
      WHERE json_type(value, '$.points') IS NOT 'array'
        OR ifnull(value ->> 'gait', '') NOT IN (${sql.join(SEGMENT_GAITS)})
    )`,
  ],
  ['weatherSnapshots', sql`condition NOT IN (${sql.join(WEATHER_CONDITIONS)})`],
];

async function checkStructure(connection: SqliteConnection): Promise<void> {
  // The app creates none of these, and each would run the file's own SQL during a migration or the merge.
  const executableObjects = await connection.executeQuery(
    "SELECT name FROM sqlite_schema WHERE type IN ('trigger', 'view') OR sql LIKE 'CREATE VIRTUAL%'",
    [],
  );
  if (executableObjects.length > 0) {
    throw new BackupFileError('damaged', 'the schema has a trigger, a view or a virtual table');
  }
  const [row] = await connection.executeQuery<{ integrity_check: string }>('PRAGMA integrity_check(1)', []);
  if (row?.integrity_check !== 'ok') {
    throw new BackupFileError('damaged', `integrity_check returned ${row?.integrity_check}`);
  }
}

/** Checks the app's copy of a backup on a connection of its own, then migrates it to the current schema. */
export async function prepareBackup(file: DatabaseFile, migrationScripts?: readonly string[]): Promise<void> {
  const connection = await file.openConnection();
  try {
    await connection.executeScript('PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON');
    await checkStructure(connection);
    await migrateDatabase(connection, migrationScripts);
  } finally {
    await connection.closeConnection();
  }
}

/** Throws `BackupFileError` when the attached backup lacks a column or has a value that the app cannot show. */
export async function checkBackupContent(connection: Database): Promise<void> {
  for (const tableName of getTableNames('merged', 'rideChild')) {
    const actualNames = await selectColumnNames(connection, 'backup', tableName);
    const expectedNames = await selectColumnNames(connection, 'main', tableName);
    const missingName = expectedNames.find((name) => !actualNames.includes(name));
    if (missingName) throw new BackupFileError('damaged', `${tableName}.${missingName} is missing`);
  }
  for (const [tableName, condition] of INVALID_ROW_CONDITIONS) {
    const query = sql`SELECT 1 FROM backup.${sql.id(tableName)} WHERE ${condition} LIMIT 1`;
    const { rows } = await query.execute(connection);
    if (rows.length > 0) throw new BackupFileError('damaged', `${tableName} has an invalid row`);
  }
}

export async function selectBackupSettings(connection: Database): Promise<BackupSettings> {
  const result = backupSettingsSchema.safeParse(await selectSettings(connection.withSchema('backup')));
  if (!result.success) throw new BackupFileError('damaged', result.error.message);
  return result.data;
}
