import type { ReactNode } from 'react';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconComponent } from '@/ui/icons/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';

interface FilterChipProps {
  label: string;
  accessibilityLabel: string;
  isActive: boolean;
  /** Follows the label, and shows what a press does. */
  icon: IconComponent;
  onPress: () => void;
}

/** Unlike a selected `Chip`, an active filter stays a button: it opens its choices or removes itself. */
export function FilterChip({
  label,
  accessibilityLabel,
  isActive,
  icon,
  onPress,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isActive && styles.active]}
    >
      <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Icon icon={icon} size={16} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET.compact,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
