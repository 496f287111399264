import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GaitTotals } from '@/domain/gait/gait';

import { RADIUS } from '../theme/tokens';
import { describeGaitShares, getGaitShares } from './gaitLabels';
import { GaitSwatch } from './GaitSwatch';

interface GaitBarProps {
  durationSecByGait: GaitTotals;
  isGpsExpected?: boolean;
  height?: number;
}

/** The thin stacked bar of time per gait. */
export function GaitBar({ durationSecByGait, isGpsExpected, height = 6 }: GaitBarProps): ReactElement | null {
  const shares = getGaitShares(durationSecByGait).filter(({ percent }) => percent > 0);
  if (shares.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={describeGaitShares(durationSecByGait, isGpsExpected)}
      style={styles.bar}
    >
      {shares.map(({ gait, percent }) => (
        <GaitSwatch
          key={gait}
          gait={gait}
          style={{ flex: percent, height, minWidth: height, borderRadius: RADIUS.pill }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
});
