import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** Says what happened, what is safe and what to do. */
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'That didn’t load',
  message = 'Everything you have saved is still on this phone.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
