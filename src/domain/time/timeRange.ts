import type { TimeRange } from './duration';

export function areRangesEqual(first: TimeRange, second: TimeRange): boolean {
  return first.startTimestampMs === second.startTimestampMs && first.endTimestampMs === second.endTimestampMs;
}

/** 0 for ranges that do not overlap. */
export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  const startTimestampMs = Math.max(first.startTimestampMs, second.startTimestampMs);
  return Math.max(Math.min(first.endTimestampMs, second.endTimestampMs) - startTimestampMs, 0);
}
