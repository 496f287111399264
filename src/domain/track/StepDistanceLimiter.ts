import { MS_PER_SECOND } from '../time/duration';
import { getDistanceM } from './geodesy';
import type { TimedCoordinate } from './trackPoint';

/** Allows for a speed that is measured slightly low. */
const SPEED_TOLERANCE_RATIO = 1.02;
/** The most that one step can carry over to later ones, as a surplus or a deficit. */
const MAX_CARRY_OVER_M = 10;
/** Position noise adds little to a longer step, and the speed at its end says little about it. */
const MAX_LIMITED_STEP_MS = 4000;
/** The straight line that is the lower bound starts anew after this long. */
const ANCHOR_INTERVAL_MS = 20_000;

interface Step {
  distanceM: number;
  durationMs: number;
  speedMps: number | null;
}

/**
 * Keeps position noise out of the distance of one run. A step is shortened to what the speed accounts for,
 * but never so far that the distance since the anchor point falls below the straight line from it.
 */
export class StepDistanceLimiter {
  private anchor: TimedCoordinate | null = null;
  private distanceSinceAnchorM = 0;
  private allowanceM = 0;

  /** The step to the first point of the run crosses a gap, and is returned unchanged. */
  limitStepDistanceM(point: TimedCoordinate, step: Step): number {
    if (!this.anchor) {
      this.anchor = point;
      return step.distanceM;
    }

    let distanceM = step.distanceM;
    if (step.speedMps !== null && step.durationMs <= MAX_LIMITED_STEP_MS) {
      this.allowanceM += (step.speedMps * SPEED_TOLERANCE_RATIO * step.durationMs) / MS_PER_SECOND;
      if (distanceM > this.allowanceM) {
        const minDistanceM = getDistanceM(this.anchor, point) - this.distanceSinceAnchorM;
        distanceM = Math.max(this.allowanceM, minDistanceM, 0);
      }
      this.allowanceM = Math.max(-MAX_CARRY_OVER_M, Math.min(this.allowanceM - distanceM, MAX_CARRY_OVER_M));
    }

    this.distanceSinceAnchorM += distanceM;
    if (point.timestampMs - this.anchor.timestampMs >= ANCHOR_INTERVAL_MS) {
      this.anchor = point;
      this.distanceSinceAnchorM = 0;
    }
    return distanceM;
  }
}
