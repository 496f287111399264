import { sql } from 'kysely';

import type { Database } from '../createDatabase';
import type { Schema } from '../schema';

const COLUMNS_BY_TABLE = {
  ridePauses: ['startTimestampMs', 'endTimestampMs'],
  gaitButtonPresses: ['timestampMs', 'button'],
  gaitRelabels: ['startTimestampMs', 'endTimestampMs', 'gait'],
  gaitSegments: ['startTimestampMs', 'endTimestampMs', 'gait', 'distanceM', 'origin'],
  heartRateSamples: ['timestampMs', 'heartRateBpm'],
} satisfies { [Table in keyof Schema]?: (keyof Schema[Table])[] };

/**
 * Inserts rows of a ride's child table, replacing those with the same key. The rows travel as one JSON
 * parameter, so their number is not bound by SQLite's parameter limit. JSON turns `Infinity` into NULL.
 */
export async function replaceRideRows<Table extends keyof typeof COLUMNS_BY_TABLE>(
  database: Database,
  table: Table,
  rideKey: number,
  rows: readonly Omit<Schema[Table], 'rideKey'>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns: readonly string[] = COLUMNS_BY_TABLE[table];
  await sql`
    replace into ${sql.table(table)} (rideKey, ${sql.join(columns.map((column) => sql.ref(column)))})
    select ${rideKey}, ${sql.join(columns.map((column) => sql`value ->> ${sql.lit(column)}`))}
    from json_each(${JSON.stringify(rows)})
  `.execute(database);
}
