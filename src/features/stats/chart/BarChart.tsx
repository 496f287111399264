import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GaitTotals } from '@/domain/gait/gait';
import { Touchable } from '@/ui/controls/Touchable';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { FONT_FAMILY } from '@/ui/theme/typography';

import type { ValueAxis } from './chartAxes';
import { StackedBar } from './StackedBar';

const PLOT_HEIGHT = 148;
/** The strip above the plot, which holds the selected bar's value. */
const READOUT_HEIGHT = 32;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 56;

export interface ChartBar {
  value: number;
  valueByGait: GaitTotals;
  axisLabel: string | null;
  /** Names the bar for screen readers, and is shown above it while it is selected. */
  readout: string;
  /** Emphasizes `axisLabel`. */
  isCurrent: boolean;
}

interface BarChartProps {
  label: string;
  bars: readonly ChartBar[];
  axis: ValueAxis;
  selectedIndex: number | null;
  onSelect: (barIndex: number | null) => void;
}

/** Each bar's whole column is a button. Pressing the selected one clears the selection. */
export function BarChart({ label, bars, axis, selectedIndex, onSelect }: BarChartProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.chart}>
      <View style={styles.columns}>
        <View style={styles.grid}>
          {axis.labels.map((axisLabel) => (
            <View key={axisLabel} style={styles.gridline} />
          ))}
        </View>
        {bars.map((bar, barIndex) => {
          const isSelected = barIndex === selectedIndex;
          const isEmphasized = selectedIndex === null ? bar.isCurrent : isSelected;
          return (
            <Touchable
              key={barIndex}
              aria-label={bar.readout}
              aria-expanded={isSelected}
              onPress={() => onSelect(isSelected ? null : barIndex)}
              style={styles.column}
            >
              {isSelected && <View style={styles.pointer} />}
              <View style={[styles.barSlot, selectedIndex !== null && !isSelected && styles.dimmed]}>
                <StackedBar
                  valueByGait={bar.valueByGait}
                  height={(bar.value / axis.maxValue) * PLOT_HEIGHT}
                />
              </View>
              <Text
                variant="caption"
                color={isEmphasized ? 'textPrimary' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={[styles.barLabel, isEmphasized && styles.emphasized]}
              >
                {bar.axisLabel}
              </Text>
            </Touchable>
          );
        })}
        {selectedIndex !== null && (
          // Spacers in the ratio of the bar's position keep the readout over its bar and inside the chart.
          <View aria-hidden style={styles.readoutRow}>
            <View style={{ flex: selectedIndex + 0.25 }} />
            <View style={styles.readout}>
              <Text variant="secondaryStrong" color="surface" maxFontSizeMultiplier={1.1} isTabular>
                {bars[selectedIndex]?.readout}
              </Text>
            </View>
            <View style={{ flex: bars.length - selectedIndex - 0.75 }} />
          </View>
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        {axis.labels.map((axisLabel) => (
          <Text
            key={axisLabel}
            variant="caption"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={1.1}
          >
            {axisLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: {
    flexDirection: 'row',
    gap: SPACING.sm,
    height: READOUT_HEIGHT + PLOT_HEIGHT + LABEL_HEIGHT,
  },
  columns: { flex: 1, flexDirection: 'row' },
  grid: {
    position: 'absolute',
    top: READOUT_HEIGHT,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  gridline: { height: 1, backgroundColor: colors.border },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: READOUT_HEIGHT / 2 },
  pointer: { flex: 1, width: 1.5, backgroundColor: colors.textPrimary },
  barSlot: { alignSelf: 'stretch', alignItems: 'center' },
  dimmed: { opacity: 0.35 },
  barLabel: {
    width: LABEL_WIDTH,
    maxWidth: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    paddingTop: 6,
    pointerEvents: 'none',
  },
  emphasized: { fontFamily: FONT_FAMILY.bold },
  readoutRow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  readout: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.sm - 4,
    backgroundColor: colors.textPrimary,
  },
  // Half a line above and below the plot centers each label on its gridline.
  axis: { justifyContent: 'space-between', marginTop: READOUT_HEIGHT - 8, height: PLOT_HEIGHT + 16 },
}));
