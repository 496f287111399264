import type { Gait } from '../../gait/gait';
import { GaitDetector } from '../../gait/GaitDetector';
import type { RouteChunk } from '../../track/track';
import { TrackMeasurer, type MeasuredPoint } from '../../track/TrackMeasurer';
import type { TrackPoint } from '../../track/trackPoint';
import { findManualGait, type RideInputs } from '../rideInputs';
import { HaltTimer, type Halt } from './HaltTimer';
import { LiveRoute } from './LiveRoute';

type LiveInputs = Pick<RideInputs, 'pauses' | 'buttonPresses' | 'thresholds' | 'maxGapMs'>;

/** Runs the stages of `analyzeRide` one point at a time. It keeps a few seconds of points, and the drawn route. */
export class LiveAnalysis {
  private readonly route = new LiveRoute();
  private readonly haltTimer = new HaltTimer();
  private readonly measurer: TrackMeasurer;
  private readonly detector: GaitDetector;
  private speedMps: number | null = null;

  /** The caller appends to `inputs.pauses` and `inputs.buttonPresses` as the ride goes on. */
  constructor(private readonly inputs: LiveInputs) {
    this.detector = new GaitDetector(inputs.thresholds, (point, stepGait) => {
      this.drawStep(point, stepGait);
      this.haltTimer.addStep(point, stepGait);
    });
    this.measurer = new TrackMeasurer(inputs.maxGapMs, (point) => {
      this.speedMps = point.speedMps;
      this.detector.addPoint(point);
    });
  }

  /** Skips a point that arrives after a later one. */
  addPoint(point: TrackPoint): void {
    this.measurer.addPoint(point, this.inputs.pauses);
  }

  getDetectedGait(): Gait {
    return this.detector.getGait();
  }

  getHalt(): Readonly<Halt> | null {
    return this.haltTimer.getHalt();
  }

  getDistanceM(): number {
    return this.detector.getDistanceM();
  }

  getSpeedMps(): number | null {
    return this.speedMps;
  }

  getRouteChunks(): readonly RouteChunk[] {
    return this.route.getChunks();
  }

  private drawStep(point: MeasuredPoint, detectedGait: Gait): void {
    const manualGait = findManualGait(this.inputs.buttonPresses, point.timestampMs - 1);
    this.route.addPoint(point, manualGait ?? (point.isRunStart ? 'unknown' : detectedGait));
  }
}
