import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import { ExpoAuthenticator } from './ExpoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

test.each([
  ['enrolled biometrics', true, SecurityLevel.BIOMETRIC_STRONG, 'biometrics'],
  ['an iOS lockout', true, SecurityLevel.SECRET, 'biometrics'],
  ['a passcode alone', false, SecurityLevel.SECRET, 'passcode'],
  ['no screen lock', false, SecurityLevel.NONE, 'none'],
])('reports the enrollment for %s', async (_title, isEnrolled, level, expectedEnrollment) => {
  jest.mocked(isEnrolledAsync).mockResolvedValue(isEnrolled);
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await new ExpoAuthenticator().getEnrollment()).toBe(expectedEnrollment);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
])('converts %j to %s', async (libraryResult, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue(libraryResult);

  expect(await new ExpoAuthenticator().authenticateRider('Unlock')).toBe(expectedResult);
});

test('allows the passcode as a fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await new ExpoAuthenticator().authenticateRider('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});
