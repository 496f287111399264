import type { GaitButtonPress, RideInputs } from '../ride/rideInputs';
import type { TimeRange } from '../time/duration';
import { slicePoints } from '../track/pointSearch';

function clipRanges<Range extends TimeRange>(ranges: readonly Range[], bounds: TimeRange): Range[] {
  return ranges
    .filter(
      (range) =>
        range.endTimestampMs > bounds.startTimestampMs && range.startTimestampMs < bounds.endTimestampMs,
    )
    .map((range) => ({
      ...range,
      startTimestampMs: Math.max(range.startTimestampMs, bounds.startTimestampMs),
      endTimestampMs: Math.min(range.endTimestampMs, bounds.endTimestampMs),
    }));
}

/** The press that is in effect at the start of `bounds` moves there. */
function clipPresses(presses: readonly GaitButtonPress[], bounds: TimeRange): GaitButtonPress[] {
  const { startTimestampMs, endTimestampMs } = bounds;
  const initialPress = presses.findLast(({ timestampMs }) => timestampMs <= startTimestampMs);
  const laterPresses = presses.filter(
    ({ timestampMs }) => timestampMs > startTimestampMs && timestampMs <= endTimestampMs,
  );
  return initialPress ? [{ ...initialPress, timestampMs: startTimestampMs }, ...laterPresses] : laterPresses;
}

/** Removes everything outside `trimRange`, since a rider may have trimmed it off to hide where it was. */
export function cropToTrim(inputs: RideInputs): RideInputs {
  const { trimRange } = inputs;
  return {
    ...inputs,
    recordingRange: trimRange,
    points: slicePoints(inputs.points, trimRange),
    pauses: clipRanges(inputs.pauses, trimRange),
    buttonPresses: clipPresses(inputs.buttonPresses, trimRange),
    relabels: clipRanges(inputs.relabels, trimRange),
  };
}
