import {
  buildGpx,
  buildGpxSegment,
  buildRideGpx,
  buildThreeGaitFixes,
} from '../../../test/builders/buildGpx';
import { DEFAULT_GAIT_THRESHOLDS } from '../gait/gait';
import { convertTrack } from './convertTrack';
import { parseGpx } from './parseGpx';

const FIXES = buildThreeGaitFixes();

function convertGpx(text, phoneUtcOffsetMin = 60) {
  return convertTrack(parseGpx(text)[0], {
    thresholds: DEFAULT_GAIT_THRESHOLDS,
    getPhoneUtcOffsetMin: () => phoneUtcOffsetMin,
  });
}

function convertSegments(...segments) {
  return convertGpx(buildGpx(segments.map((fixes) => buildGpxSegment(fixes)).join('')));
}

function getGaits({ analysis }) {
  return analysis.segments.map(({ gait }) => gait);
}

test('detects gaits from positions', () => {
  expect(getGaits(convertSegments(FIXES))).toEqual(['walk', 'trot', 'canter']);
});

test('accepts a track of two points', () => {
  expect(convertSegments(FIXES.slice(0, 2)).analysis.totals.rideDurationSec).toBe(1);
});

test('treats a segment break as a pause', () => {
  expect(convertSegments(FIXES.slice(0, 61), FIXES.slice(120)).analysis.totals.rideDurationSec).toBe(120);
});

test('counts overlapping segments once', () => {
  expect(convertSegments(FIXES.slice(50), FIXES.slice(0, 100)).analysis.totals.rideDurationSec).toBe(180);
});

test('joins segments that have one point each', () => {
  expect(convertSegments(...FIXES.map((fix) => [fix])).analysis.totals.rideDurationSec).toBe(180);
});

test.each([
  [60, 0],
  [61, 61],
])('counts a gap of %d s as %d s without GPS', (gapSec, expectedSec) => {
  const ride = convertSegments([...FIXES.slice(0, 11), ...FIXES.slice(10 + gapSec)]);

  expect(ride.analysis.totals.durationSecByGait.unknown).toBe(expectedSec);
});

test('gives the same analysis for reversed and repeated points', () => {
  expect(convertSegments([...FIXES, ...FIXES].reverse()).analysis).toEqual(convertSegments(FIXES).analysis);
});

test('ignores a point from an unset clock', () => {
  expect(convertSegments([{ ...FIXES[0], timestampMs: 0 }, ...FIXES]).analysis.totals.rideDurationSec).toBe(
    180,
  );
});

test.each([1999, 2099])('ignores a point misdated to %d', (year) => {
  const ride = convertSegments([{ ...FIXES[0], timestampMs: Date.UTC(year, 0, 1) }, ...FIXES]);

  expect(ride.analysis).toEqual(convertSegments(FIXES).analysis);
});

test('ignores speeds in km/h', () => {
  const text = buildGpx(buildGpxSegment(FIXES, (fix) => `<speed>${fix.speedMps * 3.6}</speed>`));

  expect(getGaits(convertGpx(text))).toEqual(['walk', 'trot', 'canter']);
});

test('keeps the route when every point is rated inaccurate', () => {
  expect(convertGpx(buildGpx(buildGpxSegment(FIXES, () => '<hAcc>65</hAcc>'))).inputs.points).toHaveLength(
    181,
  );
});

test('keeps the name and description as notes', () => {
  const text = buildGpx(`<name>Beach</name><desc>Windy</desc>${buildGpxSegment(FIXES)}`);

  expect(convertGpx(text).details.notes).toBe('Beach\nWindy');
});

test('reports noTimes for points without times', () => {
  expect(convertGpx(buildRideGpx().replace(/<time>.*?<\/time>/g, ''))).toBe('noTimes');
});

test('reports tooFewPoints for one point', () => {
  expect(convertSegments(FIXES.slice(0, 1))).toBe('tooFewPoints');
});

describe('the UTC offset', () => {
  test('is the one written in the times', () => {
    expect(convertGpx(buildRideGpx().replaceAll('Z<', '-07:00<')).details.utcOffsetMin).toBe(-420);
  });

  test.each([
    ['western Spain', -8.5, 120],
    ['India', 77, 330],
    ['Tonga', -175, 780],
  ])('is the phone’s for a ride at home in %s', (_, longitude, phoneUtcOffsetMin) => {
    const text = buildRideGpx({ origin: { latitude: 20, longitude } });

    expect(convertGpx(text, phoneUtcOffsetMin).details.utcOffsetMin).toBe(phoneUtcOffsetMin);
  });

  test('follows the longitude for a ride far from the phone’s zone', () => {
    const text = buildRideGpx({ origin: { latitude: -37, longitude: 175 } });

    expect(convertGpx(text).details.utcOffsetMin).toBe(720);
  });
});
