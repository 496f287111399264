import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** 0..1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', minWidth: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
