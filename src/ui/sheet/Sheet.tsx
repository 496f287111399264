import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, use } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { EdgeDivider } from '../layout/EdgeDivider';
import { useScrollEdges } from '../layout/useScrollEdges';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { IsScreenFocusedContext } from './IsScreenFocusedContext';
import { SheetPortal } from './SheetHost';
import { useBackButton } from './useBackButton';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the scrim and the system's back action. Omit it to force a choice. */
  onClose?: () => void;
  /** Set it to false when `footer` has a cancel button. */
  hasCloseButton?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet. Its children are mounted only while it is open and its screen is focused, and cannot read a
 * route's contexts.
 */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  const isScreenFocused = use(IsScreenFocusedContext);
  if (!isOpen || !isScreenFocused) return null;
  return (
    <SheetPortal>
      <SheetPanel {...panelProps} />
    </SheetPortal>
  );
}

// Reanimated skips the entering and exiting animations under the system's Reduce Motion setting.
function SheetPanel({
  title,
  onClose,
  hasCloseButton = true,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = insets.bottom + SPACING.md;
  const { isScrolled, isOverflowing, scrollViewProps } = useScrollEdges(SPACING.md);
  useAnnouncement(title);

  useBackButton(() => onClose?.());

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(MOTION_DURATION_MS)}
          exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
          style={[styles.panel, footer ? { paddingBottom: bottomPadding } : null]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {onClose && hasCloseButton && (
              <View style={styles.closeButton}>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
            )}
          </View>
          <View style={styles.dividerAnchor}>{isScrolled && <EdgeDivider />}</View>
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={[
              styles.content,
              footer ? null : { paddingBottom: bottomPadding + SPACING.md },
            ]}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={styles.footer}>
              {isOverflowing && <EdgeDivider />}
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
    overflow: 'hidden',
  },
  dividerAnchor: { zIndex: 1 },
  scroller: { flexGrow: 0 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  closeButton: { marginTop: -6, marginBottom: -2 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
