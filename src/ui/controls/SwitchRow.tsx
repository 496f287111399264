import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconComponent } from '../icons/Icon';
import { ListRow } from '../layout/ListRow';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MOTION_DURATION_MS, RADIUS } from '../theme/tokens';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 26;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A `ListCard` row that is one switch from edge to edge, so that a gloved thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
    }),
    [value],
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: '0 1px 3px rgba(20, 19, 15, 0.25)',
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
