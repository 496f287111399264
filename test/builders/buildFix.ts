import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  wrapLongitude,
} from '@/domain/track/geodesy';
import type { Coordinate, LocationFix } from '@/domain/track/track';

import { TEST_START_TIMESTAMP_MS } from '../createTestServices';

const TEST_ORIGIN: Coordinate = { latitude: 51.2, longitude: -1.4 };

type FixOptions = Partial<LocationFix> & { origin?: Coordinate; offsetEastM?: number; offsetNorthM?: number };

export function buildFix({
  origin = TEST_ORIGIN,
  offsetEastM = 0,
  offsetNorthM = 0,
  ...overrides
}: FixOptions = {}): LocationFix {
  return {
    timestampMs: TEST_START_TIMESTAMP_MS,
    latitude: origin.latitude + offsetNorthM / METERS_PER_LATITUDE_DEGREE,
    longitude: wrapLongitude(origin.longitude + offsetEastM / getMetersPerLongitudeDegree(origin.latitude)),
    accuracyM: 5,
    speedMps: 1.5,
    ...overrides,
  };
}

/** A stretch due east at a steady speed. */
export interface TrackLeg {
  speedMps: number;
  durationSec: number;
  /** `false` covers the stretch without fixes. */
  hasSignal?: boolean;
}

/** A minute each of walk, trot and canter: 570 m. */
export const THREE_GAIT_LEGS: TrackLeg[] = [
  { speedMps: 1.5, durationSec: 60 },
  { speedMps: 3, durationSec: 60 },
  { speedMps: 5, durationSec: 60 },
];

export interface TrackOptions {
  startTimestampMs?: number;
  intervalSec?: number;
  origin?: Coordinate;
}

/** One fix at the start, then one every `intervalSec`. */
export function buildTrack(
  legs: readonly TrackLeg[],
  { startTimestampMs = TEST_START_TIMESTAMP_MS, intervalSec = 1, origin }: TrackOptions = {},
): LocationFix[] {
  const fixes = [buildFix({ origin, timestampMs: startTimestampMs, speedMps: legs[0]?.speedMps ?? 0 })];
  let timestampMs = startTimestampMs;
  let offsetEastM = 0;
  for (const { speedMps, durationSec, hasSignal = true } of legs) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += intervalSec) {
      timestampMs += intervalSec * 1000;
      offsetEastM += speedMps * intervalSec;
      if (hasSignal) fixes.push(buildFix({ origin, timestampMs, offsetEastM, speedMps }));
    }
  }
  return fixes;
}
