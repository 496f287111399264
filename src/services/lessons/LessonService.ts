import type { Database } from '@/database/createDatabase';
import {
  deleteLessons,
  selectFollowingLessons,
  selectLesson,
  selectLessonsWithRides,
  upsertLesson,
} from '@/database/lessonRepository';
import { truncateWriteAheadLog } from '@/database/truncateWriteAheadLog';
import type { Lesson, LessonWithRide, SeriesScope } from '@/domain/lesson/lesson';
import { createLessonSchema, type LessonBooking, type LessonInput } from '@/domain/lesson/lessonSchema';
import { applySeriesEdit, getOccurrenceTimestamps } from '@/domain/lesson/lessonSeries';

import type { ServiceContext } from '../ServiceContext';
import type { LessonScheduler } from './LessonScheduler';

async function selectLessonsInScope(
  database: Database,
  lesson: Lesson,
  scope: SeriesScope,
): Promise<Lesson[]> {
  return scope === 'single' ? [lesson] : selectFollowingLessons(database, lesson);
}

export class LessonService {
  constructor(
    private readonly context: ServiceContext,
    private readonly scheduler: LessonScheduler,
  ) {}

  /** Resolves to `null` for an unknown `id`. */
  getLesson(id: string): Promise<Lesson | null> {
    return selectLesson(this.context.database, id);
  }

  /** Earliest first. */
  getLessons(): Promise<LessonWithRide[]> {
    return selectLessonsWithRides(this.context.database);
  }

  /**
   * Creates or updates the lesson with `id`, asks for the permissions that it needs, and resolves to the
   * number of lessons saved. Reminders and events follow in the background: see `LessonScheduler.problems`.
   */
  async saveLesson(id: string, input: LessonInput, scope: SeriesScope = 'single'): Promise<number> {
    const { database, changeNotifier } = this.context;
    const savedLessons = await database.transaction().execute(async (transaction) => {
      const lessons = await this.planLessons(transaction, id, input, scope);
      for (const lesson of lessons) await upsertLesson(transaction, lesson);
      return lessons;
    });
    await this.requestPermissions(input);
    this.scheduler.markLessonsSaved(savedLessons.map((lesson) => lesson.id));
    changeNotifier.publishChange('lessons');
    return savedLessons.length;
  }

  /** Keeps the lessons' rides. */
  async deleteLesson(id: string, scope: SeriesScope = 'single'): Promise<void> {
    const { database, changeNotifier } = this.context;
    const lesson = await selectLesson(database, id);
    if (!lesson) return;
    const lessons = await selectLessonsInScope(database, lesson, scope);
    await deleteLessons(
      database,
      lessons.map((deletedLesson) => deletedLesson.id),
    );
    changeNotifier.publishChange('lessons', 'rides');
    await truncateWriteAheadLog(database);
  }

  private async planLessons(
    transaction: Database,
    id: string,
    input: LessonInput,
    scope: SeriesScope,
  ): Promise<Lesson[]> {
    const { clock } = this.context;
    const original = await selectLesson(transaction, id);
    const booking = createLessonSchema({ clock, original }).parse(input);
    if (!original?.seriesId) return this.expandBooking(id, booking);

    const occurrences = await selectLessonsInScope(transaction, original, scope);
    return occurrences.map((occurrence) => ({
      ...occurrence,
      ...applySeriesEdit(occurrence, original, booking.fields, clock),
    }));
  }

  /** The first occurrence takes `id`. */
  private expandBooking(id: string, { fields, repeat }: LessonBooking): Lesson[] {
    if (!repeat) return [{ ...fields, id, seriesId: null, repeatIntervalWeeks: null }];
    const { clock, idGenerator } = this.context;
    const seriesId = idGenerator.generateId();
    return getOccurrenceTimestamps(fields.startTimestampMs, repeat, clock).map((startTimestampMs, index) => ({
      ...fields,
      id: index === 0 ? id : idGenerator.generateId(),
      startTimestampMs,
      seriesId,
      repeatIntervalWeeks: repeat.intervalWeeks,
    }));
  }

  /** Never rejects, since the lesson is already saved. A dialog waits for the rider, so it has no timeout. */
  private async requestPermissions({ reminderMin, isCalendarEnabled }: LessonInput): Promise<void> {
    const { calendar, logger, notifier } = this.context;
    const logFailure = (error: unknown): void => logger.logError('Requesting a permission failed', error);
    if (reminderMin !== 0) await notifier.requestPermission().catch(logFailure);
    if (isCalendarEnabled) await calendar.requestPermission().catch(logFailure);
  }
}
