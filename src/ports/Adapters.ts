import type { AppInfo } from './AppInfo';
import type { AppLifecycle } from './AppLifecycle';
import type { AppSwitcherProtection } from './AppSwitcherProtection';
import type { Authenticator } from './Authenticator';
import type { Calendar } from './Calendar';
import type { Clock } from './Clock';
import type { FileExchange } from './FileExchange';
import type { Haptics } from './Haptics';
import type { IdGenerator } from './IdGenerator';
import type { LocaleSource } from './LocaleSource';
import type { LocationSource } from './LocationSource';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { PhotoPicker } from './PhotoPicker';
import type { PremiumStore } from './PremiumStore';
import type { SqliteDriver } from './SqliteDriver';
import type { SystemSettings } from './SystemSettings';
import type { WatchLink } from './WatchLink';
import type { WeatherSource } from './WeatherSource';

/** One implementation of each port. Each entry point builds its own set. */
export interface Adapters {
  appInfo: AppInfo;
  appLifecycle: AppLifecycle;
  appSwitcherProtection: AppSwitcherProtection;
  authenticator: Authenticator;
  calendar: Calendar;
  clock: Clock;
  fileExchange: FileExchange;
  haptics: Haptics;
  idGenerator: IdGenerator;
  localeSource: LocaleSource;
  locationSource: LocationSource;
  logger: Logger;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  premiumStore: PremiumStore;
  sqliteDriver: SqliteDriver;
  systemSettings: SystemSettings;
  watchLink: WatchLink;
  weatherSource: WeatherSource;
}
