import type { SegmentGait } from '@/domain/gait/gait';
import type { TimeRange } from '@/domain/time/duration';

import type { TimelineScale } from './timelineScale';

export interface TimelineSegment extends TimeRange {
  gait: SegmentGait;
}

const HEIGHT_FRACTION_BY_GAIT: Record<SegmentGait, number> = {
  halt: 0.15,
  walk: 0.4,
  trot: 0.7,
  canter: 1,
  unknown: 0.28,
};

const BLOCK_GAP = 1.2;
const BLOCK_RADIUS = 3;
/** Keeps a few strides of canter visible on a ride of several hours. */
const MIN_BLOCK_WIDTH = 1;
/** Narrower blocks touch their neighbors, since gaps would wash out a dense chart. */
const MIN_WIDTH_FOR_GAP = 3;

function buildBlockPath(startX: number, endX: number, top: number, bottom: number): string {
  const gap = endX - startX >= MIN_WIDTH_FOR_GAP ? BLOCK_GAP : 0;
  const left = startX + gap / 2;
  const right = left + Math.max(MIN_BLOCK_WIDTH, endX - startX - gap);
  const radius = Math.min(BLOCK_RADIUS, (right - left) / 2, (bottom - top) / 2);
  const arc = `A${radius} ${radius} 0 0 1`;
  return (
    `M${left + radius} ${top}H${right - radius}${arc} ${right} ${top + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${left + radius}${arc} ${left} ${bottom - radius}` +
    `V${top + radius}${arc} ${left + radius} ${top}Z`
  );
}

/** Returns one SVG path per gait, so that the number of native views does not grow with `segments`. */
export function buildTimelinePaths(
  segments: readonly TimelineSegment[],
  scale: TimelineScale,
  height: number,
): Record<SegmentGait, string> {
  const pathsByGait = { halt: '', walk: '', trot: '', canter: '', unknown: '' };
  for (const { gait, startTimestampMs, endTimestampMs } of segments) {
    const top = height * (1 - HEIGHT_FRACTION_BY_GAIT[gait]);
    pathsByGait[gait] += buildBlockPath(
      scale.getX(startTimestampMs),
      scale.getX(endTimestampMs),
      top,
      height,
    );
  }
  return pathsByGait;
}

/** Returns the parts of `segments` that lie inside `range`. */
export function clipSegments(segments: readonly TimelineSegment[], range: TimeRange): TimelineSegment[] {
  return segments
    .map(({ gait, startTimestampMs, endTimestampMs }) => ({
      gait,
      startTimestampMs: Math.max(startTimestampMs, range.startTimestampMs),
      endTimestampMs: Math.min(endTimestampMs, range.endTimestampMs),
    }))
    .filter((segment) => segment.startTimestampMs < segment.endTimestampMs);
}
