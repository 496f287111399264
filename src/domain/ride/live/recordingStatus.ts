import type { Gait, SegmentGait } from '../../gait/gait';
import type { StableSelection } from '../../stable/stable';

export type GpsQuality = 'searching' | 'good' | 'weak' | 'lost';

/** The reason why a ride receives no usable fixes. `needsForeground`: updates can start only once the app is open. */
export type LocationProblem = 'permissionDenied' | 'approximate' | 'servicesDisabled' | 'needsForeground';

/** The open ride, as of `timestampMs`. */
export interface RecordingStatus extends StableSelection {
  rideId: string;
  lessonId: string | null;
  isIndoor: boolean;
  /** `interrupted`: the process died, and the rider has yet to choose between Resume and Finish. */
  phase: 'recording' | 'paused' | 'interrupted';
  timestampMs: number;
  startTimestampMs: number;
  /** The latest point, button press or heart rate sample: the default end of an interrupted ride. */
  lastActivityTimestampMs: number;
  rideDurationSec: number;
  distanceM: number;
  /** `null` without a recent fix. */
  speedMps: number | null;
  /** The gait to show: `manualGait` when set, otherwise the detected one. */
  gait: SegmentGait;
  manualGait: Gait | null;
  gpsQuality: GpsQuality;
  locationProblem: LocationProblem | null;
  /** Fixes are held in memory because the last write failed. */
  hasUnsavedData: boolean;
}
