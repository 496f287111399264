import { format, isValid, parse } from 'date-fns';
import type { ChangeEvent, CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateTimeInputProps } from '@/ports/NativeViews';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/useTheme';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** A button like the iPhone's compact picker, under a transparent input that opens the browser's picker. */
export function BrowserDateTimeInput({
  mode,
  value,
  valueText,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors } = useTheme();
  const pattern = VALUE_PATTERNS[mode];

  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && mode === 'date' ? format(limit, pattern) : undefined;
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const dateText = mode === 'date' ? target.value : format(value, VALUE_PATTERNS.date);
    const timeText = mode === 'time' ? target.value : format(value, VALUE_PATTERNS.time);
    const nextValue = parse(
      `${dateText} ${timeText}`,
      `${VALUE_PATTERNS.date} ${VALUE_PATTERNS.time}`,
      value,
    );
    if (isValid(nextValue) && target.validity.valid) onChange(nextValue);
  }

  return (
    <View style={styles.target}>
      <Text aria-hidden style={[styles.value, { backgroundColor: colors.track }]}>
        {valueText}
      </Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={format(value, pattern)}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        onChange={handleChange}
        onClick={(event) => event.currentTarget.showPicker()}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, justifyContent: 'center' },
  value: {
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: 10,
  },
});
