import type { Adapters } from '@/ports/Adapters';

import { ClimateWeatherSource } from './climate/ClimateWeatherSource';
import { ConsoleLogger } from './ConsoleLogger';
import { ExpoAppInfo } from './ExpoAppInfo';
import { ExpoAppSwitcherProtection } from './ExpoAppSwitcherProtection';
import { ExpoAuthenticator } from './ExpoAuthenticator';
import { ExpoCalendar } from './ExpoCalendar';
import { ExpoFileExchange } from './ExpoFileExchange';
import { ExpoHaptics } from './ExpoHaptics';
import { ExpoIdGenerator } from './ExpoIdGenerator';
import { ExpoLocaleSource } from './ExpoLocaleSource';
import { ExpoNotifier } from './ExpoNotifier';
import { ExpoPhotoPicker } from './ExpoPhotoPicker';
import { ExpoSqliteDriver } from './ExpoSqliteDriver';
import { LinkingSystemSettings } from './LinkingSystemSettings';
import { LocalPremiumStore } from './LocalPremiumStore';
import { ExpoLocationSource } from './location/ExpoLocationSource';
import { NativeWatchLink } from './NativeWatchLink';
import { ReactNativeAppLifecycle } from './ReactNativeAppLifecycle';
import { SystemClock } from './SystemClock';

const DATABASE_FILE_NAME = 'horse-riding-log.db';

export function createPhoneAdapters(): Adapters {
  const appLifecycle = new ReactNativeAppLifecycle();
  const clock = new SystemClock();
  const logger = new ConsoleLogger();
  return {
    appInfo: new ExpoAppInfo(),
    appLifecycle,
    appSwitcherProtection: new ExpoAppSwitcherProtection(),
    authenticator: new ExpoAuthenticator(),
    calendar: new ExpoCalendar(),
    clock,
    fileExchange: new ExpoFileExchange(),
    haptics: new ExpoHaptics(logger),
    idGenerator: new ExpoIdGenerator(),
    localeSource: new ExpoLocaleSource(),
    locationSource: new ExpoLocationSource(appLifecycle),
    logger,
    notifier: new ExpoNotifier(logger),
    photoPicker: new ExpoPhotoPicker(),
    premiumStore: new LocalPremiumStore(),
    sqliteDriver: new ExpoSqliteDriver(DATABASE_FILE_NAME),
    systemSettings: new LinkingSystemSettings(),
    watchLink: new NativeWatchLink(),
    weatherSource: new ClimateWeatherSource(clock),
  };
}
