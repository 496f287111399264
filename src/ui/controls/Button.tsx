import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../Text';
import { type ColorName, FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const COLORS_BY_VARIANT = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'textPrimary', fill: 'surface', outline: 'border' },
  tint: { content: 'accent', fill: 'accentTint' },
  outline: { content: 'accent', outline: 'accent' },
  /** For a button on an accent card. */
  inverse: { content: 'accent', fill: 'onAccent' },
  text: { content: 'accent' },
  /** The red text at the bottom of a screen, which opens a confirmation. */
  destructive: { content: 'error' },
  /** The red fill inside that confirmation. */
  destructiveFilled: { content: 'onError', fill: 'error' },
} satisfies Record<string, ButtonColors>;

/** `compact` is a pill inside a card, and `floating` a pill with a shadow over a list. */
type ButtonSize = 'compact' | 'regular' | 'floating' | 'saddle';

const CONTENT_BY_SIZE: Record<
  ButtonSize,
  { textVariant: TextVariant; iconSize: number; maxFontScale: number }
> = {
  compact: { textVariant: 'bodyStrong', iconSize: 18, maxFontScale: 1.4 },
  regular: { textVariant: 'button', iconSize: 20, maxFontScale: 1.6 },
  floating: { textVariant: 'button', iconSize: 20, maxFontScale: 1.4 },
  saddle: { textVariant: 'buttonLarge', iconSize: 24, maxFontScale: 1.3 },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  size?: ButtonSize;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, outline }: ButtonColors = COLORS_BY_VARIANT[variant];
  const { textVariant, iconSize, maxFontScale } = CONTENT_BY_SIZE[size];
  const isTextOnly = !fill && !outline;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        styles[size],
        isTextOnly && styles.textOnly,
        fill && { backgroundColor: colors[fill] },
        outline && { borderColor: colors[outline], borderWidth: fill ? 1 : 2 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} size={iconSize} color={content} />}
      <Text
        variant={isTextOnly ? 'bodyStrong' : textVariant}
        color={content}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TOUCH_TARGET.compact,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: TOUCH_TARGET.compact, borderRadius: RADIUS.pill },
  regular: { minHeight: 56, borderRadius: RADIUS.lg },
  floating: { minHeight: 56, borderRadius: RADIUS.pill, paddingHorizontal: 22, boxShadow: FLOATING_SHADOW },
  saddle: { minHeight: TOUCH_TARGET.saddle, borderRadius: RADIUS.lg },
  textOnly: { minHeight: TOUCH_TARGET.regular, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
