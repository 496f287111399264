import { MS_PER_SECOND } from '../time/duration';
import { getDistanceM } from './geodesy';
import type { TimedCoordinate } from './trackPoint';

const WINDOW_MS = 15_000;
/** Allows for a speed that is measured slightly low. */
const SPEED_TOLERANCE_RATIO = 1.02;
/** Position noise adds little to a longer step, and the speed at its end says little about it. */
const MAX_LIMITED_STEP_MS = 4000;
/** The straight line between two noisy positions can be too long by about this much. */
const MAX_STRAIGHT_ERROR_M = 3;

interface Step {
  distanceM: number;
  durationMs: number;
  speedMps: number | null;
}

/** A point with the sums of all steps up to it, so that a window's sums are two subtractions. */
interface SummedPoint {
  point: TimedCoordinate;
  totalPathLengthM: number;
  totalExpectedDistanceM: number;
}

/** The distance that the step's speed accounts for. */
function getExpectedDistanceM({ distanceM, durationMs, speedMps }: Step): number {
  if (speedMps === null || durationMs > MAX_LIMITED_STEP_MS) return distanceM;
  return (speedMps * SPEED_TOLERANCE_RATIO * durationMs) / MS_PER_SECOND;
}

/**
 * Keeps position noise out of the distance of one run. When the recent path is longer than both its speeds and
 * the straight line between its ends account for, a step is shortened in that proportion.
 */
export class StepDistanceLimiter {
  private readonly recentPoints: SummedPoint[] = [];

  /** `step` leads to `point`. The first one of a run crosses a gap, and is returned unchanged. */
  limitStepDistanceM(point: TimedCoordinate, step: Step): number {
    const { recentPoints } = this;
    const previous = recentPoints[recentPoints.length - 1];
    const totalPathLengthM = (previous?.totalPathLengthM ?? 0) + step.distanceM;
    const totalExpectedDistanceM = (previous?.totalExpectedDistanceM ?? 0) + getExpectedDistanceM(step);
    recentPoints.push({ point, totalPathLengthM, totalExpectedDistanceM });
    while ((recentPoints[1]?.point.timestampMs ?? Infinity) <= point.timestampMs - WINDOW_MS)
      recentPoints.shift();

    const origin = recentPoints[0];
    if (!origin) return step.distanceM;
    const pathLengthM = totalPathLengthM - origin.totalPathLengthM;
    const expectedDistanceM = totalExpectedDistanceM - origin.totalExpectedDistanceM;
    if (pathLengthM <= expectedDistanceM) return step.distanceM;

    const straightDistanceM = getDistanceM(origin.point, point);
    // A path that is no longer than the straight line shows no noise.
    const straightErrorM = Math.min(pathLengthM - straightDistanceM, MAX_STRAIGHT_ERROR_M);
    const maxPathLengthM = Math.max(expectedDistanceM, straightDistanceM - straightErrorM);
    return step.distanceM * Math.min(maxPathLengthM / pathLengthM, 1);
  }
}
