import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GaitTotals } from '@/domain/gait/gait';
import { getGaitShares } from '@/ui/gait/gaitLabels';
import { GaitSwatch } from '@/ui/gait/GaitSwatch';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';

/** Keeps a very short ride visible, and marks a bar without rides. */
const MIN_HEIGHT = 3;

/** One bar of `height` points, stacked by gait from the base up. */
export function StackedBar({ valueByGait, height }: { valueByGait: GaitTotals; height: number }): ReactNode {
  const styles = useStyles();
  const shares = getGaitShares(valueByGait);
  return (
    <View
      style={[styles.bar, { height: Math.max(height, MIN_HEIGHT) }, shares.length === 0 && styles.emptyBar]}
    >
      {shares
        .filter(({ percent }) => percent > 0)
        .map(({ gait, percent }) => (
          <GaitSwatch key={gait} gait={gait} style={[styles.share, { flex: percent }]} />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'column-reverse',
    gap: 1,
    width: '70%',
    maxWidth: 32,
    borderRadius: 4,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  emptyBar: { backgroundColor: colors.track },
  share: { borderRadius: 1.5 },
}));
