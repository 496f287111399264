import type { RecordingStatus } from '../ride/live/recordingStatus';
import type { RideInputs } from '../ride/rideInputs';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND, type TimeRange } from '../time/duration';
import type { WatchRide } from './watchMessage';

/** A `start` that is older than this starts no ride or workout. */
export const START_EXPIRY_MS = MS_PER_MINUTE;
/** The earliest reminder plus the longest lesson. */
export const PENDING_LESSON_EXPIRY_MS = 6 * MS_PER_HOUR;

const MAX_WORKOUT_MISMATCH_MS = 2 * MS_PER_MINUTE;
/** A late `stop` trims the ride to its `sentAtMs`, and the workout ends a moment after that. */
const MAX_TRIMMED_MISMATCH_MS = 2 * MS_PER_SECOND;

/** A lesson whose reminder started a workout on the watch, and that has no ride yet. */
export interface PendingLesson {
  lessonId: string;
  expiryTimestampMs: number;
  /** The phone has opened the Start screen for it. */
  isShown: boolean;
}

export function getPendingLessonId(pendingLesson: PendingLesson | null, timestampMs: number): string | null {
  return pendingLesson && timestampMs < pendingLesson.expiryTimestampMs ? pendingLesson.lessonId : null;
}

export function createWatchRide(status: RecordingStatus): WatchRide {
  const { rideId, rideDurationSec, phase, gait, isIndoor, locationProblem } = status;
  return {
    rideId,
    rideDurationSec,
    isPaused: phase !== 'recording',
    gait,
    isIndoor,
    needsPhone: phase === 'interrupted' || locationProblem === 'needsForeground',
  };
}

/** Whether the workout's heart rate figures describe the ride, and not a longer or shorter time. */
export function isWorkoutMatchingRide(
  workout: TimeRange,
  { recordingRange, trimRange }: Pick<RideInputs, 'recordingRange' | 'trimRange'>,
): boolean {
  return (['startTimestampMs', 'endTimestampMs'] as const).every((bound) => {
    const isTrimmed = trimRange[bound] !== recordingRange[bound];
    const maxMismatchMs = isTrimmed ? MAX_TRIMMED_MISMATCH_MS : MAX_WORKOUT_MISMATCH_MS;
    return Math.abs(workout[bound] - trimRange[bound]) <= maxMismatchMs;
  });
}
