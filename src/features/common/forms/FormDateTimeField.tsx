import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '@/domain/time/localDate';
import { FieldError } from '@/ui/controls/FieldError';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useNativeViews } from '../AppEnvironment';

interface FormDateTimeFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** A field that holds epoch milliseconds. */
  name: FieldPathByValue<Input, number>;
  label: string;
  /** Limits the calendar only. The form's schema must check the whole value. */
  maximumDate?: Date;
}

/** A date and a time in the phone's time zone, bound to one field. Screen readers hear "Date" and "Time". */
export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  maximumDate,
}: FormDateTimeFieldProps<Input, Output>): ReactNode {
  const { DateTimeInput } = useNativeViews();
  const { formatDate, formatTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const {
    field: { value: timestampMs, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const date = new Date(timestampMs);

  function changeDate(nextDate: Date): void {
    onChange(startOfMinute(nextDate).getTime());
  }

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={styles.inputs}>
        <DateTimeInput
          mode="date"
          accessibilityLabel="Date"
          value={date}
          valueText={formatDate(toLocalDate(date), isLargeText ? 'dayMonthYear' : 'full')}
          maximumDate={maximumDate}
          onChange={changeDate}
        />
        <DateTimeInput
          mode="time"
          accessibilityLabel="Time"
          value={date}
          valueText={formatTime(timestampMs)}
          onChange={changeDate}
        />
      </View>
      {error?.message ? <FieldError message={error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
