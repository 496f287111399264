import type { GaitThresholds, GaitTotals, SegmentGait } from '../gait/gait';
import type { StableSelection } from '../stable/stable';
import type { TimeRange } from '../time/duration';
import type { LocalDate } from '../time/localDate';

export type RideState = 'recording' | 'paused' | 'finished';

/** `manual` is a past ride typed in by the rider. */
export type RideSource = 'recorded' | 'manual' | 'imported';

/** `manual` comes from a gait button, `edited` from a relabeled range. */
export const SEGMENT_ORIGINS = ['detected', 'manual', 'edited'] as const;
export type SegmentOrigin = (typeof SEGMENT_ORIGINS)[number];

export interface GaitSegment extends TimeRange {
  gait: SegmentGait;
  distanceM: number;
  origin: SegmentOrigin;
}

/** Derived from the ride's inputs and stored on its row, so that lists and stats read no track points. */
export interface RideTotals {
  rideDurationSec: number;
  distanceM: number;
  durationSecByGait: GaitTotals;
  distanceMByGait: GaitTotals;
  transitionCount: number;
  longestTrotSec: number;
  longestCanterSec: number;
  topSpeedMps: number;
}

export interface RideDiary {
  /** 1..5. */
  rating: number | null;
  notes: string | null;
  /** The "Work on next time" line. */
  nextRideGoal: string | null;
}

/** A finished ride. Its time range is the trimmed one. */
export interface Ride extends TimeRange, StableSelection, RideDiary {
  id: string;
  source: RideSource;
  isIndoor: boolean;
  hasTrack: boolean;
  /** The rider declined the suggested trim, so only the editor still offers it. */
  isTrimDismissed: boolean;
  /** Minutes east of UTC where the ride took place. */
  utcOffsetMin: number;
  localDate: LocalDate;
  lessonId: string | null;
  thresholds: GaitThresholds;
  totals: RideTotals;
  averageHeartRateBpm: number | null;
  maxHeartRateBpm: number | null;
  energyKcal: number | null;
}
