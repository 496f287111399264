import { sql } from 'kysely';

import type { Database } from '../createDatabase';

/** `secure_delete` clears the main file only. The log keeps earlier copies of deleted rows until it is truncated. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
}
