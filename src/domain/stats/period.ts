import {
  containsDate,
  getCalendarRange,
  shiftDate,
  type CalendarUnit,
  type DateRange,
  type FirstWeekday,
} from '../time/dateRange';
import type { LocalDate } from '../time/localDate';

export type PeriodKind = 'week' | 'month' | 'year' | 'all';

export interface Period extends DateRange {
  kind: PeriodKind;
  /** The span of one bar in the chart. */
  barUnit: CalendarUnit;
}

export interface PeriodRequest {
  kind: PeriodKind;
  /** Any date in the period. `all` ignores it. */
  date: LocalDate;
  today: LocalDate;
  firstWeekday: FirstWeekday;
}

/** The dates of the first and the latest finished ride. */
export interface RideDateBounds {
  firstDate: LocalDate;
  latestDate: LocalDate;
}

const BAR_UNIT_BY_KIND = { week: 'day', month: 'week', year: 'month' } as const;
const MAX_MONTHLY_BAR_COUNT = 24;

/** A ride from a time zone further east can be dated after `today`. */
export function getLatestDate(today: LocalDate, bounds: RideDateBounds | null): LocalDate {
  return bounds && bounds.latestDate > today ? bounds.latestDate : today;
}

export function getPeriod(request: PeriodRequest, bounds: RideDateBounds | null): Period {
  const { kind, date, today, firstWeekday } = request;
  if (kind !== 'all') {
    return { kind, barUnit: BAR_UNIT_BY_KIND[kind], ...getCalendarRange(kind, date, firstWeekday) };
  }
  const { startDate } = getCalendarRange('month', bounds?.firstDate ?? today, firstWeekday);
  const { endDate } = getCalendarRange('month', getLatestDate(today, bounds), firstWeekday);
  const isMonthly = endDate <= shiftDate(startDate, 'month', MAX_MONTHLY_BAR_COUNT);
  return { kind, barUnit: isMonthly ? 'month' : 'year', startDate, endDate };
}

/**
 * The previous period. While `period` is still running it is cut after the day that corresponds to
 * `latestDate`, so that ten days are not compared with thirty. `null` for `all`.
 */
export function getComparisonRange(period: Period, latestDate: LocalDate): DateRange | null {
  if (period.kind === 'all') return null;
  const startDate = shiftDate(period.startDate, period.kind, -1);
  if (!containsDate(period, latestDate)) return { startDate, endDate: period.startDate };
  return { startDate, endDate: shiftDate(shiftDate(latestDate, period.kind, -1), 'day', 1) };
}
