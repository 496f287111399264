import { sql } from 'kysely';

import type { DatabaseFile } from '@/ports/FileExchange';

import type { Database } from '../createDatabase';

/** `file` is the schema `backup` while `operation` runs. Other queries on `database` wait until it settles. */
export function runWithAttachedBackup<Result>(
  database: Database,
  file: DatabaseFile,
  operation: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    await sql`ATTACH DATABASE ${file.path} AS backup`.execute(connection);
    try {
      return await operation(connection);
    } finally {
      await sql`DETACH DATABASE backup`.execute(connection);
    }
  });
}
