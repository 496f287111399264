import { buildFix, buildTrack } from '../../../test/builders/buildFix';
import { buildRideInputs } from '../../../test/builders/buildRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';
import { getDistanceM } from '../track/geodesy';
import type { RouteLine } from '../track/track';
import { analyzeRide } from './analyzeRide';
import { buildRangeLines, buildRouteLines, buildThumbnailLines } from './routeLines';

const WALK = { speedMps: 2, durationSec: 60 };
const TROT = { speedMps: 3, durationSec: 60 };

const buildRange = (startSec: number, endSec: number) => ({
  startTimestampMs: TEST_START_TIMESTAMP_MS + startSec * 1000,
  endTimestampMs: TEST_START_TIMESTAMP_MS + endSec * 1000,
});
const countPoints = (lines: RouteLine[]) => lines.reduce((sum, line) => sum + line.coordinates.length, 0);
const getStepLengthsM = ({ coordinates }: RouteLine) =>
  coordinates.slice(1).map((coordinate, index) => getDistanceM(coordinates[index], coordinate));
const formatLines = (lines: RouteLine[]) =>
  lines.map(
    (line) => `${line.gait} ${Math.round(getStepLengthsM(line).reduce((sum, lengthM) => sum + lengthM))} m`,
  );

test('changes color where the gait changes', () => {
  const analysis = analyzeRide(buildRideInputs(buildTrack([WALK, TROT])));

  expect(formatLines(buildRouteLines(analysis))).toEqual(['walk 129 m', 'trot 171 m']);
});

test('draws no line across a pause', () => {
  const analysis = analyzeRide(buildRideInputs(buildTrack([WALK]), { pauses: [buildRange(20, 50)] }));

  expect(formatLines(buildRouteLines(analysis))).toEqual(['walk 40 m', 'walk 20 m']);
});

test('draws a gap as an unknown line', () => {
  const analysis = analyzeRide(buildRideInputs(buildTrack([WALK, { ...WALK, hasSignal: false }, WALK])));

  expect(formatLines(buildRouteLines(analysis))).toEqual(['walk 120 m', 'unknown 122 m', 'walk 118 m']);
});

test('reduces a straight line across the antimeridian to its ends', () => {
  const analysis = analyzeRide(
    buildRideInputs(buildTrack([WALK], { origin: { latitude: -17, longitude: 179.9995 } })),
  );

  expect(countPoints(buildRouteLines(analysis))).toBe(2);
});

test('cuts a range between two points', () => {
  const analysis = analyzeRide(buildRideInputs(buildTrack([WALK, TROT])));

  expect(formatLines(buildRangeLines(analysis, buildRange(10.5, 20)))).toEqual(['walk 19 m']);
});

describe('ten hours on a 20 m circle with a gait change every 20 s', () => {
  const fixes = Array.from({ length: 36_000 }, (_, index) =>
    buildFix({
      timestampMs: TEST_START_TIMESTAMP_MS + index * 1000,
      offsetEastM: 10 * Math.cos(index / 4),
      offsetNorthM: 10 * Math.sin(index / 4),
      speedMps: index % 40 < 20 ? 2 : 3,
    }),
  );
  const analysis = analyzeRide(buildRideInputs(fixes));

  test('hands the map at most 6,200 points', () => {
    expect(countPoints(buildRouteLines(analysis))).toBeLessThanOrEqual(6200);
  });

  test('has a thumbnail of at most 400 points', () => {
    expect(countPoints(buildThumbnailLines(analysis))).toBeLessThanOrEqual(400);
  });

  test('keeps the thumbnail round, with no chord over 10 m', () => {
    expect(Math.max(...buildThumbnailLines(analysis).flatMap(getStepLengthsM))).toBeLessThan(10);
  });
});
