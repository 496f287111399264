import { sql, type RawBuilder } from 'kysely';

import { STABLE_ITEM_KINDS } from '@/domain/stable/stable';

import type { Database } from '../createDatabase';
import { getTableNames, selectColumnNames } from './backupTables';
import { buildPhoneItemId } from './mergeStable';

/** Sets how often progress is reported, and bounds the journal that SQLite keeps for one statement. */
const RIDES_PER_BATCH = 20;

export type ProgressListener = (completedFraction: number) => void;

function buildPhoneValue(columnName: string): RawBuilder<unknown> {
  const kind = STABLE_ITEM_KINDS.find((candidate) => columnName === `${candidate}Id`);
  return kind ? buildPhoneItemId(kind) : sql.id('source', columnName);
}

/** Inserts the rows whose `id` the phone lacks, and returns their `rowid` values in ascending order. */
async function insertMissingRows(transaction: Database, tableName: 'lessons' | 'rides'): Promise<number[]> {
  const table = sql.id(tableName);
  const allColumnNames = await selectColumnNames(transaction, 'main', tableName);
  const columnNames = allColumnNames.filter((name) => name !== 'rideKey');
  const { rows } = await sql<{ rowKey: number }>`
    INSERT INTO main.${table} (${sql.join(columnNames.map((name) => sql.id(name)))})
    SELECT ${sql.join(columnNames.map(buildPhoneValue))} FROM backup.${table} AS source
    WHERE true ORDER BY source.rowid
    ON CONFLICT (id) DO NOTHING
    RETURNING rowid AS rowKey
  `.execute(transaction);
  return rows.map(({ rowKey }) => rowKey).sort((first, second) => first - second);
}

/** A deleted lesson that comes back is linked to its ride again. */
export async function mergeLessons(transaction: Database): Promise<void> {
  const [firstAddedRowKey] = await insertMissingRows(transaction, 'lessons');
  if (firstAddedRowKey === undefined) return;
  await sql`
    UPDATE main.rides AS target SET lessonId = source.lessonId
    FROM backup.rides AS source JOIN main.lessons AS lesson ON lesson.id = source.lessonId
    WHERE target.id = source.id AND target.lessonId IS NULL AND lesson.rowid >= ${firstAddedRowKey}
  `.execute(transaction);
}

/** Adds the rides' own rows, and returns the `rideKey` that each has on the phone. */
export function mergeRides(transaction: Database): Promise<number[]> {
  return insertMissingRows(transaction, 'rides');
}

/** Copies the points, segments and other child rows of the rides that `mergeRides` added. */
export async function copyRideChildren(
  transaction: Database,
  rideKeys: readonly number[],
  onProgress: ProgressListener,
): Promise<void> {
  const insertions: RawBuilder<unknown>[] = [];
  for (const tableName of getTableNames('rideChild')) {
    const table = sql.id(tableName);
    const columnNames = await selectColumnNames(transaction, 'main', tableName);
    const values = columnNames.map((name) => sql.id(name === 'rideKey' ? 'phoneRide' : 'source', name));
    // CROSS JOIN fixes the join order, so that each ride's rows are found by their primary key.
    insertions.push(sql`
      INSERT INTO main.${table} (${sql.join(columnNames.map((name) => sql.id(name)))})
      SELECT ${sql.join(values)} FROM main.rides AS phoneRide
      CROSS JOIN backup.rides AS backupRide ON backupRide.id = phoneRide.id
      CROSS JOIN backup.${table} AS source ON source.rideKey = backupRide.rideKey
    `);
  }

  for (let startIndex = 0; startIndex < rideKeys.length; startIndex += RIDES_PER_BATCH) {
    const batchKeys = rideKeys.slice(startIndex, startIndex + RIDES_PER_BATCH);
    for (const insertion of insertions) {
      await sql`${insertion} WHERE phoneRide.rideKey IN (${sql.join(batchKeys)})`.execute(transaction);
    }
    onProgress((startIndex + batchKeys.length) / rideKeys.length);
  }
}
