import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FLOATING_SHADOW, MOTION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

/** Clears the tab bar with a floating button above it, and a screen's footer. */
const BOTTOM_OFFSET = 144;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that confirms a finished action. A failure belongs in a `Banner`, which stays. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastHost ancestor');
  return showToast;
}

/** Mounted once, around `SheetHost`, so that a toast shows above a sheet. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that a repeated message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const [showToast] = useState<ShowToast>(() => (message: string) => setToast({ message }));
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <View style={styles.host}>
        {children}
        <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          {toast && (
            <Animated.View
              entering={FadeInDown.duration(MOTION_DURATION_MS)}
              exiting={FadeOut.duration(MOTION_DURATION_MS)}
              style={styles.toast}
            >
              <Text role="status" variant="secondaryStrong" color="background" align="center">
                {toast.message}
              </Text>
            </Animated.View>
          )}
        </View>
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { flex: 1 },
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg + 2,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
}));
