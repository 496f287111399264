import { DEFAULT_GAIT_THRESHOLDS, type Gait, type GaitThresholds } from '../gait/gait';
import type { TimeRange } from '../time/duration';
import type { TrackPoint } from '../track/trackPoint';

/** The `maxGapMs` of a ride recorded by this app. */
export const RECORDED_MAX_GAP_MS = 10_000;

export type GaitButton = Gait | 'auto';

export interface GaitButtonPress {
  timestampMs: number;
  button: GaitButton;
}

export interface GaitSpan extends TimeRange {
  gait: Gait;
}

/** Everything that a ride's segments, totals and route derive from. Each list is ascending, without overlaps. */
export interface RideInputs {
  recordingRange: TimeRange;
  /** The part of `recordingRange` that counts. */
  trimRange: TimeRange;
  /** As `createTrackPoints` returns them. */
  points: readonly TrackPoint[];
  /** A pause that is still open ends at `Infinity`. */
  pauses: readonly TimeRange[];
  buttonPresses: readonly GaitButtonPress[];
  /** These override gait buttons, which override detection. */
  relabels: readonly GaitSpan[];
  thresholds: GaitThresholds;
  /** A longer interval between points is an `unknown` segment. */
  maxGapMs: number;
}

/** The inputs of a ride of which only the time is known. */
export function createTimeOnlyInputs(range: TimeRange): RideInputs {
  return {
    recordingRange: range,
    trimRange: range,
    points: [],
    pauses: [],
    buttonPresses: [],
    relabels: [],
    thresholds: DEFAULT_GAIT_THRESHOLDS,
    maxGapMs: RECORDED_MAX_GAP_MS,
  };
}

/** Returns the parts of `range` outside `pauses`. */
export function subtractPauses(range: TimeRange, pauses: readonly TimeRange[]): TimeRange[] {
  const activeRanges: TimeRange[] = [];
  let startTimestampMs = range.startTimestampMs;
  for (const pause of pauses) {
    const endTimestampMs = Math.min(pause.startTimestampMs, range.endTimestampMs);
    if (endTimestampMs > startTimestampMs) activeRanges.push({ startTimestampMs, endTimestampMs });
    startTimestampMs = Math.max(startTimestampMs, pause.endTimestampMs);
  }
  if (range.endTimestampMs > startTimestampMs) {
    activeRanges.push({ startTimestampMs, endTimestampMs: range.endTimestampMs });
  }
  return activeRanges;
}

/** The length of `range` less `pauses`. */
export function getRideDurationMs(range: TimeRange, pauses: readonly TimeRange[]): number {
  let durationMs = 0;
  for (const active of subtractPauses(range, pauses))
    durationMs += active.endTimestampMs - active.startTimestampMs;
  return durationMs;
}

/** A gait button holds until the next press. The last span can end at `Infinity`. */
export function getManualSpans(buttonPresses: readonly GaitButtonPress[]): GaitSpan[] {
  return buttonPresses.flatMap(({ timestampMs, button }, index) => {
    if (button === 'auto') return [];
    const endTimestampMs = buttonPresses[index + 1]?.timestampMs ?? Infinity;
    return [{ startTimestampMs: timestampMs, endTimestampMs, gait: button }];
  });
}

/** The gait that a button held at `timestampMs`, or `null` in Auto. */
export function findManualGait(buttonPresses: readonly GaitButtonPress[], timestampMs: number): Gait | null {
  const button = buttonPresses.findLast((press) => press.timestampMs <= timestampMs)?.button ?? 'auto';
  return button === 'auto' ? null : button;
}
