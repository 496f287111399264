import type { Gait, SegmentGait } from '../gait/gait';
import type { TimedCoordinate } from '../track/trackPoint';
import type { GaitSegment, RideTotals } from './ride';

export interface AnalyzedPoint extends TimedCoordinate {
  /** `false` when no line leads to this point: the first one, and after a pause or a position jump. */
  isConnected: boolean;
  /** The 5 s median. `null` in the first seconds after a start, pause or gap without reported speeds. */
  speedMps: number | null;
  /** Since the start of the recording, whatever the trim. */
  totalDistanceM: number;
  /** What speed alone says about the step that leads to this point. */
  detectedGait: Gait;
  /** The gait of the segment that contains this point. */
  gait: SegmentGait;
  /** A gait button was in effect. */
  isManual: boolean;
}

/** The part of a ride inside its trim range. */
export interface RideAnalysis {
  points: readonly AnalyzedPoint[];
  /** They cover all unpaused time. Neighbors differ in gait unless a pause lies between them. */
  segments: readonly GaitSegment[];
  totals: RideTotals;
  /** There is a line to draw. */
  hasTrack: boolean;
}
