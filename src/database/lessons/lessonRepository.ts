import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Lesson, LessonWithRide } from '@/domain/lesson/lesson';
import { MS_PER_MINUTE } from '@/domain/time/duration';

import type { Database } from '../createDatabase';
import type { LessonsTable } from '../schema';

function readLesson(row: LessonsTable): Lesson {
  return { ...row, isCalendarEnabled: row.isCalendarEnabled === 1 };
}

export async function selectLesson(database: Database, id: string): Promise<Lesson | null> {
  const row = await database.selectFrom('lessons').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? readLesson(row) : null;
}

/** `isLessonUpcoming` in SQL. */
function buildUpcomingCondition(timeMs: number): RawBuilder<SqlBool> {
  return sql`lessons.startTimestampMs + durationMin * ${MS_PER_MINUTE} > ${timeMs}`;
}

/**
 * The lessons whose reminder or calendar event can need a change, earliest first: those upcoming at `timeMs`,
 * those in `savedIds`, and past ones whose event is disabled or at another time.
 */
export async function selectLessonsToReconcile(
  database: Database,
  timeMs: number,
  savedIds: readonly string[],
): Promise<Lesson[]> {
  const rows = await database
    .selectFrom('lessons')
    .leftJoin('calendarEvents', 'calendarEvents.lessonId', 'lessons.id')
    .selectAll('lessons')
    .where(({ eb, ref }) =>
      eb.or([
        buildUpcomingCondition(timeMs),
        eb('id', 'in', savedIds),
        eb('calendarEvents.startTimestampMs', '!=', ref('lessons.startTimestampMs')),
        eb('isCalendarEnabled', '=', 0).and('calendarEvents.lessonId', 'is not', null),
      ]),
    )
    .orderBy('lessons.startTimestampMs')
    .orderBy('id')
    .execute();
  return rows.map(readLesson);
}

/** Earliest first, each with its latest finished ride. `upcomingAtMs` omits the lessons that have ended by then. */
export async function selectLessonsWithRides(
  database: Database,
  upcomingAtMs?: number,
): Promise<LessonWithRide[]> {
  let query = database
    .selectFrom('lessons')
    .leftJoin('rides', (join) => join.onRef('lessonId', '=', 'lessons.id').on('state', '=', 'finished'))
    .selectAll('lessons')
    .select(['rides.id as rideId', 'rideDurationSec'])
    .orderBy('lessons.startTimestampMs')
    .orderBy('lessons.id')
    .orderBy('rides.startTimestampMs');
  if (upcomingAtMs !== undefined) query = query.where(buildUpcomingCondition(upcomingAtMs));

  // A lesson has a row for each of its rides, and the last one replaces the others.
  const lessonsById = new Map<string, LessonWithRide>();
  for (const { rideId, rideDurationSec, ...row } of await query.execute()) {
    const ride = rideId === null || rideDurationSec === null ? null : { id: rideId, rideDurationSec };
    lessonsById.set(row.id, { ...readLesson(row), ride });
  }
  return [...lessonsById.values()];
}

/** `lesson` and the later occurrences of its series, earliest first. */
export async function selectFollowingLessons(database: Database, lesson: Lesson): Promise<Lesson[]> {
  if (lesson.seriesId === null) return [lesson];
  const rows = await database
    .selectFrom('lessons')
    .selectAll()
    .where('seriesId', '=', lesson.seriesId)
    .where('startTimestampMs', '>=', lesson.startTimestampMs)
    .orderBy('startTimestampMs')
    .execute();
  return rows.map(readLesson);
}

export async function upsertLesson(database: Database, lesson: Lesson): Promise<void> {
  const row: LessonsTable = { ...lesson, isCalendarEnabled: lesson.isCalendarEnabled ? 1 : 0 };
  await database
    .insertInto('lessons')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** The lessons' rides remain, with `lessonId` cleared. */
export async function deleteLessons(database: Database, ids: readonly string[]): Promise<void> {
  await database.deleteFrom('lessons').where('id', 'in', ids).execute();
}

/** The ids among `lessonIds` that have a finished or an open ride. */
export async function selectRiddenLessonIds(
  database: Database,
  lessonIds: readonly string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('lessons')
    .innerJoin('rides', 'rides.lessonId', 'lessons.id')
    .select('lessons.id')
    .where('lessons.id', 'in', lessonIds)
    .execute();
  return new Set(rows.map((row) => row.id));
}
