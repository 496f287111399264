import type { LocalePreferences } from '@/domain/settings/settings';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/time/duration';
import { getLocalDate, haveSameYear, type LocalDate } from '@/domain/time/localDate';

/** The examples are for en-GB. */
const OPTIONS_BY_DATE_STYLE = {
  /** "Wed 9 June 2027" */
  full: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  /** "Wed 9 June" */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  /** "Wed 9" */
  weekdayDay: { weekday: 'short', day: 'numeric' },
  /** "9 Jun 2027" */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** "9 Jun" */
  dayMonth: { day: 'numeric', month: 'short' },
  /** "June 2027" */
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof OPTIONS_BY_DATE_STYLE;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** An omitted `utcOffsetMin` means the phone's time zone. Pass a ride's own offset for a ride. */
export interface DateFormatter {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday" or "Tomorrow". Otherwise `style`, which by default has the year unless it is the current one. */
  formatRelativeDate: (date: LocalDate, nowMs: number, style?: DateStyle) => string;
  /** "17:30" or "5:30 pm". */
  formatTime: (timestampMs: number, utcOffsetMin?: number) => string;
  /** "Today, 17:30" or "Wed 9 June, 10:05". */
  formatDateTime: (timestampMs: number, nowMs: number, utcOffsetMin?: number) => string;
}

function getPhoneUtcOffsetMin(timestampMs: number): number {
  return -new Date(timestampMs).getTimezoneOffset();
}

export function createDateFormatter({ languageTag, uses24HourClock }: LocalePreferences): DateFormatter {
  // An Intl instance is slow to construct on Hermes, so each is built on first use and kept.
  const formatsByName = new Map<DateStyle | 'time', Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  /** Every instance formats in UTC. Callers shift the timestamp by the offset that applies. */
  function getFormat(name: DateStyle | 'time'): Intl.DateTimeFormat {
    let format = formatsByName.get(name);
    if (!format) {
      const options = name === 'time' ? timeOptions : OPTIONS_BY_DATE_STYLE[name];
      format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
      formatsByName.set(name, format);
    }
    return format;
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getFormat(style).format(Date.parse(date));
  }

  function formatRelativeDate(date: LocalDate, nowMs: number, style?: DateStyle): string {
    const today = getLocalDate(nowMs, getPhoneUtcOffsetMin(nowMs));
    const dayOffset = (Date.parse(date) - Date.parse(today)) / MS_PER_DAY;
    const isCurrentYear = haveSameYear(date, today);
    return (
      RELATIVE_DAY_NAMES[dayOffset] ??
      formatDate(date, style ?? (isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear'))
    );
  }

  function formatTime(timestampMs: number, utcOffsetMin = getPhoneUtcOffsetMin(timestampMs)): string {
    return getFormat('time').format(timestampMs + utcOffsetMin * MS_PER_MINUTE);
  }

  function formatDateTime(
    timestampMs: number,
    nowMs: number,
    utcOffsetMin = getPhoneUtcOffsetMin(timestampMs),
  ): string {
    const date = getLocalDate(timestampMs, utcOffsetMin);
    return `${formatRelativeDate(date, nowMs)}, ${formatTime(timestampMs, utcOffsetMin)}`;
  }

  return { formatDate, formatRelativeDate, formatTime, formatDateTime };
}
