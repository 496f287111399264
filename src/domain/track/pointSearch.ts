import type { TimeRange } from '../time/duration';
import { interpolateCoordinate } from './geodesy';
import type { Coordinate } from './track';
import type { TimedCoordinate } from './trackPoint';

/** Binary search in ascending `points` for the first index at or after `timestampMs`; `points.length` if none. */
export function findPointIndex(points: readonly TimedCoordinate[], timestampMs: number): number {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((points[middleIndex]?.timestampMs ?? Infinity) < timestampMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the points in `range`, including one at its end. */
export function slicePoints<Point extends TimedCoordinate>(
  points: readonly Point[],
  range: TimeRange,
): Point[] {
  return points.slice(
    findPointIndex(points, range.startTimestampMs),
    findPointIndex(points, Math.floor(range.endTimestampMs) + 1),
  );
}

/** How far `timestampMs` lies between two points, as 0..1. */
export function getStepFraction(from: TimedCoordinate, to: TimedCoordinate, timestampMs: number): number {
  return (timestampMs - from.timestampMs) / (to.timestampMs - from.timestampMs);
}

/** The interpolated position at `timestampMs`, clamped to the ends of `points`. `null` when they are empty. */
export function findCoordinate(points: readonly TimedCoordinate[], timestampMs: number): Coordinate | null {
  const index = findPointIndex(points, timestampMs);
  const before = points[index - 1];
  const after = points[index];
  if (before && after && after.timestampMs > timestampMs) {
    return interpolateCoordinate(before, after, getStepFraction(before, after, timestampMs));
  }
  const nearest = after ?? before;
  return nearest ? { latitude: nearest.latitude, longitude: nearest.longitude } : null;
}
