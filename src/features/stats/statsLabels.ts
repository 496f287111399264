import type { Period } from '@/domain/stats/period';
import type { StatsMeasure } from '@/domain/stats/stats';
import { getLastDate, type CalendarUnit, type DateRange } from '@/domain/time/dateRange';
import { getYearText, haveSameYear, type LocalDate } from '@/domain/time/localDate';
import type { Formatter } from '@/ui/format/createFormatter';

export function formatMeasure(value: number, measure: StatsMeasure, formatter: Formatter): string {
  return measure === 'distanceM' ? formatter.formatDistance(value) : formatter.formatDuration(value);
}

/** "Wed 9 June", "7 Jun – 13 Jun", "June 2027" or "2027". A day or week outside the current year has its year. */
export function formatRange(
  range: DateRange,
  unit: CalendarUnit,
  today: LocalDate,
  { formatDate }: Formatter,
): string {
  if (unit === 'year') return getYearText(range.startDate);
  if (unit === 'month') return formatDate(range.startDate, 'monthYear');
  const lastDate = getLastDate(range);
  const isCurrentYear = haveSameYear(lastDate, today);
  if (lastDate === range.startDate) return formatDate(lastDate, isCurrentYear ? 'weekdayDayMonth' : 'full');
  const lastText = formatDate(lastDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  return `${formatDate(range.startDate, 'dayMonth')} – ${lastText}`;
}

export function formatPeriod(period: Period, today: LocalDate, formatter: Formatter): string {
  if (period.kind === 'all') return `Since ${formatter.formatDate(period.startDate, 'monthYear')}`;
  return formatRange(period, period.kind, today, formatter);
}
