import { Linking, Platform } from 'react-native';

import { LinkingSystemSettings } from './LinkingSystemSettings';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test("opens the app's settings page", async () => {
  await new LinkingSystemSettings().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the location services page on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await new LinkingSystemSettings().openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test("opens the app's settings page for location services on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await new LinkingSystemSettings().openLocationSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
