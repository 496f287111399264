import type { PropsWithChildren } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DateTimeInputProps, NativeViews } from '@/ports/NativeViews';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function TestSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

/** Takes `2027-06-10` in date mode and `10:00` in time mode, and keeps the other part of `value`. */
function TestDateTimeInput({ mode, value, valueText, accessibilityLabel, onChange }: DateTimeInputProps) {
  function changeValue(text: string) {
    const [first = 0, second = 0, third = 0] = text.split(/[-:]/).map(Number);
    const nextValue = new Date(value);
    if (mode === 'date') nextValue.setFullYear(first, second - 1, third);
    else nextValue.setHours(first, second, 0, 0);
    onChange(nextValue);
  }
  return <TextInput aria-label={accessibilityLabel} value={valueText} onChangeText={changeValue} />;
}

export const TEST_NATIVE_VIEWS: NativeViews = {
  map: null,
  DateTimeInput: TestDateTimeInput,
  SafeAreaProvider: TestSafeAreaProvider,
  captureView: async () => 'file:///capture.png',
};
