import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqliteConnection, SqliteValue } from '@/ports/SqliteDriver';

import { rollBackTransaction } from './rollBackTransaction';

/** Reports no affected-row count and no insert id. Use RETURNING for those. */
class KyselyConnection implements DatabaseConnection {
  constructor(readonly sqlite: SqliteConnection) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return { rows: await this.sqlite.executeQuery<Row>(sql, parameters as SqliteValue[]) };
  }

  streamQuery(): never {
    throw new Error('streamQuery is not supported by SqliteConnection');
  }
}

/** Kysely calls `init` before the first query, again after it failed, and serializes use of the connection. */
class KyselyDriver implements Driver {
  private connection: KyselyConnection | null = null;

  constructor(private readonly openConnection: () => Promise<SqliteConnection>) {}

  async init(): Promise<void> {
    this.connection = new KyselyConnection(await this.openConnection());
  }

  async acquireConnection(): Promise<KyselyConnection> {
    if (!this.connection) throw new Error('acquireConnection was called before init');
    return this.connection;
  }

  async releaseConnection(): Promise<void> {}

  beginTransaction(connection: KyselyConnection): Promise<void> {
    return connection.sqlite.executeScript('BEGIN IMMEDIATE');
  }

  commitTransaction(connection: KyselyConnection): Promise<void> {
    return connection.sqlite.executeScript('COMMIT');
  }

  rollbackTransaction(connection: KyselyConnection): Promise<void> {
    return rollBackTransaction(connection.sqlite);
  }

  async destroy(): Promise<void> {
    await this.connection?.sqlite.closeConnection();
  }
}

export function createSqliteDialect(openConnection: () => Promise<SqliteConnection>): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new KyselyDriver(openConnection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
