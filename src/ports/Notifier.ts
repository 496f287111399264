import type { PermissionStatus } from './PermissionStatus';

/** The watch app mirrors both identifiers, and reads `lessonId` at the top level of a reminder's data. */
export const LESSON_CATEGORY_ID = 'lessonReminder';
export const START_ACTION_ID = 'startRide';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `/recording`. */
  route: string;
}

/** Has a "Start" action, which opens `route` as a tap does. */
export interface LessonReminder extends LocalNotification {
  lessonId: string;
  /** Must be in the future: Android discards a past time, and iOS rejects it. */
  timestampMs: number;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system dialog unless the rider has already decided. */
  requestPermission(): Promise<PermissionStatus>;
  /** Delivers at once, also while the app is active. Without permission, nothing appears. */
  showNotification(notification: LocalNotification): Promise<void>;
  getDeliveredIds(): Promise<string[]>;
  /** Removes a delivered notification. Resolves for an unknown `id` too. */
  dismissNotification(id: string): Promise<void>;
  scheduleReminder(reminder: LessonReminder): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelReminder(id: string): Promise<void>;
  /** Whether reminders can be late unless the rider allows exact alarms, as on Android 12 and later. */
  hasExactAlarmSetting(): boolean;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Passes the `route` of each notification that the rider opens, once. A response that arrived with no
   * listener, such as the one that launched the app, is passed on subscription. Returns a function that
   * removes the listener.
   */
  subscribeToResponses(listener: (route: string) => void): () => void;
}
