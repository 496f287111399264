import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '@/domain/time/duration';
import type { Formatter } from '@/ui/format/createFormatter';

/** Below this, a lesson after midnight is counted in hours too. */
const MAX_COUNTDOWN_HOURS = 12;

/** "Next · in 8 hours", or "On now" once the lesson has started. */
export function formatCountdown(
  startTimestampMs: number,
  timeMs: number,
  { formatCount }: Formatter,
): string {
  const minuteCount = Math.ceil((startTimestampMs - timeMs) / MS_PER_MINUTE);
  if (minuteCount <= 0) return 'On now';
  if (minuteCount < 60) return `Next · in ${formatCount(minuteCount, 'minute')}`;
  const hourCount = Math.round(minuteCount / 60);
  const dayCount = differenceInCalendarDays(startTimestampMs, timeMs);
  if (dayCount === 0 || hourCount < MAX_COUNTDOWN_HOURS) return `Next · in ${formatCount(hourCount, 'hour')}`;
  return `Next · in ${formatCount(dayCount, 'day')}`;
}

export function formatReminder(reminderMin: number, { formatDuration }: Formatter): string {
  return reminderMin === 0 ? 'No reminder' : `${formatDuration(reminderMin * SECONDS_PER_MINUTE)} before`;
}

export function formatRepeat(intervalWeeks: number): string {
  return intervalWeeks === 1 ? 'Every week' : `Every ${intervalWeeks} weeks`;
}
