import { createBackupBytes, createFilledPhone } from '../builders/buildBackup';
import { buildRideGpx } from '../builders/buildGpx';
import { insertTestRide } from '../builders/buildRide';
import { saveTestLesson } from '../builders/saveTestLesson';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import type { TestServices } from '../createTestServices';
import { pressButton, runOutsideUi, typeText } from '../renderApp';

/** A way through the app that calls each of its methods. */
export interface PortScenario {
  url: string;
  arrange?: (phone: TestServices) => unknown;
  act?: (phone: TestServices) => Promise<unknown>;
  /** Methods that must not keep the screen waiting. */
  methodNames?: string[];
  /** Methods that wait for the rider, without a timeout. */
  dialogMethodNames?: string[];
  /** The buttons that leave the screen while a dialog method is pending. */
  exitButtonNames?: string[];
}

function insertRide(phone: TestServices) {
  return insertTestRide(phone, { id: 'ride' });
}

async function linkWatch({ settings, watch }: TestServices) {
  await settings.updateSettings({ isPremium: true, isWatchLinked: true });
  await watch.sync.startSync();
}

async function selectBackup({ fileExchange }: TestServices) {
  fileExchange.selectFile('log.ridelog', await createBackupBytes(await createFilledPhone()));
}

export const PORT_SCENARIOS: PortScenario[] = [
  { url: '/', methodNames: ['sqliteDriver.openConnection'] },
  {
    url: '/',
    arrange: ({ settings }) => settings.updateSettings({ isLockEnabled: true }),
    methodNames: [
      'appSwitcherProtection.setEnabled',
      'authenticator.getEnrollment',
      'authenticator.authenticateRider',
    ],
  },
  {
    url: '/start',
    act: () => pressButton('Start'),
    methodNames: ['locationSource.getAccess', 'locationSource.startUpdates'],
    dialogMethodNames: ['locationSource.requestAccess'],
    exitButtonNames: ['Cancel'],
  },
  {
    url: '/start',
    arrange: ({ locationSource }) => locationSource.requestAccess(),
    methodNames: ['locationSource.watchPosition'],
  },
  {
    url: '/recording',
    arrange: (phone) => startTestRide({}, phone),
    act: async (phone) => {
      await runOutsideUi(() => playSteadyTrack(phone, { speedMps: 1.5, durationSec: 70 }));
      await pressButton('Finish');
      await pressButton('Save ride');
    },
    methodNames: ['weatherSource.getCurrentWeather', 'locationSource.stopUpdates'],
  },
  {
    url: '/recording',
    arrange: (phone) => {
      phone.locationSource.permissionAnswer = 'denied';
      return startTestRide({}, phone);
    },
    act: () => pressButton('Open phone settings'),
    methodNames: ['systemSettings.openAppSettings'],
  },
  {
    url: '/recording',
    arrange: (phone) => {
      phone.locationSource.access = { permission: 'always', isPrecise: true, areServicesEnabled: false };
      return startTestRide({}, phone);
    },
    act: () => pressButton('Open phone settings'),
    methodNames: ['systemSettings.openLocationSettings'],
  },
  {
    url: '/lesson/new',
    act: () => pressButton('Save'),
    methodNames: [
      'calendar.getPermission',
      'calendar.getWritableCalendarId',
      'calendar.findEvents',
      'calendar.createEvent',
      'notifier.getPermission',
      'notifier.getDeliveredIds',
      'notifier.getScheduledIds',
      'notifier.scheduleReminder',
    ],
    dialogMethodNames: ['calendar.requestPermission', 'notifier.requestPermission'],
    exitButtonNames: ['Cancel'],
  },
  {
    url: '/lesson/lesson',
    arrange: (phone) => saveTestLesson(phone, { id: 'lesson' }),
    act: () => pressButton('Save'),
    methodNames: ['calendar.getEvent', 'calendar.updateEvent'],
  },
  {
    url: '/lesson/new',
    arrange: (phone) => {
      phone.notifier.isExactAlarmSettingAvailable = true;
    },
    act: () => pressButton('Check the setting'),
    methodNames: ['notifier.openExactAlarmSettings'],
  },
  {
    url: '/settings/delete-all',
    arrange: async (phone) => {
      await saveTestLesson(phone);
      phone.notifier.deliveredNotifications.push(phone.notifier.scheduledReminders[0]);
    },
    act: async () => {
      await typeText(/to confirm/, 'DELETE');
      await pressButton('Delete everything');
    },
    methodNames: [
      'calendar.deleteEvent',
      'notifier.cancelReminder',
      'notifier.dismissNotification',
      'fileExchange.deleteTemporaryFiles',
    ],
  },
  {
    url: '/settings',
    act: async () => {
      await pressButton(/^Link watch/);
      await pressButton('Unlock Premium');
    },
    methodNames: ['premiumStore.purchasePremium'],
  },
  {
    url: '/settings',
    act: () => pressButton('Restore purchase'),
    methodNames: ['premiumStore.restorePremium'],
  },
  {
    url: '/settings/watch',
    arrange: ({ settings }) => settings.updateSettings({ isPremium: true }),
    act: () => pressButton('Link watch'),
    dialogMethodNames: ['watchLink.requestHealthAccess'],
    exitButtonNames: ['Back'],
  },
  {
    url: '/start',
    arrange: linkWatch,
    act: async ({ watchLink }) => {
      await pressButton('Start');
      await runOutsideUi(() => watchLink.sendToPhone('{}', 'live'));
    },
    methodNames: [
      'watchLink.readInbox',
      'watchLink.removeInboxEntry',
      'watchLink.sendMessage',
      'watchLink.launchWatchApp',
    ],
  },
  {
    url: '/',
    arrange: (phone) => saveTestLesson(phone, { id: 'lesson' }),
    act: ({ appLifecycle, clock, watch }) =>
      runOutsideUi(async () => {
        appLifecycle.setState('background');
        await watch.pendingLessons.setLesson('lesson', clock.getTimeMs());
        appLifecycle.setState('active');
      }),
    methodNames: ['notifier.showNotification'],
  },
  {
    url: '/horse/horse',
    arrange: ({ stable }) =>
      stable.saveItem('horse', 'horse', { name: 'Biscuit', breed: '', coatColor: '', notes: '' }),
    act: () => pressButton('Add photo'),
    dialogMethodNames: ['photoPicker.pickSquarePhoto'],
    exitButtonNames: ['Back'],
  },
  {
    url: '/import',
    arrange: ({ fileExchange }) => fileExchange.selectFile('hack.gpx', buildRideGpx()),
    act: () => pressButton('Choose GPX files'),
    methodNames: ['pickedFile.readText', 'fileExchange.deletePickedCopies'],
    dialogMethodNames: ['fileExchange.pickFiles'],
    exitButtonNames: ['Back'],
  },
  {
    url: '/data',
    arrange: selectBackup,
    act: () => pressButton(/^Restore a backup/),
    methodNames: ['pickedFile.readFirstBytes', 'pickedFile.copyToDatabaseFile'],
  },
  {
    url: '/data',
    arrange: selectBackup,
    act: async () => {
      await pressButton(/^Restore a backup/);
      await pressButton('Restore');
    },
    methodNames: ['fileExchange.deletePickedCopies'],
  },
  {
    url: '/data',
    arrange: insertRide,
    act: () => pressButton('Back up now'),
    methodNames: ['fileExchange.createExportDatabaseFile'],
    dialogMethodNames: ['exportDatabaseFile.shareFile'],
    exitButtonNames: ['Back'],
  },
  {
    url: '/data',
    arrange: insertRide,
    act: ({ sqliteDriver }) => {
      sqliteDriver.failAllWrites();
      return pressButton('Back up now');
    },
    methodNames: ['exportDatabaseFile.deleteFile'],
  },
  {
    url: '/data',
    arrange: insertRide,
    act: () => pressButton(/^Export a spreadsheet/),
    dialogMethodNames: ['fileExchange.shareText'],
    exitButtonNames: ['Back'],
  },
  {
    url: '/ride/ride/share',
    arrange: insertRide,
    act: () => pressButton('Share picture'),
    dialogMethodNames: ['fileExchange.shareImage'],
    exitButtonNames: ['Back'],
  },
];

/** These can neither reject nor hang. Those that a ride calls are made to throw during one. */
export const SYNCHRONOUS_METHOD_NAMES = [
  'appInfo.getVersion',
  'appLifecycle.getState',
  'appLifecycle.subscribe',
  'clock.getMonotonicTimeMs',
  'clock.getTimeMs',
  'clock.getUtcOffsetMin',
  'clock.startTimer',
  'haptics.playFeedback',
  'idGenerator.generateId',
  'localeSource.getPreferences',
  'logger.logError',
  'notifier.hasExactAlarmSetting',
  'notifier.subscribeToResponses',
  'watchLink.getState',
  'watchLink.subscribe',
];
