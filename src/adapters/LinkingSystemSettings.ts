import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@/ports/SystemSettings';

export class LinkingSystemSettings implements SystemSettings {
  openAppSettings(): Promise<void> {
    return Linking.openSettings();
  }

  openLocationSettings(): Promise<void> {
    if (Platform.OS === 'android') return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    return Linking.openSettings();
  }
}
