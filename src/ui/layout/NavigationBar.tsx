import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../Text';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';

const SIDE_MIN_WIDTH = 56;

export interface NavigationBarProps {
  title?: string;
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows "Cancel", for a form. */
  onCancel?: () => void;
  /** The text button at the end of the bar, such as Save or Edit. */
  action?: { label: string; onPress: () => void; isBusy?: boolean; isDisabled?: boolean };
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
  const { fontScale } = useWindowDimensions();
  const sideSize = { minWidth: SIDE_MIN_WIDTH * fontScale };
  return (
    <View style={styles.bar}>
      <View style={[styles.side, sideSize]}>
        {onBack && (
          <Touchable aria-label="Back" onPress={onBack} style={[styles.leadingButton, styles.backButton]}>
            <Icon icon={ChevronLeft} size={26} color="accent" />
          </Touchable>
        )}
        {onCancel && (
          <Touchable aria-label="Cancel" onPress={onCancel} style={styles.leadingButton}>
            <Text color="accent" maxFontSizeMultiplier={1.4}>
              Cancel
            </Text>
          </Touchable>
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.endSide, sideSize]}>
        {trailing}
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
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
  leadingButton: {
    minWidth: TOUCH_TARGET.regular,
    minHeight: TOUCH_TARGET.regular,
    justifyContent: 'center',
  },
  backButton: { marginLeft: -SPACING.sm },
  action: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
});
