import { SCHEMA_VERSION } from '@/database/migrate';
import type { SqliteConnection, SqliteDriver, SqliteValue } from '@/ports/SqliteDriver';

const READ_STATEMENT = /^\s*(select|with)\b/i;
const WRITE_STATEMENT = /^\s*(insert|update|delete|vacuum)\b/i;
const VERSION_STATEMENT = 'PRAGMA user_version';
const SLOW_READ_DELAY_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/** Forwards to `driver`, and delays or rejects statements as its fields say. The file is never damaged. */
export class FaultySqliteDriver implements SqliteDriver {
  readBehavior: 'working' | 'slow' | 'failing' = 'working';
  writeBehavior: 'working' | 'failing' | 'diskFull' = 'working';
  /** Applies from the next launch. */
  openBehavior: 'working' | 'failing' | 'newerSchema' = 'working';

  constructor(private readonly driver: SqliteDriver) {}

  async openConnection(): Promise<SqliteConnection> {
    if (this.openBehavior === 'failing') throw new Error('Simulated storage fault: openBehavior=failing');
    const connection = await this.driver.openConnection();
    return {
      executeQuery: (sql, parameters) => this.executeQuery(connection, sql, parameters),
      executeScript: (sql) => connection.executeScript(sql),
      closeConnection: () => connection.closeConnection(),
    };
  }

  private async executeQuery<Row>(
    connection: SqliteConnection,
    sql: string,
    parameters: readonly SqliteValue[],
  ): Promise<Row[]> {
    if (sql === VERSION_STATEMENT && this.openBehavior === 'newerSchema') {
      return connection.executeQuery(`SELECT ${SCHEMA_VERSION + 1} AS user_version`, []);
    }
    if (READ_STATEMENT.test(sql)) await this.applyReadBehavior();
    if (WRITE_STATEMENT.test(sql)) this.applyWriteBehavior();
    return connection.executeQuery(sql, parameters);
  }

  /** A slow read ends early when `readBehavior` changes. */
  private async applyReadBehavior(): Promise<void> {
    const deadlineMs = performance.now() + SLOW_READ_DELAY_MS;
    while (this.readBehavior === 'slow' && performance.now() < deadlineMs) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    if (this.readBehavior === 'failing') throw new Error('Simulated storage fault: readBehavior=failing');
  }

  private applyWriteBehavior(): void {
    if (this.writeBehavior === 'failing') throw new Error('Simulated storage fault: writeBehavior=failing');
    if (this.writeBehavior === 'diskFull')
      throw new Error('Simulated storage fault: database or disk is full');
  }
}
