import { describeLesson } from '@/domain/lesson/describeLesson';
import {
  getLessonStartRoute,
  getReminderTimestampMs,
  isLessonUpcoming,
  type Lesson,
} from '@/domain/lesson/lesson';
import type { Stable } from '@/domain/stable/stable';
import type { LessonReminder } from '@/ports/Notifier';

import { applyTimeout } from '../concurrency/applyTimeout';
import type { ServiceContext } from '../ServiceContext';
import type { ReminderProblem } from './scheduleProblems';

/** iOS keeps 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 60;
const REMINDER_ID_PREFIX = 'lesson-';
const NOTIFIER_TIMEOUT_MS = 10_000;

function getReminderId(lesson: Lesson): string {
  return REMINDER_ID_PREFIX + lesson.id;
}

function planReminders(
  { clock, localeSource }: ServiceContext,
  lessons: readonly Lesson[],
  stable: Stable,
): LessonReminder[] {
  const { languageTag, uses24HourClock } = localeSource.getPreferences();
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const reminders: LessonReminder[] = [];
  for (const lesson of lessons) {
    const timestampMs = getReminderTimestampMs(lesson);
    if (timestampMs === null || timestampMs <= clock.getTimeMs()) continue;
    reminders.push({
      id: getReminderId(lesson),
      // A clock time stays true when the reminder is delivered or read late.
      title: `Lesson at ${timeFormat.format(lesson.startTimestampMs)}`,
      body: describeLesson(lesson, stable),
      route: getLessonStartRoute(lesson.id),
      lessonId: lesson.id,
      timestampMs,
    });
  }
  return reminders
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .slice(0, MAX_REMINDER_COUNT);
}

function findOrphanedIds(ids: readonly string[], expectedIds: readonly string[]): string[] {
  return ids.filter((id) => id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.includes(id));
}

/** Makes the phone's lesson reminders match `lessons`. Other notifications are left alone. */
export async function reconcileReminders(
  context: ServiceContext,
  lessons: readonly Lesson[],
  stable: Stable,
): Promise<ReminderProblem | null> {
  const { clock, notifier } = context;
  function awaitWithTimeout<Result>(call: Promise<Result>): Promise<Result> {
    return applyTimeout(call, NOTIFIER_TIMEOUT_MS, clock);
  }

  const upcomingLessons = lessons.filter((lesson) => isLessonUpcoming(lesson, clock.getTimeMs()));
  const deliveredIds = await awaitWithTimeout(notifier.getDeliveredIds());
  for (const id of findOrphanedIds(deliveredIds, upcomingLessons.map(getReminderId))) {
    await awaitWithTimeout(notifier.dismissNotification(id));
  }

  const reminders = planReminders(context, upcomingLessons, stable);
  const scheduledIds = await awaitWithTimeout(notifier.getScheduledIds());
  for (const id of findOrphanedIds(
    scheduledIds,
    reminders.map((reminder) => reminder.id),
  )) {
    await awaitWithTimeout(notifier.cancelReminder(id));
  }

  if (reminders.length === 0) return null;
  if ((await awaitWithTimeout(notifier.getPermission())) !== 'granted') return 'permissionMissing';
  // All are scheduled again: Android still lists a reminder whose alarm a force stop has cancelled.
  for (const reminder of reminders) await awaitWithTimeout(notifier.scheduleReminder(reminder));
  return null;
}
