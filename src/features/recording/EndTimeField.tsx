import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLocalDate } from '@/domain/time/localDate';
import { FieldError } from '@/ui/controls/FieldError';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useNativeViews, useServices } from '../common/AppEnvironment';

interface EndTimeFieldProps {
  value: Date;
  currentTimestampMs: number;
  error: string | null;
  onChange: (value: Date) => void;
}

export function EndTimeField({ value, currentTimestampMs, error, onChange }: EndTimeFieldProps): ReactNode {
  const { DateTimeInput } = useNativeViews();
  const { clock } = useServices().context;
  const formatter = useFormatter();
  const timestampMs = value.getTime();
  const localDate = getLocalDate(timestampMs, clock.getUtcOffsetMin(timestampMs));
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.label}>
          Ended
        </Text>
        <DateTimeInput
          mode="date"
          accessibilityLabel="End date"
          value={value}
          valueText={formatter.formatRelativeDate(localDate, currentTimestampMs, 'dayMonth')}
          onChange={onChange}
        />
        <DateTimeInput
          mode="time"
          accessibilityLabel="End time"
          value={value}
          valueText={formatter.formatTime(timestampMs)}
          onChange={onChange}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1 },
});
