import type { Database } from '@/database/createDatabase';
import type { SegmentGait } from '@/domain/gait/gait';
import { MS_PER_SECOND } from '@/domain/time/duration';

export interface SavedRide {
  rideDurationSec: number;
  distanceM: number;
  /** Seconds count from the start of the ride. */
  segments: { gait: SegmentGait; startSec: number; endSec: number; distanceM: number }[];
}

/** Reads the stored totals and segments of every finished ride, oldest first. */
export async function readSavedRides(database: Database): Promise<SavedRide[]> {
  const rides = await database
    .selectFrom('rides')
    .selectAll()
    .where('state', '=', 'finished')
    .orderBy('startTimestampMs')
    .execute();
  const segments = await database
    .selectFrom('gaitSegments')
    .selectAll()
    .orderBy('startTimestampMs')
    .execute();
  return rides.map((ride) => ({
    rideDurationSec: ride.rideDurationSec,
    distanceM: ride.distanceM,
    segments: segments
      .filter((segment) => segment.rideKey === ride.rideKey)
      .map((segment) => ({
        gait: segment.gait,
        startSec: (segment.startTimestampMs - ride.startTimestampMs) / MS_PER_SECOND,
        endSec: (segment.endTimestampMs - ride.startTimestampMs) / MS_PER_SECOND,
        distanceM: segment.distanceM,
      })),
  }));
}
