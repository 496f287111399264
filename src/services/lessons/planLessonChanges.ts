import type { Database } from '@/database/createDatabase';
import {
  selectFollowingLessons,
  selectLesson,
  selectRiddenLessonIds,
} from '@/database/lessons/lessonRepository';
import type { Lesson, LessonFields, SeriesScope } from '@/domain/lesson/lesson';
import { createLessonSchema, type LessonInput } from '@/domain/lesson/lessonSchema';
import { applySeriesEdit, getOccurrenceTimestamps, type Repeat } from '@/domain/lesson/lessonSeries';

import type { ServiceContext } from '../ServiceContext';

export interface LessonChanges {
  savedLessons: Lesson[];
  deletedIds: string[];
}

/** The first occurrence is `firstLesson` itself. */
function expandSeries({ clock, idGenerator }: ServiceContext, firstLesson: Lesson, repeat: Repeat): Lesson[] {
  const seriesId = firstLesson.seriesId ?? idGenerator.generateId();
  const timestamps = getOccurrenceTimestamps(firstLesson.startTimestampMs, repeat, clock);
  return timestamps.map((startTimestampMs, index) => ({
    ...firstLesson,
    id: index === 0 ? firstLesson.id : idGenerator.generateId(),
    startTimestampMs,
    seriesId,
    repeatIntervalWeeks: repeat.intervalWeeks,
  }));
}

/** The later occurrences of `original`, with its edit applied to those that have no ride. */
async function editLaterLessons(
  { clock }: ServiceContext,
  transaction: Database,
  original: Lesson,
  fields: LessonFields,
): Promise<{ editedLessons: Lesson[]; riddenLessons: Lesson[] }> {
  const followingLessons = await selectFollowingLessons(transaction, original);
  const laterLessons = followingLessons.filter((lesson) => lesson.id !== original.id);
  const riddenIds = await selectRiddenLessonIds(
    transaction,
    laterLessons.map((lesson) => lesson.id),
  );
  return {
    editedLessons: laterLessons
      .filter((lesson) => !riddenIds.has(lesson.id))
      .map((lesson) => ({ ...lesson, ...applySeriesEdit(lesson, original, fields, clock) })),
    riddenLessons: laterLessons.filter((lesson) => riddenIds.has(lesson.id)),
  };
}

/** A stored lesson that starts at the time of a planned one is used instead, so that it keeps its own details. */
function reuseStoredLessons(plannedLessons: readonly Lesson[], storedLessons: readonly Lesson[]): Lesson[] {
  return plannedLessons.map((planned, index) => {
    const stored = storedLessons.find((lesson) => lesson.startTimestampMs === planned.startTimestampMs);
    if (index === 0 || !stored) return planned;
    return { ...stored, repeatIntervalWeeks: planned.repeatIntervalWeeks };
  });
}

/**
 * Validates `input` and returns the rows to write for the lesson with `id`. On a lesson of a series, a repeat in
 * `input` replaces the later occurrences, whatever `scope` is.
 */
export async function planLessonChanges(
  context: ServiceContext,
  transaction: Database,
  { id, input, scope }: { id: string; input: LessonInput; scope: SeriesScope },
): Promise<LessonChanges> {
  const original = await selectLesson(transaction, id);
  const { fields, repeat } = createLessonSchema({ clock: context.clock, original }).parse(input);
  const lesson: Lesson = { id, seriesId: null, repeatIntervalWeeks: null, ...original, ...fields };
  const plannedLessons = repeat ? expandSeries(context, lesson, repeat) : [lesson];
  if (!original || (!repeat && scope === 'single')) return { savedLessons: plannedLessons, deletedIds: [] };

  const { editedLessons, riddenLessons } = await editLaterLessons(context, transaction, original, fields);
  if (!repeat) return { savedLessons: [lesson, ...editedLessons], deletedIds: [] };

  const savedLessons = reuseStoredLessons(plannedLessons, [...riddenLessons, ...editedLessons]);
  const savedIds = new Set(savedLessons.map((saved) => saved.id));
  const editedIds = editedLessons.map((edited) => edited.id);
  return { savedLessons, deletedIds: editedIds.filter((editedId) => !savedIds.has(editedId)) };
}
