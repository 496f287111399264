import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeHaptics } from './FakeHaptics';
import { FakeLocaleSource } from './FakeLocaleSource';
import { FakeLocationSource } from './FakeLocationSource';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeSystemSettings } from './FakeSystemSettings';

/** The fakes that the dev entry, the tests and the Node tools have in common. */
export interface FakeDevice {
  appLifecycle: FakeAppLifecycle;
  haptics: FakeHaptics;
  localeSource: FakeLocaleSource;
  locationSource: FakeLocationSource;
  photoPicker: FakePhotoPicker;
  systemSettings: FakeSystemSettings;
}

export function createFakeDevice(): FakeDevice {
  return {
    appLifecycle: new FakeAppLifecycle(),
    haptics: new FakeHaptics(),
    localeSource: new FakeLocaleSource(),
    locationSource: new FakeLocationSource(),
    photoPicker: new FakePhotoPicker(),
    systemSettings: new FakeSystemSettings(),
  };
}
