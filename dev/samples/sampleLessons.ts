import { addDays, addWeeks, set } from 'date-fns';

import type { Database } from '@/database/createDatabase';
import { upsertLesson } from '@/database/lessons/lessonRepository';
import type { Lesson } from '@/domain/lesson/lesson';

const PAST_WEEK_COUNT = 520;
const UPCOMING_WEEK_COUNT = 8;

/** `dayOffset` is from today. */
const WEEKLY_SLOTS = [
  { dayOffset: 0, hours: 17, minutes: 30, names: ['Biscuit', 'Coach A', 'Jumping'], durationMin: 60 },
  { dayOffset: 5, hours: 18, minutes: 0, names: ['Juniper', 'Coach B', 'Dressage'], durationMin: 45 },
];

/** Two weekly series, from ten years ago to eight weeks ahead. */
export async function insertSampleLessons(
  database: Database,
  nowMs: number,
  idsByName: ReadonlyMap<string | null, string>,
  createId: (index: number) => string,
): Promise<void> {
  let lessonCount = 0;
  for (const [slotIndex, { dayOffset, hours, minutes, names, durationMin }] of WEEKLY_SLOTS.entries()) {
    const [horseId = null, instructorId = null, disciplineId = null] = names.map((name) =>
      idsByName.get(name),
    );
    const currentStart = set(addDays(nowMs, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 });
    for (let weekOffset = -PAST_WEEK_COUNT; weekOffset < UPCOMING_WEEK_COUNT; weekOffset++) {
      const lesson: Lesson = {
        id: createId(lessonCount++),
        startTimestampMs: addWeeks(currentStart, weekOffset).getTime(),
        durationMin,
        horseId,
        instructorId,
        disciplineId,
        reminderMin: 30,
        isCalendarEnabled: true,
        notes: weekOffset === 0 ? 'Bring the new girth. Outdoor school if it is dry.' : null,
        seriesId: createId(slotIndex),
        repeatIntervalWeeks: 1,
      };
      await upsertLesson(database, lesson);
    }
  }
}
