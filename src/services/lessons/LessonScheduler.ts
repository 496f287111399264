import { selectLessonsToReconcile, selectRiddenLessonIds } from '@/database/lessons/lessonRepository';
import { selectStable } from '@/database/stableRepository';

import { CoalescingTask } from '../concurrency/CoalescingTask';
import type { ServiceContext } from '../ServiceContext';
import { SnapshotStore, type SnapshotSource } from '../SnapshotStore';
import { CalendarReconciler } from './CalendarReconciler';
import { reconcileReminders } from './reconcileReminders';
import type { ScheduleProblems } from './scheduleProblems';

/** Derives the phone's reminders and calendar events from the database, whenever lessons or names change. */
export class LessonScheduler {
  private readonly problemStore = new SnapshotStore<ScheduleProblems>({ reminders: null, calendar: null });
  /** The result of the latest run. */
  readonly problems: SnapshotSource<ScheduleProblems> = this.problemStore;
  private readonly task = new CoalescingTask(() => this.runReconciliation());
  private readonly calendarReconciler: CalendarReconciler;
  private savedLessonIds = new Set<string>();

  constructor(private readonly context: ServiceContext) {
    this.calendarReconciler = new CalendarReconciler(context);
    context.changeNotifier.subscribe((topics) => {
      if (topics.includes('lessons') || topics.includes('stable')) void this.reconcileSchedule();
    });
  }

  /** Makes the next run write the events of `lessonIds` even if they are unchanged or in the past. */
  markLessonsSaved(lessonIds: readonly string[]): void {
    for (const id of lessonIds) this.savedLessonIds.add(id);
  }

  /** Resolves once every change committed before the call has been handled. Never rejects. */
  reconcileSchedule(): Promise<ScheduleProblems> {
    return this.task.requestRun();
  }

  private async runReconciliation(): Promise<ScheduleProblems> {
    const { savedLessonIds } = this;
    this.savedLessonIds = new Set();
    const problems = await this.reconcilePhone(savedLessonIds);
    this.problemStore.setSnapshot(problems);
    return problems;
  }

  private async reconcilePhone(savedLessonIds: ReadonlySet<string>): Promise<ScheduleProblems> {
    const { clock, database, logger } = this.context;
    function reportFailure(error: unknown): 'failed' {
      logger.logError('Reconciling lessons failed', error);
      return 'failed';
    }

    try {
      const lessons = await selectLessonsToReconcile(database, clock.getTimeMs(), [...savedLessonIds]);
      const stable = await selectStable(database);
      const riddenIds = await selectRiddenLessonIds(
        database,
        lessons.map((lesson) => lesson.id),
      );
      const unriddenLessons = lessons.filter((lesson) => !riddenIds.has(lesson.id));
      return {
        reminders: await reconcileReminders(this.context, unriddenLessons, stable).catch(reportFailure),
        calendar: await this.calendarReconciler
          .reconcileEvents(lessons, stable, savedLessonIds)
          .catch(reportFailure),
      };
    } catch (error) {
      return { reminders: reportFailure(error), calendar: null };
    }
  }
}
