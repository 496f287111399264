import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { ExpoNotifier } from './ExpoNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'scheduled' }]),
  getLastNotificationResponse: jest.fn(() => null),
  getPresentedNotificationsAsync: jest.fn(async () => [{ request: { identifier: 'delivered' } }]),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const NOTIFICATION = {
  id: 'lesson-1',
  title: 'Lesson at 10:00',
  body: 'Jumping',
  route: '/start?lessonId=1',
};
const REMINDER = { ...NOTIFICATION, lessonId: '1', timestampMs: 5000 };
const RESPONSE = {
  actionIdentifier: 'startRide',
  notification: {
    date: 5000,
    request: { identifier: 'lesson-1', content: { data: { route: '/start?lessonId=1' } } },
  },
};

function createNotifier() {
  return new ExpoNotifier({ logError: jest.fn() });
}

function emitResponse(response: unknown) {
  library.addNotificationResponseReceivedListener.mock.calls[0][0](response);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('schedules a reminder with lessonId at the top level of its data', async () => {
  await createNotifier().scheduleReminder(REMINDER);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'lesson-1',
    content: {
      title: 'Lesson at 10:00',
      body: 'Jumping',
      sound: true,
      categoryIdentifier: 'lessonReminder',
      data: { route: '/start?lessonId=1', lessonId: '1' },
    },
    trigger: { type: 'date', date: 5000, channelId: 'lessons' },
  });
});

test('registers a Start action that opens the app', async () => {
  await createNotifier().scheduleReminder(REMINDER);

  expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
    [
      'lessonReminder',
      [{ identifier: 'startRide', buttonTitle: 'Start', options: { opensAppToForeground: true } }],
    ],
  ]);
});

test('shows an immediate notification', async () => {
  await createNotifier().showNotification(NOTIFICATION);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'lesson-1',
    content: { title: 'Lesson at 10:00', body: 'Jumping', sound: true, data: { route: '/start?lessonId=1' } },
    trigger: { channelId: 'rides' },
  });
});

test('presents notifications while the app is active', async () => {
  createNotifier();

  const behavior = await library.setNotificationHandler.mock.calls[0][0].handleNotification();

  expect(behavior).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('asks for alerts and sounds, but no badge', async () => {
  await createNotifier().requestPermission();

  expect(library.requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true, allowBadge: false } }],
  ]);
});

test('creates the channels before it asks for permission', async () => {
  library.requestPermissionsAsync.mockImplementationOnce(async () => {
    expect(library.setNotificationChannelAsync.mock.calls).toEqual([
      ['lessons', { name: 'Lesson reminders', importance: 6 }],
      ['rides', { name: 'Ride alerts', importance: 6 }],
    ]);
    return { granted: true };
  });

  expect(await createNotifier().requestPermission()).toBe('granted');
});

test('cancels a reminder by id', async () => {
  await createNotifier().cancelReminder('lesson-1');

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['lesson-1']]);
});

test.each([
  ['getScheduledIds', ['scheduled']],
  ['getDeliveredIds', ['delivered']],
] as const)('%s lists identifiers', async (methodName, expectedIds) => {
  expect(await createNotifier()[methodName]()).toEqual(expectedIds);
});

test.each([
  ['android', 31, true],
  ['android', 30, false],
  ['ios', '26.0', false],
] as const)('hasExactAlarmSetting on %s %s is %s', (os, version, isExpected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createNotifier().hasExactAlarmSetting()).toBe(isExpected);
});

test('opens the exact alarm setting', async () => {
  await createNotifier().openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

describe('responses', () => {
  test('passes the launch response once, although it also arrives as an event', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

    createNotifier().subscribeToResponses(listener);
    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([['/start?lessonId=1']]);
  });

  test('clears and dismisses a handled response', () => {
    createNotifier().subscribeToResponses(jest.fn());

    emitResponse(RESPONSE);

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    expect(library.dismissNotificationAsync.mock.calls).toEqual([['lesson-1']]);
  });

  test('ignores a notification without a route', () => {
    const listener = jest.fn();
    createNotifier().subscribeToResponses(listener);

    emitResponse({ notification: { date: 1, request: { identifier: 'other', content: {} } } });

    expect(listener).not.toHaveBeenCalled();
  });
});
