import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorState } from '@/ui/feedback/ErrorState';
import { Screen } from '@/ui/layout/Screen';

import { useAppEnvironment } from '../common/AppEnvironment';

/** Replaces the whole app after an error during rendering. The services, and so a recording, keep running. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { services, nativeViews, onReady } = useAppEnvironment();

  useEffect(() => {
    services.context.logger.logError('Rendering failed', error);
    onReady?.();
  }, [error, onReady, services]);

  return (
    <nativeViews.SafeAreaProvider>
      <KeyboardProvider>
        <Screen>
          <ErrorState
            title="Something went wrong"
            message="This screen couldn’t be shown. Your rides are safe, and a ride in progress is still recording."
            onRetry={retry}
          />
        </Screen>
      </KeyboardProvider>
    </nativeViews.SafeAreaProvider>
  );
}
