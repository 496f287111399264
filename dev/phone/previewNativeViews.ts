import type { NativeViews } from '@/ports/NativeViews';

import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';

export const PREVIEW_NATIVE_VIEWS: NativeViews = {
  map: null,
  DateTimeInput: BrowserDateTimeInput,
  SafeAreaProvider: PhoneSafeAreaProvider,
};
