import { sql } from 'kysely';

import type { Database } from './createDatabase';
import type { Schema } from './schema';

type RideChildTable =
  'ridePauses' | 'gaitButtonPresses' | 'gaitRelabels' | 'gaitSegments' | 'heartRateSamples';

/**
 * Inserts rows of a ride's child table, replacing those with the same key. The rows travel as one JSON
 * parameter, so their number is not bound by SQLite's parameter limit. JSON turns `Infinity` into NULL.
 */
export async function replaceRideRows<Table extends RideChildTable>(
  database: Database,
  table: Table,
  rideKey: number,
  rows: readonly Omit<Schema[Table], 'rideKey'>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  await sql`
    replace into ${sql.table(table)} (rideKey, ${sql.join(columns.map((column) => sql.ref(column)))})
    select ${rideKey}, ${sql.join(columns.map((column) => sql`value ->> ${sql.lit(column)}`))}
    from json_each(${JSON.stringify(rows)})
  `.execute(database);
}
