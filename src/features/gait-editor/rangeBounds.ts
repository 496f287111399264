import { MS_PER_SECOND, type TimeRange } from '@/domain/time/duration';
import { createTimelineScale } from '@/ui/gait/timelineScale';

export type RangeBound = keyof TimeRange;

/** Converts between timestamps and ride time, which leaves out pauses. */
export interface RideTimeAxis {
  durationMs: number;
  getRideTimeMs: (timestampMs: number) => number;
  /** `rideTimeMs` is clamped to the ride. */
  getTimestampMs: (rideTimeMs: number) => number;
}

export function createRideTimeAxis(segments: readonly TimeRange[]): RideTimeAxis {
  const { rideDurationMs, getRideTimeMs, getTimestampMs } = createTimelineScale(segments, 1);
  return {
    durationMs: rideDurationMs,
    getRideTimeMs,
    getTimestampMs: (rideTimeMs) => getTimestampMs(rideTimeMs / Math.max(rideDurationMs, 1)),
  };
}

/** Moves `bound` to the whole second nearest `rideTimeMs`, inside the ride and `minDurationMs` from the other. */
export function moveRangeBound(
  axis: RideTimeAxis,
  { startTimestampMs, endTimestampMs }: TimeRange,
  bound: RangeBound,
  rideTimeMs: number,
  minDurationMs: number,
): TimeRange {
  if (axis.durationMs === 0) return { startTimestampMs, endTimestampMs };
  const isAtEnd = rideTimeMs >= axis.durationMs;
  const roundedMs = isAtEnd ? axis.durationMs : Math.round(rideTimeMs / MS_PER_SECOND) * MS_PER_SECOND;
  if (bound === 'startTimestampMs') {
    const latestMs = axis.getRideTimeMs(endTimestampMs) - minDurationMs;
    return { startTimestampMs: axis.getTimestampMs(Math.min(roundedMs, latestMs)), endTimestampMs };
  }
  const earliestMs = axis.getRideTimeMs(startTimestampMs) + minDurationMs;
  return { startTimestampMs, endTimestampMs: axis.getTimestampMs(Math.max(roundedMs, earliestMs)) };
}
