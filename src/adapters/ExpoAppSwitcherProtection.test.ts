import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { ExpoAppSwitcherProtection } from './ExpoAppSwitcherProtection';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
])('on %s, setEnabled(%s) calls only %s', async (platform, isEnabled, expectedFunctionName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await new ExpoAppSwitcherProtection().setEnabled(isEnabled);

  const calledFunctions = Object.entries(screenCapture).filter(([, value]) => value.mock?.calls.length > 0);
  expect(calledFunctions.map(([name]) => name)).toEqual([expectedFunctionName]);
});
