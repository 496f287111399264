import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateTimeInputProps } from '@/ports/NativeViews';
import { useTheme } from '@/ui/theme/useTheme';

/** The system's compact picker, which draws its own button and popover. */
export function IosDateTimeInput({
  mode,
  value,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      display="compact"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accessibilityLabel={accessibilityLabel}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
