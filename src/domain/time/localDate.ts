import { lightFormat } from 'date-fns/lightFormat';

import { MS_PER_MINUTE } from './duration';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Text order equals date order. */
export type LocalDate = string;

/** Returns the calendar date at `timestampMs` in a zone `utcOffsetMin` minutes east of UTC. */
export function getLocalDate(timestampMs: number, utcOffsetMin: number): LocalDate {
  return new Date(timestampMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 10);
}

/** Returns the calendar date of `time` in the phone's time zone. */
export function toLocalDate(time: Date | number): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** `YYYY`. */
export function getYearText(date: LocalDate): string {
  return date.slice(0, 4);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function haveSameYear(first: LocalDate, second: LocalDate): boolean {
  return getYearText(first) === getYearText(second);
}

export function haveSameMonth(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}
