import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GaitTotals } from '@/domain/gait/gait';

import { useFontScale } from '../layout/useFontScale';
import { Text } from '../Text';
import { getGaitLabel, getGaitShares } from './gaitLabels';
import { GaitSwatch } from './GaitSwatch';

const PERCENT_MIN_WIDTH = 46;

interface GaitLegendProps {
  /** Time or distance. */
  valueByGait: GaitTotals;
  formatValue: (value: number) => string;
}

/** The gait split over many rides. Each row's accessibility label has the form "Walk, 26 h 10 min, 55%". */
export function GaitLegend({ valueByGait, formatValue }: GaitLegendProps): ReactElement {
  const fontScale = useFontScale();
  // A few meters at a halt would read "0.0 km".
  const shares = getGaitShares(valueByGait).filter(({ value }) => formatValue(value) !== formatValue(0));
  return (
    <View>
      {shares.map(({ gait, value, percent }) => {
        const label = getGaitLabel(gait, false);
        const valueText = formatValue(value);
        return (
          <View
            key={gait}
            accessible
            role="group"
            aria-label={`${label}, ${valueText}, ${percent}%`}
            style={styles.row}
          >
            <GaitSwatch gait={gait} />
            <Text style={styles.label}>{label}</Text>
            <Text color="textSecondary" maxFontSizeMultiplier={1.3} isTabular>
              {valueText}
            </Text>
            <Text
              variant="bodyStrong"
              align="right"
              maxFontSizeMultiplier={1.3}
              isTabular
              style={{ minWidth: PERCENT_MIN_WIDTH * Math.min(fontScale, 1.3) }}
            >
              {percent}%
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingVertical: 4,
  },
  label: { flexGrow: 1, maxWidth: '90%' },
});
