import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherProtection } from '@/ports/AppSwitcherProtection';

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs the preview. Android has only FLAG_SECURE, which blanks it and also blocks screenshots. */
export class ExpoAppSwitcherProtection implements AppSwitcherProtection {
  setEnabled(isEnabled: boolean): Promise<void> {
    if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
}
