import { NewerSchemaError } from '@/domain/errors';
import type { SqliteConnection } from '@/ports/SqliteDriver';

import { INITIAL_SCHEMA_SQL } from './migrations/001-initial-schema';
import { rollBackTransaction } from './sqlite/rollBackTransaction';

/** The script at index N takes `user_version` from N to N + 1. A released script is never edited. */
const MIGRATION_SCRIPTS: readonly string[] = [INITIAL_SCHEMA_SQL];

export const SCHEMA_VERSION = MIGRATION_SCRIPTS.length;

/** Applies each pending script in its own transaction. Throws `NewerSchemaError` before any write. */
export async function migrateDatabase(
  connection: SqliteConnection,
  scripts: readonly string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  const [row] = await connection.executeQuery<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > scripts.length) throw new NewerSchemaError(schemaVersion, scripts.length);

  for (let version = schemaVersion; version < scripts.length; version++) {
    try {
      await connection.executeScript(
        `BEGIN IMMEDIATE; ${scripts[version]}; PRAGMA user_version = ${version + 1}; COMMIT;`,
      );
    } catch (error) {
      await rollBackTransaction(connection);
      throw error;
    }
  }
}
