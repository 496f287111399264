import { Kysely } from 'kysely';

import type { SqliteConnection, SqliteDriver } from '@/ports/SqliteDriver';

import { migrateDatabase } from './migrate';
import type { Schema } from './schema';
import { createSqliteDialect } from './sqlite/dialect';

/** The database or a transaction on it. A query on the outer database inside a transaction deadlocks. */
export type Database = Kysely<Schema>;

// synchronous = FULL makes a commit survive a flat battery. secure_delete overwrites deleted content.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

async function openMigratedConnection(driver: SqliteDriver): Promise<SqliteConnection> {
  const connection = await driver.openConnection();
  try {
    await migrateDatabase(connection);
    await connection.executeScript(CONNECTION_PRAGMAS);
    return connection;
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
}

/** The first query opens and migrates the file, so the background location task needs no React tree. */
export function createDatabase(driver: SqliteDriver): Database {
  return new Kysely<Schema>({ dialect: createSqliteDialect(() => openMigratedConnection(driver)) });
}
