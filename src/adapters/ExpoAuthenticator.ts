import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator, Enrollment } from '@/ports/Authenticator';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export class ExpoAuthenticator implements Authenticator {
  async getEnrollment(): Promise<Enrollment> {
    // After too many failed scans, iOS lowers the level to SECRET although biometrics are still enrolled.
    if (await isEnrolledAsync()) return 'biometrics';
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
  }

  async authenticateRider(promptMessage: string): Promise<AuthenticationResult> {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  }
}
