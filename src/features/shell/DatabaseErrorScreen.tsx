import type { ReactNode } from 'react';

import { NewerSchemaError } from '@/domain/errors';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ErrorState } from '@/ui/feedback/ErrorState';
import { Screen } from '@/ui/layout/Screen';

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactNode {
  return (
    <Screen>
      {error instanceof NewerSchemaError ? (
        <EmptyState
          illustration="update"
          title="Update the app"
          message="Your log was saved by a newer version of Horse Riding Log. It is untouched, and will open once you update."
        />
      ) : (
        <ErrorState
          title="Your log couldn’t be opened"
          message="Nothing has been changed or deleted. Free up some space or restart your phone, then try again. Don’t uninstall the app, as that would delete your rides."
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
