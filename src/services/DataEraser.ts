import {
  clearPendingDeletion,
  compactDatabase,
  deleteAllRows,
  isDeletionPending,
} from '@/database/eraseDatabase';
import { selectCalendarEventLinks } from '@/database/lessons/calendarEventRepository';

import { DATA_TOPICS } from './ChangeNotifier';
import { applyTimeout } from './concurrency/applyTimeout';
import { TEMPORARY_FILE_TIMEOUT_MS } from './files/fileTimeouts';
import type { LessonScheduler } from './lessons/LessonScheduler';
import type { ServiceContext } from './ServiceContext';

export interface DeletionResult {
  /** Events that the calendar refused to remove. Each later reconciliation tries them again. */
  leftoverEventCount: number;
}

/** "Delete all data". */
export class DataEraser {
  constructor(
    private readonly context: ServiceContext,
    private readonly lessonScheduler: LessonScheduler,
  ) {}

  /** Keeps premium and the lock. Rejects with `OpenRideError` during a ride. Safe to repeat after a rejection. */
  async deleteAllData(): Promise<DeletionResult> {
    const { database, changeNotifier } = this.context;
    await deleteAllRows(database);
    changeNotifier.publishChange(...DATA_TOPICS);
    await this.completePendingDeletion();
    await this.lessonScheduler.reconcileSchedule();
    return { leftoverEventCount: (await selectCalendarEventLinks(database)).length };
  }

  /** Removes deleted content from the files. Does nothing unless a deletion was committed and not completed. */
  async completePendingDeletion(): Promise<void> {
    const { clock, database, fileExchange } = this.context;
    if (!(await isDeletionPending(database))) return;
    await compactDatabase(database);
    await applyTimeout(fileExchange.deleteTemporaryFiles(), TEMPORARY_FILE_TIMEOUT_MS, clock);
    await clearPendingDeletion(database);
  }
}
