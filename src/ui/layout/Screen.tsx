import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/tokens';
import { EdgeDivider } from './EdgeDivider';
import { ScreenScrollContext } from './ScreenScrollContext';
import { useScrollEdges } from './useScrollEdges';

/** The bottom padding that lets the end of a list scroll clear of `floatingAction`. */
export const FLOATING_ACTION_CLEARANCE = 88;

export interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right corner of the content. */
  floatingAction?: ReactNode;
  /** True scrolls the children, with side margins and gaps. False gives the whole area to a list. */
  isScrollable?: boolean;
  /** The edges to keep clear of system bars. */
  safeEdges?: readonly ('top' | 'bottom')[];
  children: ReactNode;
}

/** The frame of every screen. `TabScreen` and `StackScreen` add the two standard headers. */
export function Screen({
  header,
  footer,
  floatingAction,
  isScrollable = true,
  safeEdges = ['top', 'bottom'],
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isScrolled, isOverflowing, scrollViewProps } = useScrollEdges(SPACING.lg);
  const topInset = safeEdges.includes('top') ? insets.top : 0;
  const bottomInset = safeEdges.includes('bottom') ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  const contentEndPadding = floatingAction ? FLOATING_ACTION_CLEARANCE : SPACING.lg;
  return (
    <View
      style={[styles.screen, { paddingTop: topInset, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header}
      <View style={[styles.body, !isScrollable && { paddingBottom: contentInset }]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + SPACING.xxl}
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: contentInset + contentEndPadding }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <ScreenScrollContext value={scrollViewProps.onScroll}>{children}</ScreenScrollContext>
        )}
        {header && isScrolled ? <EdgeDivider /> : null}
        {floatingAction ? (
          <View style={[styles.floatingAction, { bottom: contentInset + SPACING.lg }]}>{floatingAction}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            {isOverflowing && <EdgeDivider />}
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  floatingAction: { position: 'absolute', right: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
