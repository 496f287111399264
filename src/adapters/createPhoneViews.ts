import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { NativeViews } from '@/ports/NativeViews';

import { captureNativeView } from './captureNativeView';
import { AndroidDateTimeInput } from './dateTime/AndroidDateTimeInput';
import { IosDateTimeInput } from './dateTime/IosDateTimeInput';
import { getMapProviders } from './map/getMapProviders';
import { NativeRouteMap } from './map/NativeRouteMap';

export function createPhoneViews(): NativeViews {
  const providers = getMapProviders();
  return {
    map: providers.length > 0 ? { providers, MapView: NativeRouteMap } : null,
    DateTimeInput: Platform.OS === 'android' ? AndroidDateTimeInput : IosDateTimeInput,
    SafeAreaProvider,
    captureView: captureNativeView,
  };
}
