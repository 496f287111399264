import type { Coordinate, LocationFix } from './track';

const MAX_ACCURACY_M = 25;

/** The factors that turn each field into the integer that is stored. */
export const COORDINATE_SCALE = 1e7;
export const ACCURACY_SCALE = 10;
export const SPEED_SCALE = 100;

export interface TimedCoordinate extends Coordinate {
  timestampMs: number;
}

/** A fix that passed `createTrackPoint`: valid, and rounded to the stored precision. */
export type TrackPoint = LocationFix;

function roundToScale(value: number, scale: number): number {
  // Adding 0 turns -0, which storage does not keep, into 0.
  return Math.round(value * scale) / scale + 0;
}

function isUsableFix({ timestampMs, latitude, longitude, accuracyM }: LocationFix): boolean {
  if (!Number.isFinite(timestampMs) || !Number.isFinite(latitude) || !Number.isFinite(longitude))
    return false;
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) return false;
  // Receivers without a position report 0, 0.
  if (latitude === 0 && longitude === 0) return false;
  return accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
}

/**
 * Returns `null` for an invalid or inaccurate fix. Rounding before analysis makes a live ride equal to the
 * same ride read back from storage. A negative speed means "not measured" and becomes `null`.
 */
export function createTrackPoint(fix: LocationFix): TrackPoint | null {
  if (!isUsableFix(fix)) return null;
  const { accuracyM, speedMps } = fix;
  const hasSpeed = speedMps !== null && speedMps >= 0 && speedMps < 1000;
  return {
    timestampMs: Math.round(fix.timestampMs),
    latitude: roundToScale(fix.latitude, COORDINATE_SCALE),
    longitude: roundToScale(fix.longitude, COORDINATE_SCALE),
    accuracyM: accuracyM === null ? null : roundToScale(accuracyM, ACCURACY_SCALE),
    speedMps: hasSpeed ? roundToScale(speedMps, SPEED_SCALE) : null,
  };
}

/** Returns the usable fixes in time order, keeping the first of those that share a timestamp. */
export function createTrackPoints(fixes: readonly LocationFix[]): TrackPoint[] {
  const points: TrackPoint[] = [];
  let isAscending = true;
  let previousTimestampMs = -Infinity;
  for (const fix of fixes) {
    const point = createTrackPoint(fix);
    if (!point) continue;
    if (point.timestampMs <= previousTimestampMs) isAscending = false;
    previousTimestampMs = point.timestampMs;
    points.push(point);
  }
  if (isAscending) return points;
  points.sort((first, second) => first.timestampMs - second.timestampMs);
  return points.filter((point, index) => point.timestampMs !== points[index - 1]?.timestampMs);
}
