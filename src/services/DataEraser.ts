import { selectCalendarEventLinks } from '@/database/calendarEventRepository';
import {
  compactDatabase,
  deleteAllRows,
  selectRecordCounts,
  type RecordCounts,
} from '@/database/eraseDatabase';

import { DATA_TOPICS } from './ChangeNotifier';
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

  countRecords(): Promise<RecordCounts> {
    return selectRecordCounts(this.context.database);
  }

  /** Keeps premium and the lock. Rejects with `OpenRideError` during a ride. Safe to repeat after a rejection. */
  async deleteAllData(): Promise<DeletionResult> {
    const { database, changeNotifier, fileExchange } = this.context;
    await deleteAllRows(database);
    changeNotifier.publishChange(...DATA_TOPICS);
    // Before the calendar, which can be slow, so that ending the process early leaves no content behind.
    await compactDatabase(database);
    await fileExchange.deleteTemporaryFiles();
    await this.lessonScheduler.reconcileSchedule();
    return { leftoverEventCount: (await selectCalendarEventLinks(database)).length };
  }
}
