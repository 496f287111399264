import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Omit it for a chip that runs an action. */
  isSelected?: boolean;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. `label` names the group for screen readers. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET.compact,
    paddingHorizontal: SPACING.lg,
    borderRadius: TOUCH_TARGET.compact / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1, fontSize: 15 },
}));
