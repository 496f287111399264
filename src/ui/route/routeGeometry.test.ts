import { areEndpointsOverlapping, fitBounds, getRouteGeometry, projectCoordinate } from './routeGeometry';

const ORIGIN = { latitude: 60, longitude: 10 };
const VIEWPORT = { left: 0, top: 0, right: 200, bottom: 100 };

test('projects north to negative y', () => {
  expect(projectCoordinate({ latitude: 60.001, longitude: 10 }, ORIGIN).y).toBeCloseTo(-111.2, 1);
});

test('halves a degree of longitude at latitude 60', () => {
  expect(projectCoordinate({ latitude: 60, longitude: 10.001 }, ORIGIN).x).toBeCloseTo(55.6, 1);
});

test('projects across the antimeridian without a jump', () => {
  const point = projectCoordinate({ latitude: 0, longitude: -179.999 }, { latitude: 0, longitude: 179.999 });

  expect(point.x).toBeCloseTo(222.4, 1);
});

test('centers the bounds at a uniform scale', () => {
  expect(fitBounds({ left: 0, top: 0, right: 1000, bottom: 1000 }, VIEWPORT)).toEqual({
    scale: 0.1,
    offset: { x: 50, y: 0 },
  });
});

test('limits the scale for bounds without an extent', () => {
  expect(fitBounds({ left: 0, top: 0, right: 0, bottom: 0 }, VIEWPORT).scale).toBe(5);
});

test('reuses the geometry of unchanged lines', () => {
  const lines = [{ gait: 'walk', coordinates: [ORIGIN, { latitude: 60.001, longitude: 10 }] }];

  expect(getRouteGeometry(lines, { ...ORIGIN })).toBe(getRouteGeometry(lines, { ...ORIGIN }));
});

test.each([
  [0.1, true],
  [0.2, false],
])('endpoints 111 m apart at %s points per meter overlap: %s', (scale, expected) => {
  expect(areEndpointsOverlapping(ORIGIN, { latitude: 60.001, longitude: 10 }, scale)).toBe(expected);
});
