import { MS_PER_HOUR, MS_PER_SECOND } from '../../time/duration';
import type { RecordingStatus } from './recordingStatus';

/** Finish offers Discard instead of Save below this ride time. */
const MIN_RIDE_DURATION_SEC = 60;

/** A ride without fixes that has had no activity for longer than this was probably left open. */
const MAX_TIME_ONLY_IDLE_MS = 2 * MS_PER_HOUR;

export type EndTimeProblem = 'tooEarly' | 'inFuture';

/** An `endTimestampMs` after the last activity adds ride time. An earlier one never makes a ride short. */
export function isShortRide(
  { rideDurationSec, lastActivityTimestampMs }: RecordingStatus,
  endTimestampMs = lastActivityTimestampMs,
): boolean {
  const addedSec = Math.max(0, endTimestampMs - lastActivityTimestampMs) / MS_PER_SECOND;
  return rideDurationSec + addedSec < MIN_RIDE_DURATION_SEC;
}

/** A ride without fixes stores nothing as time passes, and the system can end its suspended process at any time. */
export function isProbablyStillRiding(status: RecordingStatus): boolean {
  const isTimeOnly = status.gpsQuality === 'searching';
  return isTimeOnly && status.timestampMs - status.lastActivityTimestampMs <= MAX_TIME_ONLY_IDLE_MS;
}

/** Validates the end of an interrupted ride. The default end, its last activity, is always valid. */
export function findEndTimeProblem(status: RecordingStatus, endTimestampMs: number): EndTimeProblem | null {
  if (endTimestampMs === status.lastActivityTimestampMs) return null;
  if (endTimestampMs < status.startTimestampMs + MIN_RIDE_DURATION_SEC * MS_PER_SECOND) return 'tooEarly';
  return endTimestampMs > status.timestampMs ? 'inFuture' : null;
}
