import { splitRange } from '../time/dateRange';
import { getComparisonRange, getPeriod } from './period';

function buildPeriod(kind, date, bounds = null) {
  return getPeriod({ kind, date, today: date, firstWeekday: 1 }, bounds);
}

test.each([
  ['week', '2027-06-09', '2027-05-31', '2027-06-03'],
  ['month', '2027-06-09', '2027-05-01', '2027-05-10'],
  ['month', '2027-03-31', '2027-02-01', '2027-03-01'],
  ['month', '2028-03-28', '2028-02-01', '2028-02-29'],
  ['month', '2028-03-30', '2028-02-01', '2028-03-01'],
  ['month', '2027-06-30', '2027-05-01', '2027-05-31'],
  ['month', '2028-01-31', '2027-12-01', '2028-01-01'],
  ['year', '2029-03-01', '2028-01-01', '2028-03-02'],
  ['year', '2027-06-09', '2026-01-01', '2026-06-10'],
  ['year', '2028-02-29', '2027-01-01', '2027-03-01'],
])('compares the %s that runs on %s with %s up to %s', (kind, today, startDate, endDate) => {
  expect(getComparisonRange(buildPeriod(kind, today), today)).toEqual({ startDate, endDate });
});

test('compares a finished month with the whole month before', () => {
  expect(getComparisonRange(buildPeriod('month', '2027-02-10'), '2027-06-09')).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-02-01',
  });
});

test.each([
  ['2025-07-31', 'month'],
  ['2025-06-30', 'year'],
])('charts all time from %s to June 2027 by %s', (firstDate, barUnit) => {
  expect(buildPeriod('all', '2027-06-09', { firstDate, latestDate: firstDate }).barUnit).toBe(barUnit);
});

test('cuts the first and last week of a month at its bounds', () => {
  const weeks = splitRange(buildPeriod('month', '2027-06-09'), 'week', 1);

  expect([weeks[0], weeks.at(-1)]).toEqual([
    { startDate: '2027-06-01', endDate: '2027-06-07' },
    { startDate: '2027-06-28', endDate: '2027-07-01' },
  ]);
});
