import { selectLesson } from '@/database/lessons/lessonRepository';
import { getLessonStartRoute, type Lesson } from '@/domain/lesson/lesson';
import { getPendingLessonId, PENDING_LESSON_EXPIRY_MS } from '@/domain/watch/watchRules';

import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';

const NOTIFICATION_ID = 'watch-lesson';

/** Keeps the lesson that was started on the watch until it has a ride. A watch cannot open the phone app. */
export class PendingLessons {
  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {}

  async setLesson(lessonId: string, sentAtMs: number): Promise<void> {
    const { appLifecycle, clock, database, notifier } = this.context;
    const expiryTimestampMs = sentAtMs + PENDING_LESSON_EXPIRY_MS;
    if (clock.getTimeMs() >= expiryTimestampMs || !(await selectLesson(database, lessonId))) return;
    await this.settings.updateSettings({ pendingLesson: { lessonId, expiryTimestampMs, isShown: false } });
    if (appLifecycle.getState() === 'active') return;
    this.logFailure(
      notifier.showNotification({
        id: NOTIFICATION_ID,
        title: 'Your lesson is ready to start',
        body: 'Press Start here or on your watch to record your route and gaits.',
        route: getLessonStartRoute(lessonId),
      }),
    );
  }

  async getLesson(): Promise<Lesson | null> {
    const { pendingLesson } = await this.settings.getSettings();
    const lessonId = getPendingLessonId(pendingLesson, this.context.clock.getTimeMs());
    return lessonId === null ? null : selectLesson(this.context.database, lessonId);
  }

  /** Keeps the Start screen from opening by itself a second time. */
  async markLessonShown(): Promise<void> {
    const { pendingLesson } = await this.settings.getSettings();
    if (!pendingLesson) return;
    await this.settings.updateSettings({ pendingLesson: { ...pendingLesson, isShown: true } });
    this.logFailure(this.context.notifier.dismissNotification(NOTIFICATION_ID));
  }

  async clearLesson(): Promise<void> {
    if (!(await this.settings.getSettings()).pendingLesson) return;
    await this.settings.updateSettings({ pendingLesson: null });
    this.logFailure(this.context.notifier.dismissNotification(NOTIFICATION_ID));
  }

  private logFailure(operation: Promise<void>): void {
    operation.catch((error) =>
      this.context.logger.logError(`Notifier failed for id=${NOTIFICATION_ID}`, error),
    );
  }
}
