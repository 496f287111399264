import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Logger } from '@/ports/Logger';
import {
  LESSON_CATEGORY_ID,
  START_ACTION_ID,
  type LessonReminder,
  type LocalNotification,
  type Notifier,
} from '@/ports/Notifier';
import type { PermissionStatus } from '@/ports/PermissionStatus';

import { getPermissionStatus } from './getPermissionStatus';

const LESSON_CHANNEL_ID = 'lessons';
const RIDE_CHANNEL_ID = 'rides';
const ANDROID_12_API_LEVEL = 31;

/** Android 13 shows its permission dialog only once a channel exists. iOS ignores channels. */
async function registerChannelsAndCategory(): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(LESSON_CHANNEL_ID, {
    name: 'Lesson reminders',
    importance,
  });
  await Notifications.setNotificationChannelAsync(RIDE_CHANNEL_ID, { name: 'Ride alerts', importance });
  await Notifications.setNotificationCategoryAsync(LESSON_CATEGORY_ID, [
    // iOS treats an action without opensAppToForeground as a background action.
    { identifier: START_ACTION_ID, buttonTitle: 'Start', options: { opensAppToForeground: true } },
  ]);
}

export class ExpoNotifier implements Notifier {
  private isRegistered = false;
  private lastResponseKey: string | null = null;

  constructor(private readonly logger: Logger) {
    // Without a handler, a notification that arrives while the app is active is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }

  async getPermission(): Promise<PermissionStatus> {
    return getPermissionStatus(await Notifications.getPermissionsAsync());
  }

  async requestPermission(): Promise<PermissionStatus> {
    await this.ensureRegistered();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return granted ? 'granted' : 'denied';
  }

  async showNotification({ id, title, body, route }: LocalNotification): Promise<void> {
    await this.ensureRegistered();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route } },
      trigger: { channelId: RIDE_CHANNEL_ID },
    });
  }

  async getDeliveredIds(): Promise<string[]> {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map((notification) => notification.request.identifier);
  }

  dismissNotification(id: string): Promise<void> {
    return Notifications.dismissNotificationAsync(id);
  }

  async scheduleReminder({ id, title, body, route, lessonId, timestampMs }: LessonReminder): Promise<void> {
    await this.ensureRegistered();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        categoryIdentifier: LESSON_CATEGORY_ID,
        data: { route, lessonId },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timestampMs,
        channelId: LESSON_CHANNEL_ID,
      },
    });
  }

  async getScheduledIds(): Promise<string[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  }

  cancelReminder(id: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(id);
  }

  hasExactAlarmSetting(): boolean {
    return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  }

  openExactAlarmSettings(): Promise<void> {
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  }

  subscribeToResponses(listener: (route: string) => void): () => void {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      this.handleResponse(response, listener),
    );
    const heldResponse = Notifications.getLastNotificationResponse();
    if (heldResponse) this.handleResponse(heldResponse, listener);
    return () => subscription.remove();
  }

  private handleResponse(
    { notification }: Notifications.NotificationResponse,
    listener: (route: string) => void,
  ): void {
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    // The response that launches the app can arrive both as the last response and as an event.
    const responseKey = `${identifier}:${notification.date}`;
    if (responseKey === this.lastResponseKey) return;
    this.lastResponseKey = responseKey;

    // Android leaves a notification in the tray after one of its actions is pressed.
    this.dismissNotification(identifier).catch((error: unknown) =>
      this.logger.logError(`dismissNotification failed for id=${identifier}`, error),
    );
    const route = content.data?.route;
    if (typeof route === 'string') listener(route);
  }

  private async ensureRegistered(): Promise<void> {
    if (this.isRegistered) return;
    await registerChannelsAndCategory();
    this.isRegistered = true;
  }
}
