import { sql } from 'kysely';

import type { Database } from '../createDatabase';
import type { Schema } from '../schema';

export type TableName = keyof Schema;

/**
 * - `merged` has its own step in `mergeBackup`.
 * - `rideChild` has a `rideKey` column, and is copied with each restored ride.
 * - `phoneOnly` is emptied in a backup, and untouched by a restore.
 */
type TableRole = 'merged' | 'rideChild' | 'phoneOnly';

export const ROLE_BY_TABLE: Record<TableName, TableRole> = {
  settings: 'merged',
  horses: 'merged',
  horsePhotos: 'merged',
  instructors: 'merged',
  disciplines: 'merged',
  lessons: 'merged',
  rides: 'merged',
  trackPoints: 'rideChild',
  ridePauses: 'rideChild',
  gaitButtonPresses: 'rideChild',
  gaitRelabels: 'rideChild',
  gaitSegments: 'rideChild',
  routeThumbnails: 'rideChild',
  heartRateSamples: 'rideChild',
  weatherSnapshots: 'rideChild',
  calendarEvents: 'phoneOnly',
  openRide: 'phoneOnly',
  pendingDeletion: 'phoneOnly',
  watchMessages: 'phoneOnly',
};

export function getTableNames(...roles: TableRole[]): TableName[] {
  return (Object.keys(ROLE_BY_TABLE) as TableName[]).filter((name) => roles.includes(ROLE_BY_TABLE[name]));
}

/** Read from the database, so that a column added by a migration is restored without a change here. */
export async function selectColumnNames(
  database: Database,
  schemaName: 'main' | 'backup',
  tableName: TableName,
): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`SELECT name FROM pragma_table_info(${tableName}, ${schemaName})`.execute(database);
  return rows.map(({ name }) => name);
}
