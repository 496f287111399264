import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemName } from '@/domain/stable/stable';
import type { PersonalBest, Stats } from '@/domain/stats/stats';
import { containsDate } from '@/domain/time/dateRange';
import { haveSameYear, type LocalDate } from '@/domain/time/localDate';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import type { Formatter } from '@/ui/format/createFormatter';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { formatMeasure } from './statsLabels';

const ROW_BY_MEASURE = {
  rideDurationSec: { title: 'Longest ride', icon: Timer },
  distanceM: { title: 'Furthest', icon: Route },
  longestCanterSec: { title: 'Longest canter', icon: Wind },
};

function formatBest({ measure, value }: PersonalBest, formatter: Formatter): string {
  if (measure === 'longestCanterSec') return formatter.formatStopwatch(Math.round(value));
  return formatMeasure(value, measure, formatter);
}

export function BestsCard({ stats, today }: { stats: Stats; today: LocalDate }): ReactNode {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { horses } = useStable();
  const { period } = stats;
  const [scope, setScope] = useState('period');
  const scopeOptions = [
    { value: 'period', label: `${containsDate(period, today) ? 'This' : 'That'} ${period.kind}` },
    { value: 'allTime', label: 'All time' },
  ];
  const bests = scope === 'period' ? stats.bests : stats.allTimeBests;

  function renderBest(best: PersonalBest): ReactNode {
    const { title, icon } = ROW_BY_MEASURE[best.measure];
    const isCurrentYear = haveSameYear(best.localDate, today);
    const dateText = formatter.formatDate(best.localDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
    const subtitle = [getItemName(horses, best.horseId), dateText].filter(Boolean).join(' · ');
    const valueText = formatBest(best, formatter);
    return (
      <ListRow
        key={best.measure}
        icon={isLargeText ? undefined : icon}
        title={title}
        subtitle={isLargeText ? `${valueText}\n${subtitle}` : subtitle}
        accessibilityLabel={`${title}, ${valueText}, ${subtitle}`}
        trailing={
          !isLargeText && (
            <Text variant="bodyStrong" isTabular>
              {valueText}
            </Text>
          )
        }
        hasChevron
        onPress={() => router.navigate(`/ride/${best.rideId}`)}
      />
    );
  }

  return (
    <Card title="Personal bests">
      {period.kind !== 'all' && (
        <SegmentedControl
          label="Personal bests of"
          options={scopeOptions}
          value={scope}
          onChange={setScope}
        />
      )}
      <View style={styles.rows}>{bests.map(renderBest)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The rows bring their own padding.
  rows: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
