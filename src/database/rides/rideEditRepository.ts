import type { GaitThresholds } from '@/domain/gait/gait';

import type { Database } from '../createDatabase';

/** The thresholds that the ride was recorded or imported with. */
export function selectOriginalThresholds(database: Database, rideKey: number): Promise<GaitThresholds> {
  return database
    .selectFrom('rides')
    .select(({ fn }) => [
      fn.coalesce('originalHaltMaxSpeedMps', 'haltMaxSpeedMps').as('haltMaxSpeedMps'),
      fn.coalesce('originalWalkMaxSpeedMps', 'walkMaxSpeedMps').as('walkMaxSpeedMps'),
      fn.coalesce('originalTrotMaxSpeedMps', 'trotMaxSpeedMps').as('trotMaxSpeedMps'),
    ])
    .where('rideKey', '=', rideKey)
    .executeTakeFirstOrThrow();
}

export async function updateOriginalThresholds(
  database: Database,
  rideKey: number,
  thresholds: GaitThresholds,
): Promise<void> {
  await database
    .updateTable('rides')
    .set({
      originalHaltMaxSpeedMps: thresholds.haltMaxSpeedMps,
      originalWalkMaxSpeedMps: thresholds.walkMaxSpeedMps,
      originalTrotMaxSpeedMps: thresholds.trotMaxSpeedMps,
    })
    .where('rideKey', '=', rideKey)
    .execute();
}

export async function markTrimDismissed(database: Database, rideId: string): Promise<void> {
  await database.updateTable('rides').set({ isTrimDismissed: 1 }).where('id', '=', rideId).execute();
}
