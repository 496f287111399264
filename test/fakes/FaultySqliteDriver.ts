import type { SqliteConnection, SqliteValue } from '@/ports/SqliteDriver';

import { NodeSqliteDriver } from '../../dev/node/NodeSqliteDriver';

/** Real SQLite that records every statement and fails the chosen ones as a full disk would. */
export class FaultySqliteDriver extends NodeSqliteDriver {
  readonly executedSql: string[] = [];
  shouldFail: (sql: string) => boolean = () => false;

  override async openConnection(): Promise<SqliteConnection> {
    const connection = await super.openConnection();
    return {
      executeQuery: async <Row>(sql: string, parameters: readonly SqliteValue[]) => {
        this.interceptStatement(sql);
        return connection.executeQuery<Row>(sql, parameters);
      },
      executeScript: async (sql) => {
        this.interceptStatement(sql);
        return connection.executeScript(sql);
      },
      closeConnection: () => connection.closeConnection(),
    };
  }

  failAllWrites() {
    this.shouldFail = (sql) => /^\s*(insert|update|delete|replace)/i.test(sql);
  }

  stopFailing() {
    this.shouldFail = () => false;
  }

  private interceptStatement(sql: string) {
    this.executedSql.push(sql);
    if (this.shouldFail(sql)) throw new Error('database or disk is full');
  }
}
