import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapProvider } from '@/ports/NativeViews';

/** Returns the providers of this build in order of preference. A Google map without a key crashes on mount. */
export function getMapProviders(): MapProvider[] {
  const providers: MapProvider[] = [];
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true) providers.push('google');
  if (Platform.OS === 'ios') providers.push('apple');
  return providers;
}
