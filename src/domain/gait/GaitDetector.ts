import type { MeasuredPoint } from '../track/TrackMeasurer';
import { classifyGait, type Gait, type GaitThresholds } from './gait';

const GAIT_DEBOUNCE_MS = 3000;

/** A speed that alternates between two other gaits holds neither. The current gait ends after this long anyway. */
const MAX_DEPARTURE_MS = 8000;

/** Receives each point once, in order, when the gait of the step that leads to it is final. */
type StepListener = (point: MeasuredPoint, stepGait: Gait, totalDistanceM: number) => void;

/** Turns smoothed speeds into debounced gaits, and sums the distance outside halts. */
export class GaitDetector {
  private gait: Gait = 'walk';
  private candidateGait: Gait | null = null;
  private candidateStartTimestampMs = 0;
  private departureTimestampMs = 0;
  private hasRunSpeed = false;
  private readonly pendingPoints: MeasuredPoint[] = [];
  private totalDistanceM = 0;
  /** The last steps of a halt that were already moving, before the median followed. */
  private moveOffDistanceM = 0;

  constructor(
    private readonly thresholds: GaitThresholds,
    private readonly onStep: StepListener,
  ) {}

  getGait(): Gait {
    return this.gait;
  }

  /** Counts the pending steps as if the current gait continued. */
  getDistanceM(): number {
    let distanceM = this.totalDistanceM;
    for (const point of this.pendingPoints) {
      if (this.gait !== 'halt' || point.isRunStart) distanceM += point.stepDistanceM;
    }
    return distanceM;
  }

  addPoint(point: MeasuredPoint): void {
    if (point.isRunStart) {
      this.flushPendingPoints();
      this.hasRunSpeed = false;
    }
    this.pendingPoints.push(point);
    if (point.speedMps === null) return;

    const measuredGait = classifyGait(point.speedMps, this.thresholds);
    if (measuredGait === this.gait) this.flushPendingPoints();
    else this.debounceGait(point, measuredGait);
    this.hasRunSpeed = true;
  }

  /** Gives the pending steps the current gait. Call it after the last point. */
  flushPendingPoints(): void {
    for (const point of this.pendingPoints) {
      this.addStepDistance(point);
      this.onStep(point, this.gait, this.totalDistanceM);
    }
    this.pendingPoints.length = 0;
    this.candidateGait = null;
  }

  private debounceGait(point: MeasuredPoint, measuredGait: Gait): void {
    const { timestampMs, speedStartTimestampMs } = point;
    if (this.candidateGait === null) {
      // The boundary is where the median crossed. The first gait of a run dates from the start of the run.
      if (this.hasRunSpeed && speedStartTimestampMs === timestampMs) this.flushPendingPoints();
      this.departureTimestampMs = speedStartTimestampMs;
    }
    if (measuredGait !== this.candidateGait) {
      this.candidateGait = measuredGait;
      this.candidateStartTimestampMs = speedStartTimestampMs;
    }
    const hasHeld = timestampMs - this.candidateStartTimestampMs >= GAIT_DEBOUNCE_MS;
    if (hasHeld || timestampMs - this.departureTimestampMs >= MAX_DEPARTURE_MS) {
      this.gait = measuredGait;
      this.flushPendingPoints();
    }
  }

  private addStepDistance(point: MeasuredPoint): void {
    if (point.isRunStart) this.moveOffDistanceM = 0;
    if (this.gait !== 'halt' || point.isRunStart) {
      this.totalDistanceM += point.stepDistanceM + this.moveOffDistanceM;
      this.moveOffDistanceM = 0;
    } else if ((point.instantSpeedMps ?? 0) >= this.thresholds.haltMaxSpeedMps) {
      this.moveOffDistanceM += point.stepDistanceM;
    } else {
      this.moveOffDistanceM = 0;
    }
  }
}
