import { getLocalDate } from '@/domain/time/localDate';
import type { Clock } from '@/ports/Clock';

/** For example `horse-riding-log-2027-06-09.csv`, with today's date. */
export function createExportFileName(clock: Clock, extension: string): string {
  const nowMs = clock.getTimeMs();
  return `horse-riding-log-${getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs))}.${extension}`;
}
