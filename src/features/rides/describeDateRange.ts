import type { RideFilter } from '@/domain/ride/rideList';
import { MS_PER_DAY } from '@/domain/time/duration';
import { getLocalDate } from '@/domain/time/localDate';
import type { DateFormatter } from '@/ui/format/createDateFormatter';

/** Names the days that the filter includes, as briefly as possible. `null` when it has no dates. */
export function describeDateRange(
  { startDate, endDate }: RideFilter,
  { formatDate }: DateFormatter,
): string | null {
  if (!endDate) return startDate ? `From ${formatDate(startDate, 'dayMonthYear')}` : null;

  const lastDate = getLocalDate(Date.parse(endDate) - MS_PER_DAY, 0);
  const lastText = formatDate(lastDate, 'dayMonthYear');
  if (!startDate) return `Up to ${lastText}`;
  if (startDate === lastDate) return lastText;

  const year = startDate.slice(0, 4);
  const isWholeMonths = startDate.endsWith('-01') && endDate.endsWith('-01');
  if (startDate === `${year}-01-01` && lastDate === `${year}-12-31`) return year;
  if (isWholeMonths && lastDate.startsWith(startDate.slice(0, 7))) return formatDate(startDate, 'monthYear');
  return `${formatDate(startDate, lastDate.startsWith(year) ? 'dayMonth' : 'dayMonthYear')} to ${lastText}`;
}
