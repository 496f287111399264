import { MS_PER_SECOND } from '../time/duration';
import { getDistanceM } from './geodesy';
import { MAX_SPEED_MPS } from './JumpFilter';
import type { TrackPoint } from './trackPoint';

/** A reported speed is instantaneous, so it says little about a longer step. */
const MAX_REPORTED_STEP_MS = 10_000;
/** The longest interval over which a displacement is measured, unless one step is longer. */
const MAX_BASELINE_MS = 12_000;
/** A shorter run without a clear displacement cannot tell a walk from a halt. */
const MIN_HALT_BASELINE_MS = 6000;
/** A displacement is clear when it reaches the point's accuracy, clamped to these bounds. */
const MIN_CLEAR_DISTANCE_M = 5;
const MAX_CLEAR_DISTANCE_M = 10;

function getSpeedMps(distanceM: number, durationMs: number): number {
  return (distanceM * MS_PER_SECOND) / durationMs;
}

/** Estimates the speed at each point of one run: the reported speed where usable, otherwise from positions. */
export class SpeedEstimator {
  private readonly recentPoints: TrackPoint[] = [];
  private lastReportedTimestampMs = -Infinity;

  constructor(private readonly runStartTimestampMs: number) {}

  /** Whether the speed last returned for `point` was the reported one. */
  isSpeedReported(point: TrackPoint): boolean {
    return this.lastReportedTimestampMs === point.timestampMs;
  }

  /** Returns `null` in the first seconds of a run, while the positions are inconclusive. */
  estimateSpeedMps(point: TrackPoint, stepDistanceM: number): number | null {
    const { recentPoints } = this;
    const { timestampMs, speedMps: reportedMps } = point;
    const stepMs = timestampMs - (recentPoints[recentPoints.length - 1]?.timestampMs ?? timestampMs);

    let speedMps: number | null = null;
    if (
      reportedMps !== null &&
      reportedMps > 0 &&
      reportedMps <= MAX_SPEED_MPS &&
      stepMs <= MAX_REPORTED_STEP_MS
    ) {
      this.lastReportedTimestampMs = timestampMs;
      speedMps = reportedMps;
    } else if (stepMs > 0) {
      speedMps = this.deriveSpeedMps(point, getSpeedMps(stepDistanceM, stepMs));
    }

    recentPoints.push(point);
    while ((recentPoints[1]?.timestampMs ?? Infinity) <= timestampMs - MAX_BASELINE_MS) recentPoints.shift();
    return speedMps;
  }

  /** Measures back to the latest point that is clearly elsewhere, so that position noise does not read as speed. */
  private deriveSpeedMps(point: TrackPoint, stepSpeedMps: number): number | null {
    const isReportedZero = point.speedMps === 0;
    const clearDistanceM = Math.min(
      Math.max(point.accuracyM ?? 0, MIN_CLEAR_DISTANCE_M),
      MAX_CLEAR_DISTANCE_M,
    );
    let distanceM = 0;
    let baselineMs = 0;
    for (let index = this.recentPoints.length - 1; index >= 0; index--) {
      const origin = this.recentPoints[index];
      if (!origin) break;
      distanceM = getDistanceM(origin, point);
      baselineMs = point.timestampMs - origin.timestampMs;
      if (distanceM >= clearDistanceM || baselineMs >= MAX_BASELINE_MS) break;
      // Only movement since the reported speed became 0 can contradict it.
      if (isReportedZero && origin.timestampMs <= this.lastReportedTimestampMs) return 0;
    }

    if (distanceM < clearDistanceM) {
      if (point.timestampMs - this.runStartTimestampMs < MIN_HALT_BASELINE_MS) return null;
      if (isReportedZero) return 0;
    }
    // The baseline lags behind a stop, which the last step shows at once.
    const baselineSpeedMps = getSpeedMps(distanceM, baselineMs);
    return stepSpeedMps < baselineSpeedMps / 2 ? stepSpeedMps : baselineSpeedMps;
  }
}
