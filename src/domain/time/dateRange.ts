import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import type { LocalePreferences } from '../settings/settings';
import { toLocalDate, type LocalDate } from './localDate';

export type FirstWeekday = LocalePreferences['firstWeekday'];
export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

/** A half-open interval of calendar dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const ADD_BY_UNIT = { day: addDays, week: addWeeks, month: addMonths, year: addYears };

/** Clamps to the end of a shorter month: one month before 31 March is 28 February. */
export function shiftDate(date: LocalDate, unit: CalendarUnit, count: number): LocalDate {
  return toLocalDate(ADD_BY_UNIT[unit](parseISO(date), count));
}

/** The day, week, month or year that contains `date`. */
export function getCalendarRange(unit: CalendarUnit, date: LocalDate, firstWeekday: FirstWeekday): DateRange {
  const getStart = {
    day: startOfDay,
    week: (day: Date) => startOfWeek(day, { weekStartsOn: firstWeekday }),
    month: startOfMonth,
    year: startOfYear,
  }[unit];
  const startDate = toLocalDate(getStart(parseISO(date)));
  return { startDate, endDate: shiftDate(startDate, unit, 1) };
}

export function containsDate({ startDate, endDate }: DateRange, date: LocalDate): boolean {
  return startDate <= date && date < endDate;
}

export function getLastDate(range: DateRange): LocalDate {
  return shiftDate(range.endDate, 'day', -1);
}

/** Splits `range` at each boundary of `unit`. The first and last parts can be shorter than the unit. */
export function splitRange(range: DateRange, unit: CalendarUnit, firstWeekday: FirstWeekday): DateRange[] {
  const parts: DateRange[] = [];
  let { startDate } = range;
  while (startDate < range.endDate) {
    const boundaryDate = getCalendarRange(unit, startDate, firstWeekday).endDate;
    const endDate = boundaryDate < range.endDate ? boundaryDate : range.endDate;
    parts.push({ startDate, endDate });
    startDate = endDate;
  }
  return parts;
}
