import { getTimelineTicks } from './timelineTicks';

test.each([
  [120, ['0:30', '1:00']],
  [2880, ['10', '20', '30']],
  [36_000, ['2 h', '4 h', '6 h']],
])('labels round times on a ride of %d s', (rideDurationSec, expected) => {
  expect(getTimelineTicks(rideDurationSec, 324).map((tick) => tick.label)).toEqual(expected);
});
