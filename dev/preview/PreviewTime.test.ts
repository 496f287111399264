import { applyTimeout } from '@/services/concurrency/applyTimeout';

import { PreviewStorage } from './PreviewStorage';
import { PreviewTime } from './PreviewTime';

function launchTime() {
  return new PreviewTime(new PreviewStorage());
}

async function skipTime(time: PreviewTime, durationMs: number) {
  await Promise.all([time.skipTime(durationMs), jest.runAllTimersAsync()]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  const items = new Map();
  globalThis.localStorage = {
    getItem: (key) => items.get(key),
    setItem: (key, value) => items.set(key, value),
  };
});

afterEach(() => jest.useRealTimers());

test('passes a minute in a second at 60x', async () => {
  const time = launchTime();
  time.rate = 60;
  time.startTicking();

  await jest.advanceTimersByTimeAsync(1000);

  expect(time.clock.getTimeMs()).toBe(60_000);
});

test('skips time in steps of at most 30 s', async () => {
  const time = launchTime();
  const endTimestampsMs = [];
  time.addStepListener((range) => void endTimestampsMs.push(range.endTimestampMs));

  await skipTime(time, 70_000);

  expect(endTimestampsMs).toEqual([30_000, 60_000, 70_000]);
});

test('lets a call to a fake settle before the next step expires its timeout', async () => {
  const time = launchTime();
  const results = [];
  async function callFake() {
    for (let microtaskIndex = 0; microtaskIndex < 10; microtaskIndex++) await Promise.resolve();
    return 'settled';
  }
  time.addStepListener(() => void results.push(applyTimeout(callFake(), 5000, time.clock).catch(String)));

  await skipTime(time, 60_000);

  expect(await Promise.all(results)).toEqual(['settled', 'settled']);
});

test('fires the timers of a step after its listeners', async () => {
  const time = launchTime();
  const events = [];
  time.clock.startTimer(() => events.push('timer'), 1000);
  time.addStepListener(() => void events.push('listener'));

  await skipTime(time, 20_000);

  expect(events).toEqual(['listener', 'timer']);
});

test('continues from the skipped time after a reload', async () => {
  await skipTime(launchTime(), 600_000);
  jest.setSystemTime(2000);

  expect(launchTime().clock.getTimeMs()).toBe(602_000);
});

test('launches later by the dead time', async () => {
  const time = launchTime();
  time.startTicking();

  await time.stopUntilLaunch(300_000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(launchTime().clock.getTimeMs()).toBe(301_000);
});
