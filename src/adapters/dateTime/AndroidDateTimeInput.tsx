import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { DateTimeInputProps } from '@/ports/NativeViews';
import { Chip } from '@/ui/controls/Chip';

import { ExpoLocaleSource } from '../ExpoLocaleSource';

/** A button in front of the system's dialog. Android's time dialog ignores `minimumDate` and `maximumDate`. */
export function AndroidDateTimeInput({
  mode,
  value,
  valueText,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  function openDialog(): void {
    const { firstWeekday, uses24HourClock } = new ExpoLocaleSource().getPreferences();
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      firstDayOfWeek: firstWeekday,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Chip label={valueText} accessibilityLabel={`${accessibilityLabel}, ${valueText}`} onPress={openDialog} />
  );
}
