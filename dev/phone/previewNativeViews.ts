import { Platform } from 'react-native';

import { AndroidDateTimeInput } from '@/adapters/dateTime/AndroidDateTimeInput';
import { IosDateTimeInput } from '@/adapters/dateTime/IosDateTimeInput';
import type { NativeViews } from '@/ports/NativeViews';

import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { capturePreviewView } from './capturePreviewView';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';

export const PREVIEW_NATIVE_VIEWS: NativeViews = {
  map: null,
  DateTimeInput: Platform.select({
    android: AndroidDateTimeInput,
    ios: IosDateTimeInput,
    default: BrowserDateTimeInput,
  }),
  SafeAreaProvider: PhoneSafeAreaProvider,
  captureView: capturePreviewView,
};
