import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RideSums, Stats } from '@/domain/stats/stats';
import { containsDate } from '@/domain/time/dateRange';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Icon } from '@/ui/icons/Icon';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { RideSumMetrics } from '../common/rides/RideSumMetrics';
import { formatMeasure } from './statsLabels';

/** A smaller difference reads "Same". 81 m is the least that rounds to 0.1 in both km and miles. */
const MIN_DIFFERENCE_BY_SUM: RideSums = { rideDurationSec: 60, distanceM: 81, rideCount: 1 };

function Difference({ name, difference }: { name: keyof RideSums; difference: number }): ReactNode {
  const formatter = useFormatter();
  const amount = Math.abs(difference);
  if (amount < MIN_DIFFERENCE_BY_SUM[name]) {
    return (
      <Text variant="secondaryStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
        Same
      </Text>
    );
  }
  const isCount = name === 'rideCount';
  const text = isCount ? formatter.formatNumber(amount) : formatMeasure(amount, name, formatter);
  const isIncrease = difference > 0;
  const decreaseWord = isCount ? 'fewer' : 'less';
  const color = isIncrease ? 'accent' : 'textSecondary';
  return (
    <View
      accessible
      role="group"
      aria-label={`${text} ${isIncrease ? 'more' : decreaseWord}`}
      style={styles.difference}
    >
      <Icon icon={isIncrease ? ArrowUp : ArrowDown} size={14} color={color} />
      <Text variant="secondaryStrong" color={color} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}

/** The period's three totals, each with its change from the previous period. */
export function PeriodTotals({ stats, today }: { stats: Stats; today: LocalDate }): ReactNode {
  const { period, totals, previousTotals } = stats;
  if (!previousTotals) return <RideSumMetrics sums={totals} />;
  const baseline = containsDate(period, today)
    ? `this time last ${period.kind}`
    : `the ${period.kind} before`;
  return (
    <View style={styles.totals}>
      <RideSumMetrics
        sums={totals}
        renderFootnote={(name) => <Difference name={name} difference={totals[name] - previousTotals[name]} />}
      />
      <Text variant="secondary" color="textSecondary">
        Compared with {baseline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.xs },
  difference: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
