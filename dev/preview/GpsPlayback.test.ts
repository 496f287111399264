import { FakeLocationSource } from '../fakes/FakeLocationSource';
import { GpsPlayback } from './GpsPlayback';

const THREE_SECONDS = { startTimestampMs: 500, endTimestampMs: 3500 };

function createPlayback(access = {}) {
  const locationSource = new FakeLocationSource();
  locationSource.access = { permission: 'always', isPrecise: true, areServicesEnabled: true, ...access };
  return new GpsPlayback(locationSource);
}

test('gives the same fixes however the time is divided', () => {
  const gps = createPlayback();

  const dividedFixes = [
    ...gps.getFixes({ startTimestampMs: 500, endTimestampMs: 2000 }, 0),
    ...gps.getFixes({ startTimestampMs: 2000, endTimestampMs: 3500 }, 0),
  ];

  expect(dividedFixes).toEqual(gps.getFixes(THREE_SECONDS, 0));
});

test('gives one fix for each whole second', () => {
  const fixes = createPlayback().getFixes(THREE_SECONDS, 0);

  expect(fixes.map((fix) => fix.timestampMs)).toEqual([1000, 2000, 3000]);
});

test('gives no fixes while the signal is lost', () => {
  const gps = createPlayback();
  gps.signal = 'lost';

  expect(gps.getFixes(THREE_SECONDS, 0)).toEqual([]);
});

test.each([{ permission: 'denied' }, { areServicesEnabled: false }])('gives no fixes with %j', (access) => {
  expect(createPlayback(access).getFixes(THREE_SECONDS, 0)).toEqual([]);
});

test('reports an accuracy of 3 km for approximate location', () => {
  const [fix] = createPlayback({ isPrecise: false }).getFixes(THREE_SECONDS, 0);

  expect(fix.accuracyM).toBe(3000);
});

test('repeats the ride without a jump in position', () => {
  const range = { startTimestampMs: 2_878_000, endTimestampMs: 2_880_000 };

  const [lastFix, repeatedFix] = createPlayback().getFixes(range, 0);

  expect(repeatedFix.latitude).toBeCloseTo(lastFix.latitude, 4);
  expect(repeatedFix.longitude).toBeCloseTo(lastFix.longitude, 4);
});
