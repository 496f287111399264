import type { Selectable, Updateable } from 'kysely';

import { SEGMENT_GAITS, type GaitThresholds, type GaitTotals } from '@/domain/gait/gait';
import type { Ride, RideTotals } from '@/domain/ride/ride';

import type { GaitTotalColumn, RidesTable } from '../schema';

type RideRow = Selectable<RidesTable>;

export function readThresholds({
  haltMaxSpeedMps,
  walkMaxSpeedMps,
  trotMaxSpeedMps,
}: GaitThresholds): GaitThresholds {
  return { haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps };
}

export function readGaitTotals(
  row: Record<GaitTotalColumn, number>,
  suffix: 'DurationSec' | 'DistanceM',
): GaitTotals {
  return {
    halt: row[`halt${suffix}`],
    walk: row[`walk${suffix}`],
    trot: row[`trot${suffix}`],
    canter: row[`canter${suffix}`],
    unknown: row[`unknown${suffix}`],
  };
}

/** `row` must be a finished ride. */
export function readRide(row: RideRow): Ride {
  return {
    id: row.id,
    source: row.source,
    isIndoor: row.isIndoor === 1,
    hasTrack: row.hasTrack === 1,
    isTrimDismissed: row.isTrimDismissed === 1,
    startTimestampMs: row.startTimestampMs,
    endTimestampMs: row.endTimestampMs ?? row.startTimestampMs,
    utcOffsetMin: row.utcOffsetMin,
    localDate: row.localDate,
    horseId: row.horseId,
    instructorId: row.instructorId,
    disciplineId: row.disciplineId,
    lessonId: row.lessonId,
    thresholds: readThresholds(row),
    totals: {
      rideDurationSec: row.rideDurationSec,
      distanceM: row.distanceM,
      durationSecByGait: readGaitTotals(row, 'DurationSec'),
      distanceMByGait: readGaitTotals(row, 'DistanceM'),
      transitionCount: row.transitionCount,
      longestTrotSec: row.longestTrotSec,
      longestCanterSec: row.longestCanterSec,
      topSpeedMps: row.topSpeedMps,
    },
    averageHeartRateBpm: row.averageHeartRateBpm,
    maxHeartRateBpm: row.maxHeartRateBpm,
    energyKcal: row.energyKcal,
    rating: row.rating,
    notes: row.notes,
    nextRideGoal: row.nextRideGoal,
  };
}

export function createTotalColumns(totals: RideTotals): Updateable<RidesTable> {
  const { durationSecByGait, distanceMByGait, ...overallColumns } = totals;
  const columns: Updateable<RidesTable> = overallColumns;
  for (const gait of SEGMENT_GAITS) {
    columns[`${gait}DurationSec`] = durationSecByGait[gait];
    columns[`${gait}DistanceM`] = distanceMByGait[gait];
  }
  return columns;
}
