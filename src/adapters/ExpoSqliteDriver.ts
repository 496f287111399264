import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqliteDriver, SqliteValue } from '@/ports/SqliteDriver';

class ExpoSqliteConnection implements SqliteConnection {
  constructor(private readonly database: SQLiteDatabase) {}

  executeQuery<Row>(sql: string, parameters: readonly SqliteValue[]): Promise<Row[]> {
    return this.database.getAllAsync<Row>(sql, [...parameters]);
  }

  executeScript(sql: string): Promise<void> {
    return this.database.execAsync(sql);
  }

  closeConnection(): Promise<void> {
    return this.database.closeAsync();
  }
}

export class ExpoSqliteDriver implements SqliteDriver {
  /** `directoryUri` defaults to expo-sqlite's own directory. */
  constructor(
    private readonly databaseFileName: string,
    private readonly directoryUri?: string,
  ) {}

  async openConnection(): Promise<SqliteConnection> {
    // Android shares a cached connection between JS runtimes, and closes it when either one is collected.
    const database = await openDatabaseAsync(
      this.databaseFileName,
      { useNewConnection: true },
      this.directoryUri,
    );
    return new ExpoSqliteConnection(database);
  }
}
