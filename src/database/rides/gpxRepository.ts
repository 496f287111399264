import type { ImportedRide } from '@/domain/gpx/convertTrack';
import type { RideInputs } from '@/domain/ride/rideInputs';
import { getOverlapMs } from '@/domain/time/timeRange';
import { getDistanceM } from '@/domain/track/geodesy';
import { findCoordinate } from '@/domain/track/pointSearch';
import { COORDINATE_SCALE } from '@/domain/track/trackPoint';

import type { Database } from '../createDatabase';
import { updateHeartRateTotals } from './heartRateRepository';
import { insertFinishedRide } from './insertRide';
import { replaceRideRows } from './replaceRideRows';
import { selectRideKey } from './rideRepository';

/** Two devices on one rider agree within this, even when one records sparsely. */
const MAX_DUPLICATE_DISTANCE_M = 200;

async function hasPointOnTrack(
  database: Database,
  rideKey: number,
  { points }: RideInputs,
): Promise<boolean> {
  // Not the middle of the ride's time, which can be after its last usable position.
  const middlePoint = points[Math.floor(points.length / 2)];
  if (!middlePoint) return false;
  const row = await database
    .selectFrom('trackPoints')
    .select(['timestampMs', 'latitudeE7', 'longitudeE7'])
    .where('rideKey', '=', rideKey)
    .where('timestampMs', '>=', middlePoint.timestampMs)
    .orderBy('timestampMs')
    .limit(1)
    .executeTakeFirst();
  const coordinate = row && findCoordinate(points, row.timestampMs);
  if (!row || !coordinate) return false;
  const storedCoordinate = {
    latitude: row.latitudeE7 / COORDINATE_SCALE,
    longitude: row.longitudeE7 / COORDINATE_SCALE,
  };
  return getDistanceM(coordinate, storedCoordinate) <= MAX_DUPLICATE_DISTANCE_M;
}

/** Whether a stored ride has the same id, or covers over half of the ride's time and is in the same place. */
export async function hasDuplicateRide(database: Database, ride: ImportedRide): Promise<boolean> {
  if (ride.details.id && (await selectRideKey(database, ride.details.id)) !== null) return true;

  const { startTimestampMs, endTimestampMs } = ride.inputs.trimRange;
  const overlappingRides = await database
    .selectFrom('rides')
    .select(['rideKey', 'recordingStartTimestampMs', 'recordingEndTimestampMs'])
    .where('recordingStartTimestampMs', '<', endTimestampMs)
    .where('recordingEndTimestampMs', '>', startTimestampMs)
    .execute();
  for (const stored of overlappingRides) {
    const overlapMs = getOverlapMs(
      { startTimestampMs, endTimestampMs },
      {
        startTimestampMs: stored.recordingStartTimestampMs,
        endTimestampMs: stored.recordingEndTimestampMs ?? Infinity,
      },
    );
    if (overlapMs <= (endTimestampMs - startTimestampMs) / 2) continue;
    if (await hasPointOnTrack(database, stored.rideKey, ride.inputs)) return true;
  }
  return false;
}

export async function insertImportedRide(
  transaction: Database,
  ids: { id: string; horseId: string | null },
  { details, inputs, analysis, heartRateSamples }: ImportedRide,
): Promise<void> {
  const rideKey = await insertFinishedRide(
    transaction,
    { ...details, ...ids, source: 'imported' },
    inputs,
    analysis,
  );
  await replaceRideRows(transaction, 'heartRateSamples', rideKey, heartRateSamples);
  if (details.averageHeartRateBpm === undefined) await updateHeartRateTotals(transaction, rideKey);
}
