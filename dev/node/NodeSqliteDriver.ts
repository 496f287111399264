import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqliteDriver, SqliteValue } from '@/ports/SqliteDriver';

class NodeSqliteConnection implements SqliteConnection {
  constructor(private readonly database: BetterSqlite.Database) {}

  async executeQuery<Row>(sql: string, parameters: readonly SqliteValue[]): Promise<Row[]> {
    const statement = this.database.prepare<SqliteValue[], Row>(sql);
    if (statement.reader) return statement.all(...parameters);
    statement.run(...parameters);
    return [];
  }

  async executeScript(sql: string): Promise<void> {
    this.database.exec(sql);
  }

  async closeConnection(): Promise<void> {
    this.database.close();
  }
}

/** Real SQLite for tests, replay and benchmarks. */
export class NodeSqliteDriver implements SqliteDriver {
  constructor(readonly databasePath: string) {}

  async openConnection(): Promise<SqliteConnection> {
    return new NodeSqliteConnection(new BetterSqlite(this.databasePath));
  }
}
