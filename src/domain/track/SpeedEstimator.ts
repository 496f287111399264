import { MS_PER_SECOND } from '../time/duration';
import { getDistanceM } from './geodesy';
import { MAX_SPEED_MPS } from './JumpFilter';
import type { TrackPoint } from './trackPoint';

/** A reported speed is instantaneous, so it says little about a longer step. */
const MAX_REPORTED_STEP_MS = 10_000;
/** Over a shorter interval, position noise dominates the displacement. */
const MIN_BASELINE_MS = 2000;
/** The longest interval over which a displacement is measured, unless one step is longer. */
const MAX_BASELINE_MS = 12_000;
/** A shorter run without a clear displacement cannot tell a walk from a halt. */
const MIN_HALT_BASELINE_MS = 6000;
/** A displacement is clear when it reaches the point's accuracy, clamped to these bounds. */
const MIN_CLEAR_DISTANCE_M = 5;
const MAX_CLEAR_DISTANCE_M = 10;
/** A path at most this much longer than its displacement shows no position noise. */
const MAX_SMOOTH_PATH_RATIO = 1.002;

function getSpeedMps(distanceM: number, durationMs: number): number {
  return (distanceM * MS_PER_SECOND) / durationMs;
}

interface RecentPoint {
  point: TrackPoint;
  stepDistanceM: number;
}

/** The movement since the latest point that is clearly elsewhere, or over the whole window when none is. */
interface Baseline {
  isClear: boolean;
  distanceM: number;
  pathLengthM: number;
  durationMs: number;
  /** The lowest speed over any shorter baseline. */
  slowestSpeedMps: number;
}

/** Estimates the speed at each point of one run: the reported speed where usable, otherwise from positions. */
export class SpeedEstimator {
  private readonly recentPoints: RecentPoint[] = [];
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
    const stepMs = timestampMs - (recentPoints[recentPoints.length - 1]?.point.timestampMs ?? timestampMs);
    const hasReportedSpeed = reportedMps !== null && reportedMps > 0 && reportedMps <= MAX_SPEED_MPS;

    let speedMps: number | null = null;
    if (hasReportedSpeed && stepMs <= MAX_REPORTED_STEP_MS) {
      this.lastReportedTimestampMs = timestampMs;
      speedMps = reportedMps;
    } else if (stepMs > 0) {
      speedMps = this.deriveSpeedMps(point, stepDistanceM, stepMs);
    }

    recentPoints.push({ point, stepDistanceM });
    const windowStartMs = timestampMs - MAX_BASELINE_MS;
    while ((recentPoints[1]?.point.timestampMs ?? Infinity) <= windowStartMs) recentPoints.shift();
    return speedMps;
  }

  private deriveSpeedMps(point: TrackPoint, stepDistanceM: number, stepMs: number): number | null {
    const baseline = this.measureBaseline(point, stepDistanceM);
    if (!baseline.isClear) {
      return point.timestampMs - this.runStartTimestampMs < MIN_HALT_BASELINE_MS ? null : 0;
    }
    // A baseline averages noise away but lags behind a change, so a smooth path and a stop bypass it.
    if (baseline.pathLengthM <= baseline.distanceM * MAX_SMOOTH_PATH_RATIO)
      return getSpeedMps(stepDistanceM, stepMs);
    const baselineSpeedMps = getSpeedMps(baseline.distanceM, baseline.durationMs);
    return baseline.slowestSpeedMps < baselineSpeedMps / 2 ? baseline.slowestSpeedMps : baselineSpeedMps;
  }

  private measureBaseline(point: TrackPoint, stepDistanceM: number): Baseline {
    const clearDistanceM = Math.min(
      Math.max(point.accuracyM ?? 0, MIN_CLEAR_DISTANCE_M),
      MAX_CLEAR_DISTANCE_M,
    );
    // Only movement since the reported speed became 0 can contradict it.
    const earliestTimestampMs = point.speedMps === 0 ? this.lastReportedTimestampMs : -Infinity;
    const baseline = {
      isClear: false,
      distanceM: 0,
      pathLengthM: stepDistanceM,
      durationMs: 0,
      slowestSpeedMps: Infinity,
    };

    for (let index = this.recentPoints.length - 1; index >= 0; index--) {
      const origin = this.recentPoints[index];
      if (!origin) break;
      baseline.distanceM = getDistanceM(origin.point, point);
      baseline.durationMs = point.timestampMs - origin.point.timestampMs;
      baseline.isClear = baseline.distanceM >= clearDistanceM;
      if (baseline.isClear && baseline.durationMs >= MIN_BASELINE_MS) break;
      if (index === 0 || origin.point.timestampMs <= earliestTimestampMs) break;
      if (baseline.durationMs >= MAX_BASELINE_MS) break;
      baseline.pathLengthM += origin.stepDistanceM;
      baseline.slowestSpeedMps = Math.min(
        baseline.slowestSpeedMps,
        getSpeedMps(baseline.distanceM, baseline.durationMs),
      );
    }
    return baseline;
  }
}
