import { truncateWriteAheadLog } from '@/database/sqlite/truncateWriteAheadLog';

import type { ServiceContext } from './ServiceContext';

/** Never rejects: the change is committed, so the rider must not be told that it failed. */
export async function truncateLogAfterCommit({ database, logger }: ServiceContext): Promise<void> {
  await truncateWriteAheadLog(database).catch((error) => logger.logError('Checkpoint failed', error));
}
