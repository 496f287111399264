import type { TimeRange } from '../time/duration';
import { JumpFilter } from './JumpFilter';
import { MovingMedian } from './MovingMedian';
import { SpeedEstimator } from './SpeedEstimator';
import { StepDistanceLimiter } from './StepDistanceLimiter';
import type { TimedCoordinate, TrackPoint } from './trackPoint';

const SPEED_WINDOW_MS = 5000;

/** Denser points add position noise to the distance and nothing to the gait. */
const MIN_STEP_MS = 750;

/** A kept point. Its step is the way to it from the previous one; a run is a series of uninterrupted steps. */
export interface MeasuredPoint extends TimedCoordinate {
  /** `false` for the first point and after a pause or a position jump: the step has no distance and no line. */
  isConnected: boolean;
  /** `true` for a point that is not connected, and after a gap. */
  isRunStart: boolean;
  stepDistanceM: number;
  /** Before smoothing. */
  instantSpeedMps: number | null;
  /** The moving median. `null` in the first seconds of a run without reported speeds. */
  speedMps: number | null;
  /** When `speedMps` began to apply: the previous point for the average over a long step, else this point. */
  speedStartTimestampMs: number;
}

/** The stage of the analysis that does not depend on gait thresholds: filter, step distances and speeds. */
export class TrackMeasurer {
  private readonly jumpFilter = new JumpFilter((point, stepDistanceM) =>
    this.measurePoint(point, stepDistanceM),
  );
  private speedEstimator = new SpeedEstimator(0);
  private speedMedian = new MovingMedian(SPEED_WINDOW_MS);
  private distanceLimiter = new StepDistanceLimiter();
  private pauseIndex = 0;
  private lastAddedTimestampMs = -Infinity;
  private lastMeasuredTimestampMs = -Infinity;

  constructor(
    private readonly maxGapMs: number,
    private readonly onPoint: (point: MeasuredPoint) => void,
  ) {}

  /** Skips a point that is not later than the previous one. Between calls, `pauses` may change only at its end. */
  addPoint(point: TrackPoint, pauses: readonly TimeRange[]): void {
    const { timestampMs } = point;
    if (timestampMs - this.lastAddedTimestampMs < MIN_STEP_MS) return;

    let pause = pauses[this.pauseIndex];
    while (pause && pause.endTimestampMs <= timestampMs) {
      this.jumpFilter.resetReference();
      pause = pauses[++this.pauseIndex];
    }
    if (pause && pause.startTimestampMs < timestampMs) return;

    this.lastAddedTimestampMs = timestampMs;
    this.jumpFilter.addPoint(point);
  }

  private measurePoint(point: TrackPoint, stepDistanceM: number | null): void {
    const { timestampMs } = point;
    const stepMs = timestampMs - this.lastMeasuredTimestampMs;
    const isRunStart = stepDistanceM === null || stepMs > this.maxGapMs;
    if (isRunStart) {
      this.speedEstimator = new SpeedEstimator(timestampMs);
      this.speedMedian = new MovingMedian(SPEED_WINDOW_MS);
      this.distanceLimiter = new StepDistanceLimiter();
    }
    const straightDistanceM = stepDistanceM ?? 0;
    const instantSpeedMps = this.speedEstimator.estimateSpeedMps(point, straightDistanceM);
    const step = { distanceM: straightDistanceM, durationMs: stepMs, speedMps: instantSpeedMps };
    const isStepAverage =
      !isRunStart && stepMs >= SPEED_WINDOW_MS && !this.speedEstimator.isSpeedReported(point);
    this.lastMeasuredTimestampMs = timestampMs;

    this.onPoint({
      timestampMs,
      latitude: point.latitude,
      longitude: point.longitude,
      isConnected: stepDistanceM !== null,
      isRunStart,
      stepDistanceM: this.distanceLimiter.limitStepDistanceM(point, step),
      instantSpeedMps,
      speedMps: instantSpeedMps === null ? null : this.speedMedian.addValue(timestampMs, instantSpeedMps),
      speedStartTimestampMs: isStepAverage ? timestampMs - stepMs : timestampMs,
    });
  }
}
