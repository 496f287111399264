import type { RideFilter } from '@/domain/ride/rideList';
import { shiftDate } from '@/domain/time/dateRange';
import { getYearText, haveSameMonth, haveSameYear } from '@/domain/time/localDate';
import type { DateFormatter } from '@/ui/format/createDateFormatter';

/** Names the days that the filter includes, as briefly as possible. `null` when it has no dates. */
export function describeDateRange(
  { startDate, endDate }: RideFilter,
  { formatDate }: DateFormatter,
): string | null {
  if (!endDate) return startDate ? `From ${formatDate(startDate, 'dayMonthYear')}` : null;

  const lastDate = shiftDate(endDate, 'day', -1);
  const lastText = formatDate(lastDate, 'dayMonthYear');
  if (!startDate) return `Up to ${lastText}`;
  if (startDate === lastDate) return lastText;

  const year = getYearText(startDate);
  const isWholeMonths = startDate.endsWith('-01') && endDate.endsWith('-01');
  if (startDate === `${year}-01-01` && lastDate === `${year}-12-31`) return year;
  if (isWholeMonths && haveSameMonth(startDate, lastDate)) return formatDate(startDate, 'monthYear');
  return `${formatDate(startDate, haveSameYear(startDate, lastDate) ? 'dayMonth' : 'dayMonthYear')} to ${lastText}`;
}
