import { FakeAppInfo } from './FakeAppInfo';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAppSwitcherProtection } from './FakeAppSwitcherProtection';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeCalendar } from './FakeCalendar';
import { FakeHaptics } from './FakeHaptics';
import { FakeLocaleSource } from './FakeLocaleSource';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeNotifier } from './FakeNotifier';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePremiumStore } from './FakePremiumStore';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeWatchLink } from './FakeWatchLink';

/** The fakes that the dev entry, the tests and the Node tools have in common. */
export interface FakeDevice {
  appInfo: FakeAppInfo;
  appLifecycle: FakeAppLifecycle;
  appSwitcherProtection: FakeAppSwitcherProtection;
  authenticator: FakeAuthenticator;
  calendar: FakeCalendar;
  haptics: FakeHaptics;
  localeSource: FakeLocaleSource;
  locationSource: FakeLocationSource;
  notifier: FakeNotifier;
  photoPicker: FakePhotoPicker;
  premiumStore: FakePremiumStore;
  systemSettings: FakeSystemSettings;
  watchLink: FakeWatchLink;
}

export function createFakeDevice(): FakeDevice {
  return {
    appInfo: new FakeAppInfo(),
    appLifecycle: new FakeAppLifecycle(),
    appSwitcherProtection: new FakeAppSwitcherProtection(),
    authenticator: new FakeAuthenticator(),
    calendar: new FakeCalendar(),
    haptics: new FakeHaptics(),
    localeSource: new FakeLocaleSource(),
    locationSource: new FakeLocationSource(),
    notifier: new FakeNotifier(),
    photoPicker: new FakePhotoPicker(),
    premiumStore: new FakePremiumStore(),
    systemSettings: new FakeSystemSettings(),
    watchLink: new FakeWatchLink(),
  };
}
