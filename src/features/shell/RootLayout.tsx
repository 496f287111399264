import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useNativeViews } from '../common/AppEnvironment';

export function RootLayout(): ReactNode {
  const { SafeAreaProvider } = useNativeViews();
  return (
    <SafeAreaProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SafeAreaProvider>
  );
}
