import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getMapProviders } from './getMapProviders';

jest.mock('expo-constants', () => ({ expoConfig: null }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { ios: true, android: false }, ['google', 'apple']],
  ['ios', { ios: false, android: true }, ['apple']],
  ['android', { ios: false, android: true }, ['google']],
  ['android', { ios: true, android: false }, []],
  ['android', undefined, []],
])('on %s with the keys %j returns %j', (platform, hasGoogleMapsKey, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.replaceProperty(Constants, 'expoConfig', { extra: { hasGoogleMapsKey } });

  expect(getMapProviders()).toEqual(expectedProviders);
});
