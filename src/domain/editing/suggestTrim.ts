import type { AnalyzedPoint, RideAnalysis } from '../ride/rideAnalysis';
import { getRideDurationMs, type RideInputs } from '../ride/rideInputs';
import { MS_PER_MINUTE, MS_PER_SECOND, type TimeRange } from '../time/duration';
import { getDistanceM } from '../track/geodesy';
import { findPointIndex, slicePoints } from '../track/pointSearch';
import type { TrackPoint } from '../track/trackPoint';

export const MIN_TRIMMED_DURATION_MS = MS_PER_MINUTE;

const MIN_FINAL_HALT_MS = 5 * MS_PER_MINUTE;
/** Movement this short, such as fetching the phone, does not end a halt. */
const MAX_HALT_BREAK_MS = MS_PER_MINUTE;
/** 45 km/h in a straight line for a whole window, which is above cross-country pace. */
const MIN_VEHICLE_SPEED_MPS = 12.5;
const VEHICLE_WINDOW_MS = MS_PER_MINUTE;
/** A drive can be slower for this long: in traffic, leaving the yard or parking. */
const MAX_SLOW_DRIVE_MS = 5 * MS_PER_MINUTE;
const MIN_HALT_BEFORE_DRIVE_MS = 2 * MS_PER_MINUTE;

export interface TrimSuggestion {
  reason: 'halt' | 'vehicle';
  endTimestampMs: number;
  /** The ride time that the trim would remove. */
  removedDurationSec: number;
}

interface HaltLimits {
  minHaltMs: number;
  /** The longest time between the halt and the end of the search. */
  maxTailMs: number;
}

/** Searches backwards from `endTimestampMs` for the start of the halt that the ride was last in. */
function findHaltStartMs(
  points: readonly AnalyzedPoint[],
  inputs: RideInputs,
  endTimestampMs: number,
  { minHaltMs, maxTailMs }: HaltLimits,
): number | null {
  let haltStartMs = endTimestampMs;
  let haltDurationMs = 0;
  for (let index = findPointIndex(points, endTimestampMs) - 1; index > 0; index--) {
    const from = points[index - 1];
    const to = points[index];
    if (!from || !to) break;
    const stepMs = to.timestampMs - from.timestampMs;
    if (to.detectedGait !== 'halt' || stepMs > inputs.maxGapMs) continue;

    const breakRange = { startTimestampMs: to.timestampMs, endTimestampMs: haltStartMs };
    const maxBreakMs = haltDurationMs === 0 ? maxTailMs : MAX_HALT_BREAK_MS;
    if (getRideDurationMs(breakRange, inputs.pauses) > maxBreakMs) break;
    haltStartMs = from.timestampMs;
    haltDurationMs += stepMs;
  }
  return haltDurationMs >= minHaltMs ? haltStartMs : null;
}

/** Reads the stored points, because the analysis drops those at road speed. */
function findLastDrive(points: readonly TrackPoint[], pauses: readonly TimeRange[]): TimeRange | null {
  let drive: TimeRange | null = null;
  let from = points[0];
  for (const to of points) {
    if (!from || to.timestampMs - from.timestampMs < VEHICLE_WINDOW_MS) continue;
    const range = { startTimestampMs: from.timestampMs, endTimestampMs: to.timestampMs };
    const windowMs = to.timestampMs - from.timestampMs;
    const isFast = getDistanceM(from, to) / (windowMs / MS_PER_SECOND) >= MIN_VEHICLE_SPEED_MPS;
    from = to;
    if (!isFast || getRideDurationMs(range, pauses) < windowMs) continue;
    if (drive && range.startTimestampMs - drive.endTimestampMs <= MAX_SLOW_DRIVE_MS) {
      drive.endTimestampMs = range.endTimestampMs;
    } else {
      drive = range;
    }
  }
  return drive;
}

/** Suggests an earlier end for a ride that ends in a long halt or in a vehicle. */
export function suggestTrim(inputs: RideInputs, { points }: RideAnalysis): TrimSuggestion | null {
  const { trimRange, pauses } = inputs;
  const finalHaltStartMs = findHaltStartMs(points, inputs, trimRange.endTimestampMs, {
    minHaltMs: MIN_FINAL_HALT_MS,
    maxTailMs: MAX_HALT_BREAK_MS,
  });
  const drive = findLastDrive(slicePoints(inputs.points, trimRange), pauses);
  const movementEndMs = finalHaltStartMs ?? trimRange.endTimestampMs;
  const endsInVehicle = drive !== null && movementEndMs - drive.endTimestampMs <= MAX_SLOW_DRIVE_MS;

  const endTimestampMs = endsInVehicle
    ? (findHaltStartMs(points, inputs, drive.startTimestampMs, {
        minHaltMs: MIN_HALT_BEFORE_DRIVE_MS,
        maxTailMs: MAX_SLOW_DRIVE_MS,
      }) ?? drive.startTimestampMs)
    : finalHaltStartMs;
  if (endTimestampMs === null) return null;

  const keptDurationMs = getRideDurationMs({ ...trimRange, endTimestampMs }, pauses);
  if (keptDurationMs < MIN_TRIMMED_DURATION_MS) return null;
  return {
    reason: endsInVehicle ? 'vehicle' : 'halt',
    endTimestampMs,
    removedDurationSec: (getRideDurationMs(trimRange, pauses) - keptDurationMs) / MS_PER_SECOND,
  };
}
