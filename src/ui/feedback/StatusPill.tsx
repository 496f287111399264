import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../Text';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { COLORS_BY_TONE, type Tone } from './tone';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconComponent;
}

export function StatusPill({ label, tone = 'info', icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon ? (
        <Icon icon={icon} size={14} color={content} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[content] }]} />
      )}
      <Text variant="secondaryStrong" color={content} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  label: { flexShrink: 1, fontSize: 13 },
});
