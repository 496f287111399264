import { useEffect } from 'react';

import { useServices } from '../common/AppEnvironment';

/** At launch, completes a "Delete all data" whose process ended early. After a failure the next launch retries. */
export function usePendingDeletion(): void {
  const { context, dataEraser } = useServices();
  useEffect(() => {
    dataEraser
      .completePendingDeletion()
      .catch((error: unknown) => context.logger.logError('completePendingDeletion failed', error));
  }, [context, dataEraser]);
}
