import { useEffect } from 'react';

import { useServices } from '../common/AppEnvironment';

/** Deletes the exports and picked copies that an earlier launch left behind. */
export function useTemporaryFileCleanup(): void {
  const { fileExchange, logger } = useServices().context;
  useEffect(() => {
    fileExchange
      .deleteTemporaryFiles()
      .catch((error) => logger.logError('Deleting temporary files failed', error));
  }, [fileExchange, logger]);
}
