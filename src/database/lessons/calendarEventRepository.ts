import type { Database } from '../createDatabase';
import type { Schema } from '../schema';

/** What the app last wrote to the phone's calendar for one lesson. */
export type CalendarEventLink = Schema['calendarEvents'];

export function selectCalendarEventLinks(database: Database): Promise<CalendarEventLink[]> {
  return database.selectFrom('calendarEvents').selectAll().execute();
}

/** The links of `lessonIds`, and those whose lesson has been deleted. */
export function selectLinksToReconcile(
  database: Database,
  lessonIds: readonly string[],
): Promise<CalendarEventLink[]> {
  return database
    .selectFrom('calendarEvents')
    .selectAll()
    .where(({ eb, selectFrom }) =>
      eb('lessonId', 'in', lessonIds).or('lessonId', 'not in', selectFrom('lessons').select('id')),
    )
    .execute();
}

export async function upsertCalendarEventLink(database: Database, link: CalendarEventLink): Promise<void> {
  await database
    .insertInto('calendarEvents')
    .values(link)
    .onConflict((conflict) => conflict.column('lessonId').doUpdateSet(link))
    .execute();
}

export async function deleteCalendarEventLink(database: Database, lessonId: string): Promise<void> {
  await database.deleteFrom('calendarEvents').where('lessonId', '=', lessonId).execute();
}
