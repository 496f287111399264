import { randomUUID } from 'node:crypto';

import { toLessonInput } from '@/domain/lesson/lessonInput';
import type { LessonInput } from '@/domain/lesson/lessonSchema';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';

import type { TestServices } from '../createTestServices';

/** By default an hour from 10:00 on the day after the test's start, with a reminder and a calendar event. */
export function buildLessonInput(overrides: Partial<LessonInput> = {}): LessonInput {
  const defaultInput = toLessonInput({
    ...EMPTY_STABLE_SELECTION,
    startTimestampMs: Date.parse('2027-06-10T10:00'),
    durationMin: 60,
    reminderMin: 30,
    isCalendarEnabled: true,
    notes: null,
  });
  return { ...defaultInput, ...overrides };
}

/** Resolves to the lesson's id, once its reminder and event are written. */
export async function saveTestLesson(
  { lessons, lessonScheduler }: TestServices,
  { id = randomUUID(), ...overrides }: Partial<LessonInput> & { id?: string } = {},
): Promise<string> {
  await lessons.saveLesson(id, buildLessonInput(overrides));
  await lessonScheduler.reconcileSchedule();
  return id;
}

/** Adds Biscuit, Coach A and Jumping. */
export async function addTestSelection({ stable }: TestServices) {
  return {
    horseId: await stable.addItem('horse', { name: 'Biscuit' }),
    instructorId: await stable.addItem('instructor', { name: 'Coach A' }),
    disciplineId: await stable.addItem('discipline', { name: 'Jumping' }),
  };
}
