import type { TimeRange } from '@/domain/time/duration';

/** Maps between timestamps and the horizontal axis of a ride, on which pauses take no width. */
export interface TimelineScale {
  width: number;
  rideDurationMs: number;
  /** A timestamp inside a pause maps to the pause's start, and one outside the ride to the nearer end. */
  getRideTimeMs: (timestampMs: number) => number;
  getX: (timestampMs: number) => number;
  /** `x` is clamped to 0..`width`. */
  getTimestampMs: (x: number) => number;
}

/** An unpaused stretch of the ride, with the ride time at its start. */
interface Span extends TimeRange {
  startRideTimeMs: number;
}

function mergeIntoSpans(segments: readonly TimeRange[]): Span[] {
  const spans: Span[] = [];
  let rideTimeMs = 0;
  for (const { startTimestampMs, endTimestampMs } of segments) {
    const previousSpan = spans.at(-1);
    if (previousSpan?.endTimestampMs === startTimestampMs) previousSpan.endTimestampMs = endTimestampMs;
    else spans.push({ startTimestampMs, endTimestampMs, startRideTimeMs: rideTimeMs });
    rideTimeMs += endTimestampMs - startTimestampMs;
  }
  return spans;
}

/** `segments` are in time order, and the gaps between them are the pauses. */
export function createTimelineScale(segments: readonly TimeRange[], width: number): TimelineScale {
  const spans = mergeIntoSpans(segments);

  function getRideTimeMs(timestampMs: number): number {
    const span = spans.findLast(({ startTimestampMs }) => startTimestampMs <= timestampMs);
    if (!span) return 0;
    return span.startRideTimeMs + Math.min(timestampMs, span.endTimestampMs) - span.startTimestampMs;
  }

  const rideDurationMs = getRideTimeMs(Infinity);

  function getX(timestampMs: number): number {
    return rideDurationMs > 0 ? (getRideTimeMs(timestampMs) / rideDurationMs) * width : 0;
  }

  function getTimestampMs(x: number): number {
    const fraction = width > 0 ? Math.min(1, Math.max(0, x / width)) : 0;
    const rideTimeMs = Math.round(fraction * rideDurationMs);
    const span = spans.findLast(({ startRideTimeMs }) => startRideTimeMs <= rideTimeMs);
    return span ? span.startTimestampMs + rideTimeMs - span.startRideTimeMs : 0;
  }

  return { width, rideDurationMs, getRideTimeMs, getX, getTimestampMs };
}
