import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/ui/feedback/Toast';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { useTheme } from '@/ui/theme/useTheme';

import { useNativeViews } from '../common/AppEnvironment';
import { useTemporaryFileCleanup } from '../data/useTemporaryFileCleanup';
import { LockGate } from '../lock/LockGate';
import { renderScreenLayout } from './renderScreenLayout';
import { StartupGate } from './StartupGate';

export function RootLayout(): ReactNode {
  const { SafeAreaProvider } = useNativeViews();
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <StartupGate>
            <LockGate>
              <ToastHost>
                <SheetHost>
                  <RootStack />
                </SheetHost>
              </ToastHost>
            </LockGate>
          </StartupGate>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Every screen is a card: a native modal would cover the sheets, the lock and the app-switcher blur. */
function RootStack(): ReactNode {
  const { colorScheme, colors } = useTheme();
  useTemporaryFileCleanup();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      {/* From iOS 26, a swipe anywhere goes back by default, which would take over drags along a timeline. */}
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      />
    </ThemeProvider>
  );
}
