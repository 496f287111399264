import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon, type IconComponent } from '@/ui/icons/Icon';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '@/ui/theme/tokens';

const REPEAT_INTERVAL_MS = 80;

export type StepDirection = 1 | -1;

interface StepperProps {
  decrementLabel: string;
  incrementLabel: string;
  onStep: (direction: StepDirection) => void;
  style?: StyleProp<ViewStyle>;
  /** The value, shown between the buttons. */
  children: ReactNode;
}

/** Minus and plus buttons that repeat while held. */
export function Stepper({
  decrementLabel,
  incrementLabel,
  onStep,
  style,
  children,
}: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.stepper, style]}>
      <StepButton icon={Minus} label={decrementLabel} onStep={() => onStep(-1)} />
      <View style={styles.value}>{children}</View>
      <StepButton icon={Plus} label={incrementLabel} onStep={() => onStep(1)} />
    </View>
  );
}

function StepButton({
  icon,
  label,
  onStep,
}: {
  icon: IconComponent;
  label: string;
  onStep: () => void;
}): ReactNode {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon icon={icon} size={18} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  value: { flexGrow: 1, alignItems: 'center' },
  button: {
    width: TOUCH_TARGET.compact,
    height: TOUCH_TARGET.compact,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
