import type { GaitThresholds } from '../gait/gait';
import { areThresholdsEqual, gaitThresholdsSchema } from '../gait/thresholdRules';
import type { GaitSpan, RideInputs } from '../ride/rideInputs';
import type { TimeRange } from '../time/duration';
import { areRangesEqual } from '../time/timeRange';

/** The inputs that the rider can change after a ride. Points, pauses and gait button presses never change. */
export type RideEdits = Pick<RideInputs, 'relabels' | 'thresholds' | 'trimRange'>;

export function getRideEdits({ relabels, thresholds, trimRange }: RideInputs): RideEdits {
  return { relabels, thresholds, trimRange };
}

/** No relabels and no trim, with the thresholds that the ride was recorded with. */
export function getDetectedEdits(recordingRange: TimeRange, originalThresholds: GaitThresholds): RideEdits {
  return { relabels: [], thresholds: originalThresholds, trimRange: recordingRange };
}

export function areEditsEqual(first: RideEdits, second: RideEdits): boolean {
  return (
    areRangesEqual(first.trimRange, second.trimRange) &&
    areThresholdsEqual(first.thresholds, second.thresholds) &&
    first.relabels.length === second.relabels.length &&
    first.relabels.every((span, index) => {
      const otherSpan = second.relabels[index];
      return otherSpan?.gait === span.gait && areRangesEqual(span, otherSpan);
    })
  );
}

/** Lays `relabel` over `relabels`. The result is ascending and disjoint, with equal neighbors merged. */
export function addRelabel(relabels: readonly GaitSpan[], relabel: GaitSpan): GaitSpan[] {
  const earlierSpans = relabels.map((span) => ({
    ...span,
    endTimestampMs: Math.min(span.endTimestampMs, relabel.startTimestampMs),
  }));
  const laterSpans = relabels.map((span) => ({
    ...span,
    startTimestampMs: Math.max(span.startTimestampMs, relabel.endTimestampMs),
  }));

  const mergedSpans: GaitSpan[] = [];
  for (const { startTimestampMs, endTimestampMs, gait } of [...earlierSpans, relabel, ...laterSpans]) {
    if (endTimestampMs <= startTimestampMs) continue;
    const lastSpan = mergedSpans[mergedSpans.length - 1];
    if (lastSpan?.gait === gait && lastSpan.endTimestampMs === startTimestampMs) {
      lastSpan.endTimestampMs = endTimestampMs;
    } else {
      mergedSpans.push({ startTimestampMs, endTimestampMs, gait });
    }
  }
  return mergedSpans;
}

/** Throws unless the thresholds are valid, and the trim range and the relabels are in order inside `recordingRange`. */
export function validateEdits(
  { relabels, thresholds, trimRange }: RideEdits,
  recordingRange: TimeRange,
): void {
  gaitThresholdsSchema.parse(thresholds);
  validateRanges('trimRange', [trimRange], recordingRange);
  validateRanges('relabels', relabels, recordingRange);
}

function validateRanges(name: string, ranges: readonly TimeRange[], recordingRange: TimeRange): void {
  let minTimestampMs = recordingRange.startTimestampMs;
  for (const timestampMs of ranges.flatMap((range) => [range.startTimestampMs, range.endTimestampMs])) {
    if (
      !Number.isInteger(timestampMs) ||
      timestampMs < minTimestampMs ||
      timestampMs > recordingRange.endTimestampMs
    ) {
      throw new RangeError(
        `${name} needs an integer in ${minTimestampMs}..${recordingRange.endTimestampMs}, received ${timestampMs}`,
      );
    }
    minTimestampMs = timestampMs;
  }
}
