import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '../icons/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { type ColorName, RADIUS, TOUCH_TARGET } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'disc' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'disc',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      hitSlop={2}
      style={[styles.button, variant === 'disc' && styles.disc]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET.compact,
    height: TOUCH_TARGET.compact,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
