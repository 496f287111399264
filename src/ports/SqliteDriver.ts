export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows: an empty array for a statement without a result. */
  executeQuery<Row>(sql: string, parameters: readonly SqliteValue[]): Promise<Row[]>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  closeConnection(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens the app's database file, and creates it when it is missing. */
  openConnection(): Promise<SqliteConnection>;
}
