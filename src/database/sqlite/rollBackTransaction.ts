import type { SqliteConnection } from '@/ports/SqliteDriver';

/** SQLite rolls back by itself after some errors, such as SQLITE_FULL. A second ROLLBACK would then mask them. */
export async function rollBackTransaction(connection: SqliteConnection): Promise<void> {
  try {
    await connection.executeScript('ROLLBACK');
  } catch (error) {
    if (!String(error).includes('no transaction is active')) throw error;
  }
}
