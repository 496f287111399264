import { existsSync, readFileSync } from 'node:fs';

/** The raw content of a database file and its write-ahead log. */
export function readDatabaseBytes(databasePath: string) {
  const paths = [databasePath, `${databasePath}-wal`].filter((path) => existsSync(path));
  return Buffer.concat(paths.map((path) => readFileSync(path)));
}
