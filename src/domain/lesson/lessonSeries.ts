import { MS_PER_DAY, MS_PER_MINUTE } from '../time/duration';
import type { LessonFields } from './lesson';

export const MAX_OCCURRENCE_COUNT = 104;

const MS_PER_WEEK = 7 * MS_PER_DAY;

export interface TimeZone {
  getUtcOffsetMin(timestampMs: number): number;
}

export interface Repeat {
  intervalWeeks: number;
  occurrenceCount: number;
}

/** The local date and time, read as if it were UTC. Every day has 24 hours on this scale. */
function convertToWallClockMs(timestampMs: number, timeZone: TimeZone): number {
  return timestampMs + timeZone.getUtcOffsetMin(timestampMs) * MS_PER_MINUTE;
}

/** A local time that occurs twice gives the first instance, and a skipped one the time an hour later. */
function convertFromWallClockMs(wallClockMs: number, timeZone: TimeZone): number {
  const byEarlierOffsetMs = wallClockMs - timeZone.getUtcOffsetMin(wallClockMs - MS_PER_DAY) * MS_PER_MINUTE;
  const byLaterOffsetMs = wallClockMs - timeZone.getUtcOffsetMin(wallClockMs + MS_PER_DAY) * MS_PER_MINUTE;
  const candidates = [byEarlierOffsetMs, byLaterOffsetMs];
  return (
    candidates.find((timestampMs) => convertToWallClockMs(timestampMs, timeZone) === wallClockMs) ??
    byEarlierOffsetMs
  );
}

function getDayNumber(timestampMs: number, timeZone: TimeZone): number {
  return Math.floor(convertToWallClockMs(timestampMs, timeZone) / MS_PER_DAY);
}

/** The start of each occurrence, all at the local time of the first. */
export function getOccurrenceTimestamps(
  firstTimestampMs: number,
  repeat: Repeat,
  timeZone: TimeZone,
): number[] {
  const firstWallClockMs = convertToWallClockMs(firstTimestampMs, timeZone);
  const timestamps = [firstTimestampMs];
  for (let index = 1; index < repeat.occurrenceCount; index++) {
    timestamps.push(
      convertFromWallClockMs(firstWallClockMs + index * repeat.intervalWeeks * MS_PER_WEEK, timeZone),
    );
  }
  return timestamps;
}

/** Counts the occurrences up to and including the local date of `untilTimestampMs`. */
export function countOccurrencesUntil(
  firstTimestampMs: number,
  untilTimestampMs: number,
  intervalWeeks: number,
  timeZone: TimeZone,
): number {
  const dayCount = getDayNumber(untilTimestampMs, timeZone) - getDayNumber(firstTimestampMs, timeZone);
  return Math.floor(dayCount / (7 * intervalWeeks)) + 1;
}

/**
 * Applies the difference between `original` and `edited` to `occurrence`, which keeps its own value of every
 * other field. A new start moves it by the same number of days, to the new local time.
 */
export function applySeriesEdit(
  occurrence: LessonFields,
  original: LessonFields,
  edited: LessonFields,
  timeZone: TimeZone,
): LessonFields {
  function chooseValue<Name extends keyof LessonFields>(name: Name): LessonFields[Name] {
    return edited[name] === original[name] ? occurrence[name] : edited[name];
  }

  const dayCount =
    getDayNumber(occurrence.startTimestampMs, timeZone) - getDayNumber(original.startTimestampMs, timeZone);
  const movedWallClockMs = convertToWallClockMs(edited.startTimestampMs, timeZone) + dayCount * MS_PER_DAY;
  const isMoved = edited.startTimestampMs !== original.startTimestampMs;
  return {
    startTimestampMs: isMoved
      ? convertFromWallClockMs(movedWallClockMs, timeZone)
      : occurrence.startTimestampMs,
    durationMin: chooseValue('durationMin'),
    horseId: chooseValue('horseId'),
    instructorId: chooseValue('instructorId'),
    disciplineId: chooseValue('disciplineId'),
    reminderMin: chooseValue('reminderMin'),
    isCalendarEnabled: chooseValue('isCalendarEnabled'),
    notes: chooseValue('notes'),
  };
}
