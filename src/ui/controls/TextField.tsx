import { type ReactElement, type Ref, use, useState } from 'react';
import { type StyleProp, type TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../icons/Icon';
import { useFontScale } from '../layout/useFontScale';
import { Text } from '../Text';
import { TextSystemContext } from '../TextSystemContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { FONT_FAMILY, TEXT_VARIANTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { FieldError } from './FieldError';

const MAX_FONT_SCALE = TEXT_VARIANTS.body.maxFontScale;
const MULTILINE_MIN_HEIGHT = 104;

/** Takes every `TextInput` prop: `inputMode` selects the keypad, and `multiline` makes a notes field. */
interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field but omits the message, for a narrow field whose caller shows a `FieldError`. */
  isErrorTextHidden?: boolean;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  unit?: string;
  icon?: IconComponent;
  /** A control at the end of the field, such as a clear button. */
  trailing?: ReactElement | null;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isErrorTextHidden = false,
  hint,
  unit,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { ScaledTextInput } = use(TextSystemContext);
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const multilineSize = { minHeight: MULTILINE_MIN_HEIGHT * Math.min(useFontScale(), MAX_FONT_SCALE) };
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        {icon && <Icon icon={icon} size={20} color="textSecondary" />}
        <ScaledTextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multilineInput, multilineSize]]}
          {...inputProps}
        />
        {unit !== undefined && <Text color="textSecondary">{unit}</Text>}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error && !isErrorTextHidden ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidFrame: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { lineHeight: 23, textAlignVertical: 'top' },
  trailing: { marginRight: -SPACING.md },
}));
