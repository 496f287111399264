import {
  deleteLessons,
  selectFollowingLessons,
  selectLesson,
  selectLessonsWithRides,
  upsertLesson,
} from '@/database/lessons/lessonRepository';
import type { Lesson, LessonWithRide, SeriesScope } from '@/domain/lesson/lesson';
import type { LessonInput } from '@/domain/lesson/lessonSchema';

import type { ServiceContext } from '../ServiceContext';
import { truncateLogAfterCommit } from '../truncateLogAfterCommit';
import type { LessonScheduler } from './LessonScheduler';
import { planLessonChanges } from './planLessonChanges';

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

  /** The lessons that have not ended, earliest first. */
  getUpcomingLessons(): Promise<LessonWithRide[]> {
    return selectLessonsWithRides(this.context.database, this.context.clock.getTimeMs());
  }

  /**
   * Creates or updates the lesson with `id`, asks for the permissions that it needs, and resolves to the
   * number of lessons saved. Reminders and events follow in the background: see `LessonScheduler.problems`.
   */
  async saveLesson(id: string, input: LessonInput, scope: SeriesScope = 'single'): Promise<number> {
    const { database, changeNotifier } = this.context;
    const { savedLessons, deletedIds } = await database.transaction().execute(async (transaction) => {
      const changes = await planLessonChanges(this.context, transaction, { id, input, scope });
      await deleteLessons(transaction, changes.deletedIds);
      for (const lesson of changes.savedLessons) await upsertLesson(transaction, lesson);
      return changes;
    });
    // The screens must show the lesson even if a permission dialog never closes.
    changeNotifier.publishChange('lessons');
    await this.requestPermissions(input);
    this.scheduler.markLessonsSaved(savedLessons.map((lesson) => lesson.id));
    changeNotifier.publishChange('lessons');
    if (deletedIds.length > 0) await truncateLogAfterCommit(this.context);
    return savedLessons.length;
  }

  /** Keeps the lessons' rides. */
  async deleteLesson(id: string, scope: SeriesScope = 'single'): Promise<void> {
    const { database, changeNotifier } = this.context;
    const lesson = await selectLesson(database, id);
    if (!lesson) return;
    const lessons = scope === 'single' ? [lesson] : await selectFollowingLessons(database, lesson);
    await deleteLessons(
      database,
      lessons.map((deletedLesson) => deletedLesson.id),
    );
    changeNotifier.publishChange('lessons', 'rides');
    await truncateLogAfterCommit(this.context);
  }

  /** Never rejects, since the lesson is already saved. A dialog waits for the rider, so it has no timeout. */
  private async requestPermissions({ reminderMin, isCalendarEnabled }: LessonInput): Promise<void> {
    const { calendar, logger, notifier } = this.context;
    const logFailure = (error: unknown): void => logger.logError('Requesting a permission failed', error);
    if (reminderMin !== 0) await notifier.requestPermission().catch(logFailure);
    if (isCalendarEnabled) await calendar.requestPermission().catch(logFailure);
  }
}
