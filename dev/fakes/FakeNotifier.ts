import type { LessonReminder, LocalNotification, Notifier } from '@/ports/Notifier';
import type { PermissionStatus } from '@/ports/PermissionStatus';

export class FakeNotifier implements Notifier {
  permission: PermissionStatus = 'undetermined';
  /** The rider's answer to the permission dialog. */
  permissionAnswer: PermissionStatus = 'granted';
  /** Makes scheduling reject. */
  isFailing = false;
  isExactAlarmSettingAvailable = false;
  exactAlarmSettingsOpenCount = 0;
  /** Earliest first. */
  scheduledReminders: LessonReminder[] = [];
  deliveredNotifications: (LocalNotification | LessonReminder)[] = [];
  /** The route of a response that no listener has received yet. */
  heldRoute: string | null = null;
  private readonly responseListeners = new Set<(route: string) => void>();

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.addDeliveredNotification(notification);
  }

  async getDeliveredIds(): Promise<string[]> {
    return this.deliveredNotifications.map(({ id }) => id);
  }

  async dismissNotification(id: string): Promise<void> {
    this.removeDeliveredNotification(id);
  }

  async scheduleReminder(reminder: LessonReminder): Promise<void> {
    if (this.isFailing) throw new Error(`scheduleReminder is set to fail, received id=${reminder.id}`);
    this.removeScheduledReminder(reminder.id);
    this.scheduledReminders.push(reminder);
    this.scheduledReminders.sort((first, second) => first.timestampMs - second.timestampMs);
  }

  async getScheduledIds(): Promise<string[]> {
    return this.scheduledReminders.map(({ id }) => id);
  }

  async cancelReminder(id: string): Promise<void> {
    this.removeScheduledReminder(id);
  }

  hasExactAlarmSetting(): boolean {
    return this.isExactAlarmSettingAvailable;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  subscribeToResponses(listener: (route: string) => void): () => void {
    this.responseListeners.add(listener);
    this.emitHeldRoute();
    return () => this.responseListeners.delete(listener);
  }

  /** Delivers the scheduled reminders that are due at `timeMs`. */
  deliverDueReminders(timeMs: number): void {
    for (const reminder of this.scheduledReminders) {
      if (reminder.timestampMs <= timeMs) this.deliverReminder(reminder);
    }
  }

  deliverReminder(reminder: LessonReminder): void {
    this.removeScheduledReminder(reminder.id);
    this.addDeliveredNotification(reminder);
  }

  /** Simulates a tap on `notification`, or on its "Start" action. */
  openNotification({ id, route }: LocalNotification): void {
    this.removeDeliveredNotification(id);
    this.heldRoute = route;
    this.emitHeldRoute();
  }

  private emitHeldRoute(): void {
    const route = this.heldRoute;
    if (route === null || this.responseListeners.size === 0) return;
    this.heldRoute = null;
    for (const listener of this.responseListeners) listener(route);
  }

  private addDeliveredNotification(notification: LocalNotification): void {
    if (this.permission !== 'granted') return;
    this.removeDeliveredNotification(notification.id);
    this.deliveredNotifications.push(notification);
  }

  private removeDeliveredNotification(id: string): void {
    this.deliveredNotifications = this.deliveredNotifications.filter((delivered) => delivered.id !== id);
  }

  private removeScheduledReminder(id: string): void {
    this.scheduledReminders = this.scheduledReminders.filter((reminder) => reminder.id !== id);
  }
}
