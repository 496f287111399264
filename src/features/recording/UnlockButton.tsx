import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { Icon } from '@/ui/icons/Icon';
import { useBackButton } from '@/ui/sheet/useBackButton';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { MOTION_DURATION_MS, RADIUS, SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';

const HOLD_DURATION_MS = 1500;
// The fill shows how much longer to hold, so Reduce Motion does not skip it.
const HOLD_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Unlocks on a hold, or at once on a screen reader's activation. Android's back button is ignored meanwhile. */
export const UnlockButton = memo(function UnlockButton({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fillWidth = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  useAnnouncement('Screen locked');
  useBackButton(() => {});

  return (
    <Pressable
      role="button"
      aria-label="Unlock the screen"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onUnlock}
      onPressIn={() => progress.set(withTiming(1, HOLD_TIMING))}
      onPressOut={() => progress.set(withTiming(0, { duration: MOTION_DURATION_MS }))}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillWidth]} />
      <Icon icon={Lock} size={24} color="background" />
      <Text variant="buttonLarge" color="background" selectable={false}>
        Hold to unlock
      </Text>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.saddle,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.textPrimary,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.accent },
}));
