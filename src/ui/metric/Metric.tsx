import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinMetricParts, type MetricPart } from '../format/metricParts';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

const TEXT_VARIANT_BY_SIZE = { small: 'metricSmall', medium: 'metricMedium', large: 'metricLarge' } as const;

interface MetricProps {
  label: string;
  /** Parts from the formatter, or a figure without a unit. */
  value: readonly MetricPart[] | string;
  size?: keyof typeof TEXT_VARIANT_BY_SIZE;
}

/** A labeled figure. Its accessibility label has the form "Distance, 6.9 km". */
export function Metric({ label, value, size = 'small' }: MetricProps): ReactElement {
  const parts: readonly MetricPart[] = typeof value === 'string' ? [{ value }] : value;
  return (
    <View accessible role="group" aria-label={`${label}, ${joinMetricParts(parts)}`}>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <View style={styles.parts}>
        {parts.map((part, partIndex) => (
          <View key={partIndex} style={styles.part}>
            <Text variant={TEXT_VARIANT_BY_SIZE[size]}>{part.value}</Text>
            {part.unit !== undefined && (
              <Text variant="secondaryStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
                {part.unit}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Spreads metrics across the width, and wraps those that do not fit. */
export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  parts: { flexDirection: 'row', gap: SPACING.xs },
  part: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
