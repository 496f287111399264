import { sql } from 'kysely';

import type { BackupPreview, LogCounts, MergeResult } from '@/domain/backup/backup';
import type { DatabaseFile } from '@/ports/FileExchange';

import type { Database } from '../createDatabase';
import { assertNoOpenRide } from '../rides/openRideRepository';
import { checkBackupContent, selectBackupSettings } from './checkBackup';
import { selectLogCounts } from './logCounts';
import { copyRideChildren, mergeLessons, mergeRides, type ProgressListener } from './mergeRides';
import { mergeStable } from './mergeStable';
import { runWithAttachedBackup } from './runWithAttachedBackup';

async function selectTotalChangeCount(transaction: Database): Promise<number> {
  const { changeCount } = await transaction
    .selectNoFrom(sql<number>`total_changes()`.as('changeCount'))
    .executeTakeFirstOrThrow();
  return changeCount;
}

function subtractCounts(after: LogCounts, before: LogCounts): LogCounts {
  return {
    rideCount: after.rideCount - before.rideCount,
    lessonCount: after.lessonCount - before.lessonCount,
    horseCount: after.horseCount - before.horseCount,
    instructorCount: after.instructorCount - before.instructorCount,
    disciplineCount: after.disciplineCount - before.disciplineCount,
  };
}

/** A setting has a row only once the rider has chosen it, so a new phone takes the backup's. Returns the added names. */
async function mergeSettings(transaction: Database): Promise<string[]> {
  const settings = await selectBackupSettings(transaction);
  const addedRows = await transaction
    .insertInto('settings')
    .values(Object.entries(settings).map(([name, value]) => ({ name, valueJson: JSON.stringify(value) })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('name')
    .execute();
  return addedRows.map(({ name }) => name);
}

/** Merges everything except the rides' child rows, which are nearly all of a backup's size. */
async function mergeRecords(transaction: Database): Promise<{ result: MergeResult; rideKeys: number[] }> {
  await assertNoOpenRide(transaction);
  const addedSettingNames = await mergeSettings(transaction);
  const hasAddedPreferences = addedSettingNames.some((name) => name !== 'lastBackupTimestampMs');

  const initialCounts = await selectLogCounts(transaction);
  const initialChangeCount = await selectTotalChangeCount(transaction);
  await mergeStable(transaction);
  await mergeLessons(transaction);
  const rideKeys = await mergeRides(transaction);

  const addedCounts = subtractCounts(await selectLogCounts(transaction), initialCounts);
  const hasChanges = hasAddedPreferences || (await selectTotalChangeCount(transaction)) > initialChangeCount;
  return { result: { addedCounts, hasAddedPreferences, hasChanges }, rideKeys };
}

/** Runs the merge and rolls it back, so that the preview cannot disagree with the restore. */
export function previewBackup(database: Database, file: DatabaseFile): Promise<BackupPreview> {
  return runWithAttachedBackup(database, file, async (connection) => {
    await checkBackupContent(connection);
    const { lastBackupTimestampMs } = await selectBackupSettings(connection);
    const counts = await selectLogCounts(connection.withSchema('backup'));
    return connection.transaction().execute(async (transaction) => {
      await sql`SAVEPOINT preview`.execute(transaction);
      const { result } = await mergeRecords(transaction);
      await sql`ROLLBACK TO preview`.execute(transaction);
      return { createdAtMs: lastBackupTimestampMs, counts, mergeResult: result };
    });
  });
}

/** Adds what the phone lacks, in one transaction. Rejects with `OpenRideError` during a ride. */
export function mergeBackup(
  database: Database,
  file: DatabaseFile,
  onProgress: ProgressListener,
): Promise<MergeResult> {
  return runWithAttachedBackup(database, file, (connection) =>
    connection.transaction().execute(async (transaction) => {
      const { result, rideKeys } = await mergeRecords(transaction);
      await copyRideChildren(transaction, rideKeys, onProgress);
      return result;
    }),
  );
}
