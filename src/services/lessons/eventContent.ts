import { describeLesson } from '@/domain/lesson/describeLesson';
import { getLessonEndTimestampMs, getLessonStartRoute, type Lesson } from '@/domain/lesson/lesson';
import type { Stable } from '@/domain/stable/stable';
import type { CalendarEventContent } from '@/ports/Calendar';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A deep link in the event's notes. It also marks the event as that lesson's. */
export function getEventMarker(lessonId: string): string {
  return `app:/${getLessonStartRoute(lessonId)}`;
}

/** Omits the lesson's notes, since a calendar can be synced and shared. */
export function buildEventContent(lesson: Lesson, stable: Stable): CalendarEventContent {
  return {
    title: describeLesson(lesson, stable),
    notes: `Start your ride in Horse Riding Log:\n${getEventMarker(lesson.id)}`,
    startTimestampMs: lesson.startTimestampMs,
    endTimestampMs: getLessonEndTimestampMs(lesson),
    alarmMin: lesson.reminderMin === 0 ? null : lesson.reminderMin,
  };
}

/** 32-bit FNV-1a. Storing the content itself would keep the name of a deleted horse in the database. */
export function hashEventContent(content: CalendarEventContent): string {
  const text = JSON.stringify(content);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return String(hash);
}
