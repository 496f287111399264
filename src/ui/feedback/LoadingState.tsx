import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '../Text';
import { MOTION_DURATION_MS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Most queries finish within this delay, so the spinner does not flash. */
const APPEARANCE_DELAY_MS = 200;

interface LoadingStateProps {
  label?: string;
  /** One line, for the body of a card. */
  isInline?: boolean;
}

export function LoadingState({ label = 'Loading', isInline = false }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS).duration(MOTION_DURATION_MS)}
      style={isInline ? styles.inline : styles.container}
    >
      <ActivityIndicator aria-hidden size={isInline ? 'small' : 'large'} color={colors.accent} />
      <Text variant="secondary" color="textSecondary" align="center">
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 48 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
