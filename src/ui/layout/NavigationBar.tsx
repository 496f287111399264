import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../Text';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useFontScale } from './useFontScale';
import { useIsLargeText } from './useIsLargeText';

const SIDE_MIN_WIDTH = 56;
const MAX_FONT_SCALE = 1.4;

interface BarActionProps {
  label: string;
  onPress: () => void;
  /** Replaces the label with a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export interface NavigationBarProps {
  title?: string;
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows "Cancel", for a form. */
  onCancel?: () => void;
  /** The text button at the end of the bar, such as Save or Edit. */
  action?: BarActionProps;
  /** Icon buttons at the end of the bar. */
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  onBack,
  onCancel,
  action,
  trailing,
}: NavigationBarProps): ReactElement {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  // The sides grow only to fit a text button.
  const sideScale = onCancel || action ? Math.min(fontScale, MAX_FONT_SCALE) : 1;
  const sideSize = { minWidth: SIDE_MIN_WIDTH * sideScale };
  return (
    <View style={styles.bar}>
      <View style={[styles.side, sideSize]}>
        {onBack && (
          <Touchable aria-label="Back" onPress={onBack} style={[styles.button, styles.backButton]}>
            <Icon icon={ChevronLeft} size={26} color="accent" />
          </Touchable>
        )}
        {onCancel && (
          <Touchable aria-label="Cancel" onPress={onCancel} style={styles.button}>
            <Text color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Cancel
            </Text>
          </Touchable>
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="cardTitle"
          numberOfLines={isLargeText ? 2 : 1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.endSide, sideSize]}>
        {trailing}
        {action && <BarAction {...action} />}
      </View>
    </View>
  );
}

function BarAction({ label, onPress, isBusy = false, isDisabled }: BarActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles.action]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    minHeight: 60,
  },
  // Sides of equal width center the title.
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  endSide: { justifyContent: 'flex-end' },
  button: {
    minWidth: TOUCH_TARGET.regular,
    minHeight: TOUCH_TARGET.regular,
    justifyContent: 'center',
  },
  backButton: { marginLeft: -SPACING.sm },
  action: { alignItems: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
});
