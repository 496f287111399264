import { z } from 'zod';

import type { StableSelection } from '../stable/stable';
import { createOptionalTextSchema, MAX_NOTES_LENGTH } from '../text/optionalTextSchema';
import { parseDecimal } from '../units/parseDecimal';
import {
  MAX_LESSON_DURATION_MIN,
  MIN_LESSON_DURATION_MIN,
  REMINDER_OFFSETS_MIN,
  type LessonFields,
} from './lesson';
import { countOccurrencesUntil, MAX_OCCURRENCE_COUNT, type Repeat, type TimeZone } from './lessonSeries';

const MIN_OCCURRENCE_COUNT = 2;

/** What the rider entered in the lesson form. */
export type LessonInput = {
  startTimestampMs: number;
  durationText: string;
  selection: StableSelection;
  reminderMin: number;
  isCalendarEnabled: boolean;
  notes: string;
  /** 0 for a lesson that does not repeat. */
  repeatIntervalWeeks: number;
  repeatEnd: 'count' | 'date';
  repeatCountText: string;
  repeatUntilTimestampMs: number;
};

export interface LessonBooking {
  fields: LessonFields;
  repeat: Repeat | null;
}

export interface LessonSchemaContext {
  /** Read at each validation, since a form can stay open past the lesson's start. */
  clock: TimeZone & { getTimeMs(): number };
  /** The stored lesson, when one is being edited. */
  original: LessonFields | null;
}

type RepeatInput = Pick<
  LessonInput,
  'startTimestampMs' | 'repeatIntervalWeeks' | 'repeatEnd' | 'repeatCountText' | 'repeatUntilTimestampMs'
>;

function isIntegerInRange(value: number | null, minimum: number, maximum: number): value is number {
  return value !== null && Number.isInteger(value) && value >= minimum && value <= maximum;
}

/** Returns `null` when the lesson does not repeat, or when its number of occurrences is out of range. */
export function parseRepeat(input: RepeatInput, timeZone: TimeZone): Repeat | null {
  const { startTimestampMs, repeatIntervalWeeks: intervalWeeks, repeatUntilTimestampMs } = input;
  if (intervalWeeks === 0) return null;
  const occurrenceCount =
    input.repeatEnd === 'count'
      ? parseDecimal(input.repeatCountText)
      : countOccurrencesUntil(startTimestampMs, repeatUntilTimestampMs, intervalWeeks, timeZone);
  if (!isIntegerInRange(occurrenceCount, MIN_OCCURRENCE_COUNT, MAX_OCCURRENCE_COUNT)) return null;
  return { intervalWeeks, occurrenceCount };
}

/** An old lesson keeps its reminder value, so that its notes can be edited. */
export function isReminderOnPastLesson(
  { startTimestampMs, reminderMin }: Pick<LessonFields, 'startTimestampMs' | 'reminderMin'>,
  { clock, original }: LessonSchemaContext,
): boolean {
  if (original?.startTimestampMs === startTimestampMs && original.reminderMin === reminderMin) return false;
  return reminderMin !== 0 && startTimestampMs < clock.getTimeMs();
}

const inputSchema = z.object({
  startTimestampMs: z.int(),
  durationText: z.string(),
  selection: z.object({
    horseId: z.string().nullable(),
    instructorId: z.string().nullable(),
    disciplineId: z.string().nullable(),
  }),
  reminderMin: z.number().pipe(z.literal(REMINDER_OFFSETS_MIN)),
  isCalendarEnabled: z.boolean(),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  repeatIntervalWeeks: z.int().min(0).max(2),
  repeatEnd: z.enum(['count', 'date']),
  repeatCountText: z.string(),
  repeatUntilTimestampMs: z.int(),
});

export function createLessonSchema(context: LessonSchemaContext): z.ZodType<LessonBooking, LessonInput> {
  return inputSchema.transform((input, refinement) => {
    function addIssue(name: keyof LessonInput, message: string): void {
      refinement.addIssue({ code: 'custom', path: [name], message });
    }

    if (isReminderOnPastLesson(input, context)) {
      addIssue('reminderMin', 'A lesson in the past can’t have a reminder.');
    }

    const repeat = parseRepeat(input, context.clock);
    if (input.repeatIntervalWeeks !== 0 && repeat === null) {
      const range = `${MIN_OCCURRENCE_COUNT} to ${MAX_OCCURRENCE_COUNT}`;
      if (input.repeatEnd === 'count')
        addIssue('repeatCountText', `Enter a number of lessons from ${range}.`);
      else addIssue('repeatUntilTimestampMs', `Choose a date that gives ${range} lessons.`);
    }

    const durationMin = parseDecimal(input.durationText);
    if (!isIntegerInRange(durationMin, MIN_LESSON_DURATION_MIN, MAX_LESSON_DURATION_MIN)) {
      addIssue('durationText', 'A lesson can be 15 to 240 whole minutes long.');
      return z.NEVER;
    }

    const { startTimestampMs, selection, reminderMin, isCalendarEnabled, notes } = input;
    return {
      fields: { ...selection, startTimestampMs, durationMin, reminderMin, isCalendarEnabled, notes },
      repeat,
    };
  });
}
