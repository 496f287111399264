import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

export const HORSE_OPTION_AVATAR_SIZE = 58;

interface HorseOptionProps {
  label: string;
  accessibilityLabel?: string;
  /** Omit it for an option that runs an action. */
  isSelected?: boolean;
  onPress: () => void;
  /** An avatar, or an icon for an action. */
  children: ReactNode;
}

/** A disc with a caption. A ring marks the selected horse, and a dashed outline an action. */
export function HorseOption({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  children,
}: HorseOptionProps): ReactNode {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  return (
    <Touchable
      role={isAction ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.disc, isAction && styles.actionDisc]}>{children}</View>
      </View>
      <Text
        variant={isSelected ? 'secondaryStrong' : 'secondary'}
        color={isAction ? 'textSecondary' : 'textPrimary'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Four fit in a row of the narrowest phone. A long name widens its option, so that no word is split.
  option: {
    minWidth: 72,
    maxWidth: 120,
    paddingHorizontal: 2,
    marginHorizontal: -3,
    alignItems: 'center',
    gap: SPACING.xs,
  },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADIUS.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  disc: {
    width: HORSE_OPTION_AVATAR_SIZE,
    height: HORSE_OPTION_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionDisc: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.pill,
    borderColor: colors.borderStrong,
  },
}));
