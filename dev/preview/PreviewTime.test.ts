import { PreviewStorage } from './PreviewStorage';
import { PreviewTime } from './PreviewTime';

function launchTime() {
  return new PreviewTime(new PreviewStorage());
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

  await time.skipTime(70_000);

  expect(endTimestampsMs).toEqual([30_000, 60_000, 70_000]);
});

test('continues from the skipped time after a reload', async () => {
  await launchTime().skipTime(600_000);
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
