import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { Screen } from '@/ui/layout/Screen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

/** For an unknown route, and for a known route whose record does not exist. */
export function NotFoundScreen({
  title = 'Off the bridleway',
  message = 'That link doesn’t lead anywhere in the app. Your rides are all still here.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        illustration="notFound"
        title={title}
        message={message}
        action={{ label: 'Go to your rides', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
