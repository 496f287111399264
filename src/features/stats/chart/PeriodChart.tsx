import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGaitTotals, type Stats, type StatsBar, type StatsMeasure } from '@/domain/stats/stats';
import { containsDate } from '@/domain/time/dateRange';
import type { LocalDate } from '@/domain/time/localDate';
import { Button } from '@/ui/controls/Button';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { GaitLegend } from '@/ui/gait/GaitLegend';
import { useFontScale } from '@/ui/layout/useFontScale';
import { Text } from '@/ui/Text';
import { SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';

import { useServices } from '../../common/AppEnvironment';
import { openRideList } from '../openRideList';
import { RangeStepper } from '../RangeStepper';
import { formatMeasure, formatRange } from '../statsLabels';
import { BarChart, type ChartBar } from './BarChart';
import { getBarLabels, getValueAxis } from './chartAxes';

const MEASURE_CONTROL_WIDTH = 174;
const MEASURE_OPTIONS = [
  { value: 'rideDurationSec', label: 'Time' },
  { value: 'distanceM', label: 'Distance' },
] as const;

interface PeriodChartProps {
  stats: Stats;
  measure: StatsMeasure;
  today: LocalDate;
  onMeasureChange: (measure: StatsMeasure) => void;
}

/** The bars, and under them the gait split of the selected bar or of the whole period. */
export function PeriodChart({ stats, measure, today, onMeasureChange }: PeriodChartProps): ReactNode {
  const { period, bars, totals } = stats;
  const { haptics } = useServices().context;
  const formatter = useFormatter();
  const fontScale = useFontScale();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const shownTotals = selectedBar ?? totals;
  const shownRange = selectedBar ?? (period.kind === 'all' ? null : period);
  const countText = formatter.formatCount(shownTotals.rideCount, 'ride');
  const axisLabels = getBarLabels(period, bars, formatter);
  const largestValue = Math.max(...bars.map((bar) => bar[measure]));

  function createChartBar(bar: StatsBar, barIndex: number): ChartBar {
    const title = formatRange(bar, period.barUnit, today, formatter);
    const valueText = bar.rideCount === 0 ? 'No rides' : formatMeasure(bar[measure], measure, formatter);
    return {
      value: bar[measure],
      valueByGait: getGaitTotals(bar, measure),
      axisLabel: axisLabels[barIndex] ?? null,
      readout: `${title}: ${valueText}`,
      isCurrent: containsDate(bar, today),
    };
  }

  function selectBar(barIndex: number | null): void {
    haptics.playFeedback('selection');
    setSelectedIndex(barIndex);
  }

  return (
    <View style={styles.chart}>
      <BarChart
        label={`${measure === 'distanceM' ? 'Distance' : 'Ride time'} by ${period.barUnit}`}
        bars={bars.map(createChartBar)}
        axis={getValueAxis(largestValue, measure, formatter)}
        selectedIndex={selectedIndex}
        onSelect={selectBar}
      />
      {selectedIndex !== null && selectedBar && (
        // A bar's column can be narrower than a touch target.
        <RangeStepper
          title={formatRange(selectedBar, period.barUnit, today, formatter)}
          stepName="bar"
          hasPrevious={selectedIndex > 0}
          hasNext={selectedIndex < bars.length - 1}
          onStep={(direction) => selectBar(selectedIndex + direction)}
        />
      )}
      <View style={styles.controls}>
        {totals.distanceM > 0 ? (
          <SegmentedControl
            label="Measure"
            options={MEASURE_OPTIONS}
            value={measure}
            onChange={onMeasureChange}
            style={{ width: MEASURE_CONTROL_WIDTH * Math.min(fontScale, 1.3) }}
          />
        ) : (
          <Text variant="label" color="textSecondary">
            Gaits
          </Text>
        )}
        {shownTotals.rideCount > 0 && (
          <Button
            variant="text"
            label={countText}
            accessibilityLabel={`See ${countText}`}
            onPress={() => openRideList(shownRange)}
            style={styles.ridesButton}
          />
        )}
      </View>
      <GaitLegend
        valueByGait={getGaitTotals(shownTotals, measure)}
        formatValue={(value) => formatMeasure(value, measure, formatter)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: TOUCH_TARGET.compact },
  ridesButton: { marginLeft: 'auto' },
});
