import { isArenaSized } from '@/ui/route/routeGeometry';

import { getCameraCorners, getRouteBounds } from './routeBounds';

function buildChunk(...pairs) {
  const coordinates = pairs.map(([latitude, longitude]) => ({ latitude, longitude }));
  return { chunkIndex: 0, lines: [{ gait: 'walk', coordinates }] };
}

function matchCoordinate(latitude, longitude) {
  return { latitude: expect.closeTo(latitude, 5), longitude: expect.closeTo(longitude, 5) };
}

test('fits the camera around every chunk', () => {
  const bounds = getRouteBounds([buildChunk([51, -1], [52, -2]), buildChunk([52, -2], [50, 0])]);

  expect(getCameraCorners(bounds)).toEqual([matchCoordinate(50, -2), matchCoordinate(52, 0)]);
});

test('fits the camera the short way across the antimeridian', () => {
  const bounds = getRouteBounds([buildChunk([-17, 179.5], [-16, -179.5])]);

  expect(getCameraCorners(bounds)).toEqual([matchCoordinate(-17, 179.5), matchCoordinate(-16, -179.5)]);
});

test('widens the camera to 60 m around a single position', () => {
  const bounds = getRouteBounds([buildChunk([0, 0], [0, 0])]);

  expect(getCameraCorners(bounds)).toEqual([
    matchCoordinate(-0.00027, -0.00027),
    matchCoordinate(0.00027, 0.00027),
  ]);
});

test('has no bounds without a line', () => {
  expect(getRouteBounds([{ chunkIndex: 0, lines: [] }])).toBeNull();
});

test.each([
  [0.0017, true],
  [0.0021, false],
])('at 60° north, a width of %d° is arena-sized: %s', (eastLongitude, expected) => {
  expect(isArenaSized(getRouteBounds([buildChunk([60, 0], [60, eastLongitude])]))).toBe(expected);
});
