import { measureTrack } from '../ride/analyzeRide';
import type { RideInputs } from '../ride/rideInputs';
import { MS_PER_SECOND, type TimeRange } from '../time/duration';
import { getDistanceM } from '../track/geodesy';
import { findCoordinate, findPointIndex, slicePoints } from '../track/pointSearch';
import type { LocationFix } from '../track/track';
import type { MeasuredPoint } from '../track/TrackMeasurer';
import { createTrackPoints } from '../track/trackPoint';

/** With the gap limit, covers the speed baseline, the distance window, the median and the debounce. */
const DETECTION_MARGIN_MS = 20_000;

/** A gap's distance is shared out by time. A fix on its line keeps that share without revealing the far end. */
function interpolateGapFix(points: readonly MeasuredPoint[], timestampMs: number): LocationFix[] {
  const next = points[findPointIndex(points, timestampMs)];
  const coordinate = findCoordinate(points, timestampMs);
  if (!next?.isConnected || !next.isRunStart || !coordinate) return [];
  // Without a speed that accounts for the rest of the gap, `JumpFilter` would take a first step for a jump.
  const speedMps = (getDistanceM(coordinate, next) * MS_PER_SECOND) / (next.timestampMs - timestampMs);
  return [{ ...coordinate, timestampMs, accuracyM: null, speedMps }];
}

function clipRanges<Range extends TimeRange>(ranges: readonly Range[], bounds: TimeRange): Range[] {
  return ranges
    .map((range) => ({
      ...range,
      startTimestampMs: Math.max(range.startTimestampMs, bounds.startTimestampMs),
      endTimestampMs: Math.min(range.endTimestampMs, bounds.endTimestampMs),
    }))
    .filter((range) => range.startTimestampMs <= range.endTimestampMs);
}

/**
 * Removes what the rider trimmed off, such as the drive home, except for the margin that the analysis needs to
 * give the same result inside the trim range.
 */
export function cropToTrim(inputs: RideInputs): RideInputs {
  const { recordingRange, trimRange } = inputs;
  const marginMs = inputs.maxGapMs + DETECTION_MARGIN_MS;
  const range = {
    startTimestampMs: Math.max(recordingRange.startTimestampMs, trimRange.startTimestampMs - marginMs),
    endTimestampMs: Math.min(recordingRange.endTimestampMs, trimRange.endTimestampMs + marginMs),
  };
  const measuredPoints = measureTrack(inputs);
  return {
    ...inputs,
    recordingRange: range,
    points: createTrackPoints(
      slicePoints(inputs.points, range).concat(
        interpolateGapFix(measuredPoints, range.startTimestampMs),
        interpolateGapFix(measuredPoints, range.endTimestampMs),
      ),
    ),
    pauses: clipRanges(inputs.pauses, range),
    relabels: clipRanges(inputs.relabels, range),
  };
}
