import { buildFix } from '../../../../test/builders/buildFix';
import { getDistanceM } from '../../track/geodesy';
import { LiveRoute } from './LiveRoute';

const CENTER = buildFix();

/** One point a second on a 20 m circle. Returns the lines that the map is given after each minute. */
function recordCircle({ hourCount, gaitDurationSec, pauseSec = -1 }) {
  const route = new LiveRoute();
  const linesByMinute = [];
  for (let second = 0; second <= hourCount * 3600; second++) {
    const position = buildFix({
      offsetEastM: 10 * Math.cos(second / 4),
      offsetNorthM: 10 * Math.sin(second / 4),
    });
    const gait = Math.floor(second / gaitDurationSec) % 2 === 0 ? 'walk' : 'trot';
    route.addPoint(
      { ...position, timestampMs: second * 1000, isConnected: second > 0 && second !== pauseSec },
      gait,
    );
    if (second % 60 === 0) linesByMinute.push(route.getChunks().flatMap((chunk) => chunk.lines));
  }
  return linesByMinute;
}

describe('ten hours with a gait change every 20 s', () => {
  const linesByMinute = recordCircle({ hourCount: 10, gaitDurationSec: 20 });

  test('never hands the map more than 10,000 points', () => {
    const pointCounts = linesByMinute.map((lines) => lines.flatMap((line) => line.coordinates).length);

    expect(Math.max(...pointCounts)).toBeLessThanOrEqual(10_000);
  });

  test('never hands the map more than 1,000 lines', () => {
    expect(Math.max(...linesByMinute.map((lines) => lines.length))).toBeLessThanOrEqual(1000);
  });

  test('keeps every point within 1 m of the ridden circle', () => {
    const coordinates = linesByMinute.at(-1).flatMap((line) => line.coordinates);

    const errorsM = coordinates.map((coordinate) => Math.abs(getDistanceM(CENTER, coordinate) - 10));

    expect(Math.max(...errorsM)).toBeLessThan(1);
  });
});

describe('after the closed chunks are merged', () => {
  const listFirstGaits = (linesByMinute) =>
    linesByMinute
      .at(-1)
      .slice(0, 3)
      .map((line) => line.gait);

  test('each gait is one line', () => {
    const linesByMinute = recordCircle({ hourCount: 3, gaitDurationSec: 1000 });

    expect(listFirstGaits(linesByMinute)).toEqual(['walk', 'trot', 'walk']);
  });

  test('a pause still divides its line', () => {
    const linesByMinute = recordCircle({ hourCount: 3, gaitDurationSec: 1000, pauseSec: 500 });

    expect(listFirstGaits(linesByMinute)).toEqual(['walk', 'walk', 'trot']);
  });
});
