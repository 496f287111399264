import type { ReactNode } from 'react';

import { Banner } from '@/ui/feedback/Banner';

/** Reports a failure in one part of a screen, whose other parts stay usable. */
export function RetryBanner({ message, onRetry }: { message: string; onRetry: () => unknown }): ReactNode {
  return (
    <Banner tone="error" message={message} action={{ label: 'Try again', onPress: () => void onRetry() }} />
  );
}
