import { SystemClock } from './SystemClock';

const clock = new SystemClock();

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  expect(clock.getTimeMs()).toBe(1_800_000_000_000);
});

test('keeps the monotonic time when the system time is set back', () => {
  jest.advanceTimersByTime(500);

  jest.setSystemTime(0);

  expect(clock.getMonotonicTimeMs()).toBe(500);
});

test.each([
  ['2027-01-10T12:00:00Z', 0],
  ['2027-07-10T12:00:00Z', 60],
])('returns the UTC offset of London at %s', (isoTime, expectedOffsetMin) => {
  expect(clock.getUtcOffsetMin(Date.parse(isoTime))).toBe(expectedOffsetMin);
});

test('calls back after the delay', () => {
  const callback = jest.fn();
  clock.startTimer(callback, 1000);

  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not call back after the timer is cancelled', () => {
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 1000);

  cancelTimer();
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});
