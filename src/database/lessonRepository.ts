import type { Lesson, LessonRide, LessonWithRide } from '@/domain/lesson/lesson';

import type { Database } from './createDatabase';
import type { LessonsTable } from './schema';

function toLesson(row: LessonsTable): Lesson {
  return { ...row, isCalendarEnabled: row.isCalendarEnabled === 1 };
}

export async function selectLesson(database: Database, id: string): Promise<Lesson | null> {
  const row = await database.selectFrom('lessons').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? toLesson(row) : null;
}

/** Earliest first. */
export async function selectLessons(database: Database): Promise<Lesson[]> {
  const rows = await database
    .selectFrom('lessons')
    .selectAll()
    .orderBy('startTimestampMs')
    .orderBy('id')
    .execute();
  return rows.map(toLesson);
}

/** Earliest first. */
export async function selectLessonsWithRides(database: Database): Promise<LessonWithRide[]> {
  const rideRows = await database
    .selectFrom('rides')
    .select(['id', 'lessonId', 'rideDurationSec'])
    .where('lessonId', 'is not', null)
    .where('state', '=', 'finished')
    .orderBy('startTimestampMs')
    .execute();
  const ridesByLessonId = new Map<string | null, LessonRide>(
    rideRows.map(({ lessonId, ...ride }) => [lessonId, ride]),
  );
  const lessons = await selectLessons(database);
  return lessons.map((lesson) => ({ ...lesson, ride: ridesByLessonId.get(lesson.id) ?? null }));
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
  return rows.map(toLesson);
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
