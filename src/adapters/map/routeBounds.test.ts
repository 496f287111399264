import { getCameraCorners, getRouteBounds, isArenaSized } from './routeBounds';

function buildChunk(...pairs) {
  const coordinates = pairs.map(([latitude, longitude]) => ({ latitude, longitude }));
  return { chunkIndex: 0, lines: [{ gait: 'walk', coordinates }] };
}

test('spans every chunk', () => {
  const chunks = [buildChunk([51, -1], [52, -2]), buildChunk([52, -2], [50, 3])];

  expect(getRouteBounds(chunks)).toEqual({ south: 50, west: -2, north: 52, east: 3 });
});

test('has no bounds without a line', () => {
  expect(getRouteBounds([{ chunkIndex: 0, lines: [] }])).toBeNull();
});

test('spans the short way across the antimeridian', () => {
  const chunks = [buildChunk([-17, 179.5], [-16, -179.5])];

  expect(getRouteBounds(chunks)).toEqual({ south: -17, west: 179.5, north: -16, east: 180.5 });
});

test.each([
  [0.0017, true],
  [0.0019, false],
])('at 60° north, a width of %d° is arena-sized: %s', (east, expected) => {
  expect(isArenaSized({ south: 60, west: 0, north: 60, east })).toBe(expected);
});

test('widens the camera to 60 m around a single position', () => {
  const [southWest, northEast] = getCameraCorners({ south: 0, west: 0, north: 0, east: 0 });

  expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.00054, 5);
  expect(northEast.longitude - southWest.longitude).toBeCloseTo(0.00054, 5);
});
