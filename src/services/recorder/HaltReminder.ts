import type { Halt } from '@/domain/ride/live/HaltTimer';
import { MS_PER_MINUTE } from '@/domain/time/duration';
import type { LocalNotification } from '@/ports/Notifier';

import type { ServiceContext } from '../ServiceContext';

const REMINDER_DELAY_MIN = 15;

const NOTIFICATION: LocalNotification = {
  id: 'still-riding',
  title: 'Still riding?',
  body: `You’ve been at a halt for ${REMINDER_DELAY_MIN} minutes, and your ride is still recording.`,
  route: '/recording',
};

/** Notifies once for each long halt. Fixes drive it, since background timers stop. It never blocks the ride. */
export class HaltReminder {
  private hasRequestedPermission = false;

  /** `reminderTimestampMs` is the time of the latest point when the last reminder was shown. */
  constructor(
    private readonly context: ServiceContext,
    private reminderTimestampMs: number | null,
  ) {}

  getReminderTimestampMs(): number | null {
    return this.reminderTimestampMs;
  }

  /** Call once fixes arrive: on Android, a dialog before that could keep location updates from starting. */
  requestPermissionOnce(): void {
    const { appLifecycle, notifier } = this.context;
    if (this.hasRequestedPermission || appLifecycle.getState() !== 'active') return;
    this.hasRequestedPermission = true;
    this.logFailure(notifier.requestPermission());
  }

  showReminderIfDue(halt: Halt | null, pointTimestampMs: number): void {
    if (!halt || halt.durationMs < REMINDER_DELAY_MIN * MS_PER_MINUTE) return;
    if (halt.startTimestampMs <= (this.reminderTimestampMs ?? -Infinity)) return;
    this.reminderTimestampMs = pointTimestampMs;
    this.logFailure(this.context.notifier.showNotification(NOTIFICATION));
  }

  dismissReminder(): void {
    if (this.reminderTimestampMs === null) return;
    this.logFailure(this.context.notifier.dismissNotification(NOTIFICATION.id));
  }

  private logFailure(operation: Promise<unknown>): void {
    operation.catch((error) =>
      this.context.logger.logError(`Notifier failed for id=${NOTIFICATION.id}`, error),
    );
  }
}
