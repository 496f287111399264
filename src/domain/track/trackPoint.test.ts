import { buildFix } from '../../../test/builders/buildFix';
import { createTrackPoint, createTrackPoints } from './trackPoint';

test.each([
  { accuracyM: 25.1 },
  { accuracyM: -1 },
  { accuracyM: NaN },
  { latitude: 91 },
  { longitude: -181 },
  { latitude: NaN },
  { latitude: 0, longitude: 0 },
  { timestampMs: NaN },
])('drops a fix with %p', (overrides) => {
  expect(createTrackPoint(buildFix(overrides))).toBeNull();
});

test('rounds a fix to the stored precision', () => {
  const fix = {
    timestampMs: 1000.6,
    latitude: 51.123456789,
    longitude: -1.987654321,
    accuracyM: 4.26,
    speedMps: 1.234,
  };

  expect(createTrackPoint(fix)).toEqual({
    timestampMs: 1001,
    latitude: 51.1234568,
    longitude: -1.9876543,
    accuracyM: 4.3,
    speedMps: 1.23,
  });
});

test('orders fixes by time and drops duplicates', () => {
  const fixes = [3000, 1000, 3000, 2000].map((timestampMs) => buildFix({ timestampMs }));

  expect(createTrackPoints(fixes).map((point) => point.timestampMs)).toEqual([1000, 2000, 3000]);
});
