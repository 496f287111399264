import { subtractPauses, type RideInputs } from '../ride/rideInputs';
import { MS_PER_DAY, type TimeRange } from '../time/duration';

/** A longer gap inside a segment is a wrong date or a device left on, not riding without GPS. */
const MAX_STEP_MS = MS_PER_DAY;

/** `timestampsMs` may be in any order. */
function splitIntoRanges(timestampsMs: readonly number[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  let range: TimeRange | undefined;
  for (const timestampMs of Float64Array.from(timestampsMs).sort()) {
    if (range && timestampMs - range.endTimestampMs <= MAX_STEP_MS) {
      range.endTimestampMs = timestampMs;
    } else {
      range = { startTimestampMs: timestampMs, endTimestampMs: timestampMs };
      ranges.push(range);
    }
  }
  return ranges.filter(({ startTimestampMs, endTimestampMs }) => endTimestampMs > startTimestampMs);
}

/** The time that a track's segments span, and the pauses between them. `null` when they span no time. */
export function findRideRanges(
  timestampsMsBySegment: readonly number[][],
): Pick<RideInputs, 'recordingRange' | 'pauses'> | null {
  let ranges = timestampsMsBySegment.flatMap(splitIntoRanges);
  // Some apps write each point as a segment of its own.
  if (ranges.length === 0) ranges = splitIntoRanges(timestampsMsBySegment.flat());
  const [firstRange] = ranges.sort((first, second) => first.startTimestampMs - second.startTimestampMs);
  if (!firstRange) return null;

  const recordingRange = { ...firstRange };
  for (const { endTimestampMs } of ranges) {
    recordingRange.endTimestampMs = Math.max(recordingRange.endTimestampMs, endTimestampMs);
  }
  // What is left of the recording without the segments is the pauses.
  return { recordingRange, pauses: subtractPauses(recordingRange, ranges) };
}
