import type { RecordingStatus } from '../ride/recordingStatus';
import { MS_PER_HOUR, MS_PER_MINUTE, type TimeRange } from '../time/duration';
import type { WatchRide } from './watchMessage';

/** A `start` that is older than this starts no ride or workout. */
export const START_EXPIRY_MS = MS_PER_MINUTE;
/** The earliest reminder plus the longest lesson. */
export const PENDING_LESSON_EXPIRY_MS = 6 * MS_PER_HOUR;

const MAX_WORKOUT_MISMATCH_MS = 2 * MS_PER_MINUTE;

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
export function isWorkoutMatchingRide(workout: TimeRange, ride: TimeRange): boolean {
  return (
    Math.abs(workout.startTimestampMs - ride.startTimestampMs) <= MAX_WORKOUT_MISMATCH_MS &&
    Math.abs(workout.endTimestampMs - ride.endTimestampMs) <= MAX_WORKOUT_MISMATCH_MS
  );
}
