import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { parseRepeat } from '@/domain/lesson/lessonSchema';
import { getOccurrenceTimestamps } from '@/domain/lesson/lessonSeries';
import { toLocalDate } from '@/domain/time/localDate';
import { FieldError } from '@/ui/controls/FieldError';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useNativeViews, useServices } from '../common/AppEnvironment';
import { FormTextField } from '../common/forms/FormTextField';
import type { LessonFormControl } from './lessonFormControl';
import { formatRepeat } from './lessonLabels';

const INTERVAL_OPTIONS = [
  { value: 0, label: 'Never' },
  { value: 1, label: 'Weekly' },
  { value: 2, label: '2 weeks' },
];

/** On a lesson of a series, 0 leaves the series as it is. */
const SERIES_INTERVAL_OPTIONS = [{ value: 0, label: 'Keep' }, ...INTERVAL_OPTIONS.slice(1)];

const END_OPTIONS = [
  { value: 'count', label: 'After' },
  { value: 'date', label: 'On a date' },
];

interface RepeatFieldsProps {
  control: LessonFormControl;
}

function FieldLabel({ text }: { text: string }): ReactNode {
  return (
    <Text aria-hidden variant="label" color="textSecondary">
      {text}
    </Text>
  );
}

function UntilDateField({ control }: RepeatFieldsProps): ReactNode {
  const { DateTimeInput } = useNativeViews();
  const { formatDate } = useFormatter();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'repeatUntilTimestampMs' });
  return (
    <>
      <View style={styles.dateInput}>
        <DateTimeInput
          mode="date"
          accessibilityLabel="Repeat until"
          value={new Date(value)}
          valueText={formatDate(toLocalDate(value), 'full')}
          onChange={(date) => onChange(date.getTime())}
        />
      </View>
      {error?.message ? <FieldError message={error.message} /> : null}
    </>
  );
}

function RepeatSummary({ control }: RepeatFieldsProps): ReactNode {
  const { clock } = useServices().context;
  const { formatCount, formatDate } = useFormatter();
  const [startTimestampMs, repeatIntervalWeeks, repeatEnd, repeatCountText, repeatUntilTimestampMs] =
    useWatch({
      control,
      name: [
        'startTimestampMs',
        'repeatIntervalWeeks',
        'repeatEnd',
        'repeatCountText',
        'repeatUntilTimestampMs',
      ],
    });
  const repeat = parseRepeat(
    { startTimestampMs, repeatIntervalWeeks, repeatEnd, repeatCountText, repeatUntilTimestampMs },
    clock,
  );
  if (!repeat) return null;
  const lastTimestampMs = getOccurrenceTimestamps(startTimestampMs, repeat, clock).at(-1) ?? startTimestampMs;
  return (
    <Text variant="secondary" color="textSecondary">
      {formatCount(repeat.occurrenceCount, 'lesson')}, the last on{' '}
      {formatDate(toLocalDate(lastTimestampMs), 'full')}.
    </Text>
  );
}

/** `seriesIntervalWeeks` is the stored interval of a lesson that already repeats, and otherwise `null`. */
export function RepeatFields({
  control,
  seriesIntervalWeeks,
}: RepeatFieldsProps & { seriesIntervalWeeks: number | null }): ReactNode {
  const { field: intervalField } = useController({ control, name: 'repeatIntervalWeeks' });
  const { field: endField } = useController({ control, name: 'repeatEnd' });
  return (
    <>
      <View style={styles.field}>
        <FieldLabel
          text={seriesIntervalWeeks === null ? 'Repeat' : `Repeat · now ${formatRepeat(seriesIntervalWeeks)}`}
        />
        <SegmentedControl
          label="Repeat"
          options={seriesIntervalWeeks === null ? INTERVAL_OPTIONS : SERIES_INTERVAL_OPTIONS}
          value={intervalField.value}
          onChange={intervalField.onChange}
        />
      </View>
      {intervalField.value !== 0 && (
        <View style={styles.field}>
          <FieldLabel text="Ends" />
          <SegmentedControl
            label="Ends"
            options={END_OPTIONS}
            value={endField.value}
            onChange={endField.onChange}
          />
          {endField.value === 'count' ? (
            <FormTextField
              control={control}
              name="repeatCountText"
              label="Number of lessons"
              isLabelHidden
              unit="lessons"
              inputMode="numeric"
              selectTextOnFocus
            />
          ) : (
            <UntilDateField control={control} />
          )}
          <RepeatSummary control={control} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  dateInput: { flexDirection: 'row' },
});
