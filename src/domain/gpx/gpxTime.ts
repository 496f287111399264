import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/duration';

const DATE_TIME =
  /^(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[T ]([01]\d|2[0-4]):([0-5]\d)(?::([0-6]\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-])(0\d|1[0-4]):?([0-5]\d)?)?$/i;

/** GPS time starts in 1980. Devices write earlier dates while their clock is unset. */
const MIN_YEAR = 1980;

export interface GpxTime {
  timestampMs: number;
  /** As written. 0 for `Z` and for a time without a zone, which GPX defines as UTC. */
  utcOffsetMin: number;
}

/** Returns `null` for text that is not an ISO 8601 date and time from 1980 on. */
export function parseGpxTime(text: string): GpxTime | null {
  // Not `Date.parse`: it reads a time without a zone as local, and engines differ on the other spellings.
  const match = DATE_TIME.exec(text);
  if (!match) return null;
  const year = Number(match[1]);
  if (year < MIN_YEAR) return null;

  const offsetMin = match[8] ? Number(match[9]) * 60 + Number(match[10] ?? 0) : 0;
  const utcOffsetMin = match[8] === '-' ? 0 - offsetMin : offsetMin;
  const fractionMs = match[7] ? Math.round(Number(`0.${match[7]}`) * MS_PER_SECOND) : 0;
  const wallClockMs = Date.UTC(
    year,
    Number(match[2]) - 1,
    Number(match[3]),
    Number(match[4]),
    Number(match[5]),
    Number(match[6] ?? 0),
  );
  return { timestampMs: wallClockMs + fractionMs - utcOffsetMin * MS_PER_MINUTE, utcOffsetMin };
}

export function formatGpxTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString().replace('.000Z', 'Z');
}
