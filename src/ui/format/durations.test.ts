import { formatDuration, formatStopwatch } from './durations';

test.each([
  [0, '0 min'],
  [42, '42 s'],
  [59.6, '1 min'],
  [2880, '48 min'],
  [3590, '1 h'],
  [4320, '1 h 12 min'],
  [171_000, '47 h 30 min'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [1570, '26:10'],
  [3725, '1:02:05'],
])('formats %d s on a stopwatch as %s', (durationSec, expected) => {
  expect(formatStopwatch(durationSec)).toBe(expected);
});
