import { applySeriesEdit, countOccurrencesUntil, getOccurrenceTimestamps } from './lessonSeries';

function createTimeZone(timeZone: string) {
  // Swedish dates are in ISO order.
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return {
    formatLocalTime: (timestampMs: number) => format.format(timestampMs),
    getUtcOffsetMin: (timestampMs: number) =>
      (Date.parse(`${format.format(timestampMs)}Z`) - timestampMs) / 60_000,
  };
}

const LONDON = createTimeZone('Europe/London');

describe('getOccurrenceTimestamps', () => {
  test.each([
    ['Europe/London', '2027-03-21T10:00Z', '2027-03-28T09:00:00.000Z'],
    ['Europe/London', '2027-10-24T09:00Z', '2027-10-31T10:00:00.000Z'],
    ['America/New_York', '2027-03-07T15:00Z', '2027-03-14T14:00:00.000Z'],
    ['America/New_York', '2027-10-31T14:00Z', '2027-11-07T15:00:00.000Z'],
  ])('keeps 10:00 across the clock change in %s after %s', (zoneName, first, expectedSecond) => {
    const repeat = { intervalWeeks: 1, occurrenceCount: 2 };

    const timestamps = getOccurrenceTimestamps(Date.parse(first), repeat, createTimeZone(zoneName));

    expect(new Date(timestamps[1]!).toISOString()).toBe(expectedSecond);
  });

  test.each([
    ['Europe/London', '2027-01-03T10:00Z'],
    ['America/New_York', '2027-01-03T15:00Z'],
  ])('keeps 10:00 for 104 weeks in %s', (zoneName, first) => {
    const timeZone = createTimeZone(zoneName);

    const timestamps = getOccurrenceTimestamps(
      Date.parse(first),
      { intervalWeeks: 1, occurrenceCount: 104 },
      timeZone,
    );

    expect(timestamps.map((timestampMs) => timeZone.formatLocalTime(timestampMs).slice(11))).toEqual(
      Array(104).fill('10:00'),
    );
  });

  test('moves only the occurrence whose local time is skipped', () => {
    const timestamps = getOccurrenceTimestamps(
      Date.parse('2027-03-21T01:30Z'),
      { intervalWeeks: 1, occurrenceCount: 3 },
      LONDON,
    );

    expect(timestamps.map(LONDON.formatLocalTime)).toEqual([
      '2027-03-21 01:30',
      '2027-03-28 02:30',
      '2027-04-04 01:30',
    ]);
  });

  test('repeats every two weeks', () => {
    const timestamps = getOccurrenceTimestamps(
      Date.parse('2027-01-03T10:00Z'),
      { intervalWeeks: 2, occurrenceCount: 3 },
      LONDON,
    );

    expect(timestamps.map(LONDON.formatLocalTime)).toEqual([
      '2027-01-03 10:00',
      '2027-01-17 10:00',
      '2027-01-31 10:00',
    ]);
  });
});

test.each([
  ['2027-01-17T00:00Z', 1, 3],
  ['2027-01-16T23:59Z', 1, 2],
  ['2027-01-30T12:00Z', 2, 2],
])(
  'counts the occurrences from 3 January until %s at intervalWeeks=%d',
  (until, intervalWeeks, expectedCount) => {
    expect(
      countOccurrencesUntil(Date.parse('2027-01-03T10:00Z'), Date.parse(until), intervalWeeks, LONDON),
    ).toBe(expectedCount);
  },
);

describe('applySeriesEdit', () => {
  const original = {
    startTimestampMs: Date.parse('2027-03-23T10:00Z'),
    durationMin: 60,
    horseId: 'biscuit',
    instructorId: null,
    disciplineId: null,
    reminderMin: 30,
    isCalendarEnabled: true,
    notes: null,
  };
  const occurrence = { ...original, startTimestampMs: Date.parse('2027-03-30T09:00Z'), horseId: 'otto' };

  test('moves an occurrence after a clock change to the new weekday and local time', () => {
    const edited = { ...original, startTimestampMs: Date.parse('2027-03-25T18:00Z') };

    const { startTimestampMs } = applySeriesEdit(occurrence, original, edited, LONDON);

    expect(LONDON.formatLocalTime(startTimestampMs)).toBe('2027-04-01 18:00');
  });

  test('keeps the fields that the edit did not change', () => {
    const result = applySeriesEdit(occurrence, original, { ...original, durationMin: 45 }, LONDON);

    expect(result).toEqual({ ...occurrence, durationMin: 45 });
  });
});
