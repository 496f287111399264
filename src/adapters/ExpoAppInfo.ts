import Constants from 'expo-constants';

import type { AppInfo } from '@/ports/AppInfo';

export class ExpoAppInfo implements AppInfo {
  getVersion(): string {
    return Constants.expoConfig?.version ?? 'unknown';
  }
}
