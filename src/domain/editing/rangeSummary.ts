import type { SegmentGait } from '../gait/gait';
import type { RideAnalysis } from '../ride/rideAnalysis';
import { MS_PER_SECOND, type TimeRange } from '../time/duration';
import { getOverlapMs } from '../time/timeRange';
import { slicePoints } from '../track/pointSearch';

export interface RangeSummary {
  /** `null` when the range holds several gaits. */
  gait: SegmentGait | null;
  durationSec: number;
  /** The mean of the smoothed speeds. `null` without any. */
  speedMps: number | null;
}

export function summarizeRange({ segments, points }: RideAnalysis, range: TimeRange): RangeSummary {
  const gaits = new Set<SegmentGait>();
  let durationMs = 0;
  for (const segment of segments) {
    const overlapMs = getOverlapMs(segment, range);
    if (overlapMs === 0) continue;
    gaits.add(segment.gait);
    durationMs += overlapMs;
  }

  let speedSumMps = 0;
  let speedCount = 0;
  for (const { timestampMs, speedMps } of slicePoints(points, range)) {
    // The points on the bounds belong to the neighbors, which matters for a range without GPS.
    if (speedMps === null || timestampMs === range.startTimestampMs || timestampMs === range.endTimestampMs)
      continue;
    speedSumMps += speedMps;
    speedCount++;
  }

  const [firstGait = null] = gaits;
  return {
    gait: gaits.size === 1 ? firstGait : null,
    durationSec: durationMs / MS_PER_SECOND,
    speedMps: speedCount > 0 ? speedSumMps / speedCount : null,
  };
}
