import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfHour } from 'date-fns/startOfHour';

import { clearUnavailableItems, EMPTY_STABLE_SELECTION, type Stable } from '../stable/stable';
import type { LessonFields } from './lesson';
import type { LessonInput } from './lessonSchema';

const DEFAULT_OCCURRENCE_COUNT = 10;

const FIRST_LESSON_FIELDS = {
  ...EMPTY_STABLE_SELECTION,
  durationMin: 60,
  reminderMin: 30,
  isCalendarEnabled: true,
};

export function toLessonInput(fields: LessonFields): LessonInput {
  const { startTimestampMs, horseId, instructorId, disciplineId, reminderMin, isCalendarEnabled } = fields;
  return {
    startTimestampMs,
    durationText: String(fields.durationMin),
    selection: { horseId, instructorId, disciplineId },
    reminderMin,
    isCalendarEnabled,
    notes: fields.notes ?? '',
    repeatIntervalWeeks: 0,
    repeatEnd: 'count',
    repeatCountText: String(DEFAULT_OCCURRENCE_COUNT),
    repeatUntilTimestampMs: addWeeks(startTimestampMs, DEFAULT_OCCURRENCE_COUNT - 1).getTime(),
  };
}

/** Tomorrow at the next whole hour, with the choices of `latestLesson` that are still available. */
export function createNewLessonInput(
  latestLesson: LessonFields | null,
  stable: Stable,
  timeMs: number,
): LessonInput {
  const template = latestLesson ?? FIRST_LESSON_FIELDS;
  return toLessonInput({
    ...template,
    ...clearUnavailableItems(stable, template),
    startTimestampMs: addDays(startOfHour(addHours(timeMs, 1)), 1).getTime(),
    notes: null,
  });
}
