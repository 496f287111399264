import type { StableSelection } from '../stable/stable';
import { MS_PER_MINUTE } from '../time/duration';

export const MIN_LESSON_DURATION_MIN = 15;
export const MAX_LESSON_DURATION_MIN = 240;

/** Minutes before the start. 0 means no reminder and no calendar alarm. */
export const REMINDER_OFFSETS_MIN = [0, 15, 30, 60, 120] as const;

/** What the rider chooses for one lesson. */
export interface LessonFields extends StableSelection {
  startTimestampMs: number;
  durationMin: number;
  reminderMin: number;
  isCalendarEnabled: boolean;
  notes: string | null;
}

export interface Lesson extends LessonFields {
  id: string;
  /** Shared by the occurrences of a repeating lesson. */
  seriesId: string | null;
  repeatIntervalWeeks: number | null;
}

export interface LessonRide {
  id: string;
  rideDurationSec: number;
}

export interface LessonWithRide extends Lesson {
  /** The latest finished ride of this lesson. */
  ride: LessonRide | null;
}

/** The occurrences of a repeating lesson that an edit or a deletion applies to. */
export type SeriesScope = 'single' | 'following';

export function getLessonEndTimestampMs(lesson: LessonFields): number {
  return lesson.startTimestampMs + lesson.durationMin * MS_PER_MINUTE;
}

/** A lesson is upcoming until it ends. */
export function isLessonUpcoming(lesson: LessonFields, timeMs: number): boolean {
  return getLessonEndTimestampMs(lesson) > timeMs;
}

/** Returns `null` for a lesson without a reminder. */
export function getReminderTimestampMs(
  lesson: Pick<LessonFields, 'startTimestampMs' | 'reminderMin'>,
): number | null {
  return lesson.reminderMin === 0 ? null : lesson.startTimestampMs - lesson.reminderMin * MS_PER_MINUTE;
}

export function hasPendingReminder(
  lesson: Pick<LessonFields, 'startTimestampMs' | 'reminderMin'>,
  timeMs: number,
): boolean {
  const reminderTimestampMs = getReminderTimestampMs(lesson);
  return reminderTimestampMs !== null && reminderTimestampMs > timeMs;
}

/** The path of the Start screen, filled in from the lesson. */
export function getLessonStartRoute(lessonId: string): string {
  return `/start?lessonId=${encodeURIComponent(lessonId)}`;
}

/** The earliest upcoming lesson that has no ride yet. `lessons` must be in start order. */
export function findNextLesson(lessons: readonly LessonWithRide[], timeMs: number): LessonWithRide | null {
  return lessons.find((lesson) => isLessonUpcoming(lesson, timeMs) && lesson.ride === null) ?? null;
}
