import { Platform } from 'react-native';

import { ClimateWeatherSource } from '@/adapters/climate/ClimateWeatherSource';
import { ConsoleLogger } from '@/adapters/ConsoleLogger';
import { ExpoFileExchange } from '@/adapters/ExpoFileExchange';
import { ExpoIdGenerator } from '@/adapters/ExpoIdGenerator';
import { ExpoLocaleSource } from '@/adapters/ExpoLocaleSource';
import { ExpoPhotoPicker } from '@/adapters/ExpoPhotoPicker';
import { ExpoSqliteDriver } from '@/adapters/ExpoSqliteDriver';
import type { TimeRange } from '@/domain/time/duration';
import { createServices, type Services } from '@/services/createServices';

import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { BrowserFileExchange } from './BrowserFileExchange';
import { FakeWatch } from '../watch/FakeWatch';
import { FaultySqliteDriver } from './FaultySqliteDriver';
import { FaultyWeatherSource } from './FaultyWeatherSource';
import { GpsPlayback } from './GpsPlayback';
import { PreviewStorage } from './PreviewStorage';
import { PreviewTime } from './PreviewTime';

/** Differs from the app's own file, so that the preview on a phone never touches real rides. */
export const PREVIEW_DATABASE_FILE_NAME = 'preview.db';

/** The app's services on a fake phone with real SQLite, and the parts that the control panel operates. */
export interface Preview {
  device: FakeDevice;
  display: { fontScale: number };
  gps: GpsPlayback;
  services: Services;
  sqliteDriver: FaultySqliteDriver;
  storage: PreviewStorage;
  time: PreviewTime;
  watch: FakeWatch;
  weatherSource: FaultyWeatherSource;
}

/** Lists the state that a real phone keeps when the app restarts. */
function persistPhoneState({ device, display, gps, storage, watch, weatherSource }: Preview): void {
  storage.persistFields('authenticator', device.authenticator, ['enrollment', 'result']);
  storage.persistFields('display', display, ['fontScale']);
  storage.persistFields('gps', gps, ['kind', 'seed', 'signal']);
  storage.persistFields('location', device.locationSource, [
    'access',
    'permissionAnswer',
    'areUpdatesStarted',
  ]);
  storage.persistFields('notifications', device.notifier, [
    'permission',
    'permissionAnswer',
    'isExactAlarmSettingAvailable',
    'scheduledReminders',
    'deliveredNotifications',
  ]);
  storage.persistFields('calendar', device.calendar, [
    'permission',
    'permissionAnswer',
    'hasWritableCalendar',
    'events',
    'lastEventNumber',
  ]);
  storage.persistFields('premium', device.premiumStore, ['isEntitled', 'behavior']);
  storage.persistFields('watch', watch, ['workout', 'status', 'stoppedRideId', 'isHealthAllowed']);
  storage.persistFields('watchLink', device.watchLink, [
    'state',
    'inbox',
    'lastEntryNumber',
    'queuedForPhone',
    'queuedForWatch',
  ]);
  storage.persistFields('weather', weatherSource, ['isFailing']);
}

/** Plays the part of the location task and of the position watcher. */
async function deliverFixes({ device, gps, services }: Preview, range: TimeRange): Promise<void> {
  const rideStartTimestampMs = services.recorder.status.getSnapshot()?.startTimestampMs ?? null;
  const fixes = gps.getFixes(range, rideStartTimestampMs);
  const latestFix = fixes.at(-1);
  if (!latestFix) return;
  device.locationSource.emitPosition(latestFix);
  if (!device.locationSource.areUpdatesStarted) return;
  // Before the recorder has restored its ride, the position is unknown. An empty batch makes it restore.
  await services.recorder.recordLocations(rideStartTimestampMs === null ? [] : fixes);
}

async function deliverHeartRate({ device, services, watch }: Preview): Promise<void> {
  watch.emitDueSamples();
  if (device.watchLink.inbox.length > 0) await services.watch.sync.synchronize();
}

export function createPreview(): Preview {
  const storage = new PreviewStorage();
  const time = new PreviewTime(storage);
  const device = createFakeDevice();
  const weatherSource = new FaultyWeatherSource(new ClimateWeatherSource(time.clock));
  const sqliteDriver = new FaultySqliteDriver(new ExpoSqliteDriver(PREVIEW_DATABASE_FILE_NAME));
  // Before any service can open the database.
  storage.persistFields('sqlite', sqliteDriver, ['openBehavior']);
  const services = createServices({
    ...device,
    clock: time.clock,
    fileExchange: Platform.OS === 'web' ? new BrowserFileExchange() : new ExpoFileExchange(),
    idGenerator: new ExpoIdGenerator(),
    localeSource: new ExpoLocaleSource(),
    logger: new ConsoleLogger(),
    photoPicker: new ExpoPhotoPicker(),
    sqliteDriver,
    weatherSource,
  });
  const preview = {
    device,
    display: { fontScale: 1 },
    gps: new GpsPlayback(device.locationSource),
    services,
    sqliteDriver,
    storage,
    time,
    watch: new FakeWatch(device.watchLink, time.clock, services.context.idGenerator),
    weatherSource,
  };
  // Before the stored link state applies, so that the panel can leave the Android state without a restart.
  void services.watch.sync.startSync();
  persistPhoneState(preview);
  // A phone delivers reminders while the app is closed.
  device.notifier.deliverDueReminders(time.clock.getTimeMs());
  time.addStepListener((range) => deliverFixes(preview, range));
  time.addStepListener((range) => device.notifier.deliverDueReminders(range.endTimestampMs));
  time.addStepListener(() => deliverHeartRate(preview));
  return preview;
}
