import type { Database } from '../createDatabase';

/** Joins the transaction when `database` is one, and otherwise starts one. */
export function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.transaction().execute(operation);
}
