import { MS_PER_MINUTE, type TimeRange } from '@/domain/time/duration';

import { createRideTimeAxis } from '../rangeBounds';

const MIN_ZOOM_MARGIN_MS = MS_PER_MINUTE;

/** `chosenRange`, or the first segment when none was chosen or a trim has cut into it. */
export function resolveSelection(
  chosenRange: TimeRange | null,
  segments: readonly TimeRange[],
  trimRange: TimeRange,
): TimeRange {
  const isInsideTrim =
    chosenRange !== null &&
    chosenRange.startTimestampMs >= trimRange.startTimestampMs &&
    chosenRange.endTimestampMs <= trimRange.endTimestampMs;
  return isInsideTrim ? chosenRange : (segments[0] ?? trimRange);
}

export function findSegmentAt(segments: readonly TimeRange[], timestampMs: number): TimeRange | undefined {
  return segments.findLast((segment) => segment.startTimestampMs <= timestampMs);
}

export function findPreviousSegment(
  segments: readonly TimeRange[],
  selection: TimeRange,
): TimeRange | undefined {
  return segments.findLast((segment) => segment.endTimestampMs < selection.endTimestampMs);
}

export function findNextSegment(segments: readonly TimeRange[], selection: TimeRange): TimeRange | undefined {
  return segments.find((segment) => segment.startTimestampMs > selection.startTimestampMs);
}

/** `selection` with its own length, and at least a minute, on either side. */
export function getZoomRange(segments: readonly TimeRange[], selection: TimeRange): TimeRange {
  const axis = createRideTimeAxis(segments);
  const startMs = axis.getRideTimeMs(selection.startTimestampMs);
  const endMs = axis.getRideTimeMs(selection.endTimestampMs);
  const marginMs = Math.max(endMs - startMs, MIN_ZOOM_MARGIN_MS);
  return {
    startTimestampMs: axis.getTimestampMs(startMs - marginMs),
    endTimestampMs: axis.getTimestampMs(endMs + marginMs),
  };
}
