import { MS_PER_SECOND } from '../time/duration';
import type { RecordingStatus } from './recordingStatus';

/** Finish offers Discard instead of Save below this ride time. */
const MIN_RIDE_DURATION_SEC = 60;

export type EndTimeProblem = 'tooEarly' | 'inFuture';

/** An `endTimestampMs` after the last activity adds ride time. An earlier one never makes a ride short. */
export function isShortRide(
  { rideDurationSec, lastActivityTimestampMs }: RecordingStatus,
  endTimestampMs = lastActivityTimestampMs,
): boolean {
  const addedSec = Math.max(0, endTimestampMs - lastActivityTimestampMs) / MS_PER_SECOND;
  return rideDurationSec + addedSec < MIN_RIDE_DURATION_SEC;
}

/** Validates the end of an interrupted ride. The default end, its last activity, is always valid. */
export function findEndTimeProblem(status: RecordingStatus, endTimestampMs: number): EndTimeProblem | null {
  if (endTimestampMs === status.lastActivityTimestampMs) return null;
  if (endTimestampMs < status.startTimestampMs + MIN_RIDE_DURATION_SEC * MS_PER_SECOND) return 'tooEarly';
  return endTimestampMs > status.timestampMs ? 'inFuture' : null;
}
