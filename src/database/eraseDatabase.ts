import { sql } from 'kysely';

import type { Settings } from '@/domain/settings/settings';

import type { Database } from './createDatabase';
import { assertNoOpenRide } from './rides/openRideRepository';
import type { Schema } from './schema';
import { truncateWriteAheadLog } from './sqlite/truncateWriteAheadLog';

/** Premium is not the rider's data. The lock stays on, since only a successful check may turn it off. */
const KEPT_SETTING_NAMES: readonly (keyof Settings)[] = ['isPremium', 'isLockEnabled'];

/** A `calendarEvents` row holds no content, and is the only way to find its event. It goes with the event. */
const SKIPPED_TABLE_NAMES: readonly (keyof Schema)[] = ['settings', 'calendarEvents'];

async function deleteRows(transaction: Database): Promise<void> {
  await assertNoOpenRide(transaction);
  const { rows: tables } = await sql<{ name: keyof Schema }>`
    SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
  `.execute(transaction);
  for (const { name } of tables) {
    if (!SKIPPED_TABLE_NAMES.includes(name)) await transaction.deleteFrom(name).execute();
  }
  await transaction.deleteFrom('settings').where('name', 'not in', KEPT_SETTING_NAMES).execute();
  await transaction.insertInto('pendingDeletion').values({ singletonKey: 1 }).execute();
}

/**
 * Empties the tables that the file itself lists, in one transaction. Their bytes remain until `compactDatabase`,
 * so it also marks the deletion as pending. Rejects with `OpenRideError` during a ride.
 */
export async function deleteAllRows(database: Database): Promise<void> {
  await database.connection().execute(async (connection) => {
    // Without foreign keys the order of tables is free, and SQLite frees whole pages instead of single rows.
    await sql`PRAGMA foreign_keys = OFF`.execute(connection);
    // Overwriting would put a zeroed copy of every page in the log, which is slow and needs as much free space again.
    await sql`PRAGMA secure_delete = OFF`.execute(connection);
    try {
      await connection.transaction().execute(deleteRows);
    } finally {
      await sql`PRAGMA foreign_keys = ON`.execute(connection);
      await sql`PRAGMA secure_delete = ON`.execute(connection);
    }
  });
}

/** Rewrites the file from its remaining rows, and returns the free space to the phone. */
export async function compactDatabase(database: Database): Promise<void> {
  await sql`VACUUM`.execute(database);
  await truncateWriteAheadLog(database);
}

export async function isDeletionPending(database: Database): Promise<boolean> {
  return (await database.selectFrom('pendingDeletion').selectAll().executeTakeFirst()) !== undefined;
}

export async function clearPendingDeletion(database: Database): Promise<void> {
  await database.deleteFrom('pendingDeletion').execute();
}
