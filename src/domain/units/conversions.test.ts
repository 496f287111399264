import {
  convertFromCelsius,
  convertFromMeters,
  convertFromMps,
  convertToCelsius,
  convertToMeters,
  convertToMps,
} from './conversions';

test('converts meters to miles', () => {
  expect(convertFromMeters(8046.72, 'mi')).toBeCloseTo(5);
});

test('converts kilometers to meters', () => {
  expect(convertToMeters(6.5, 'km')).toBe(6500);
});

test('converts m/s to km/h', () => {
  expect(convertFromMps(2.5, 'km')).toBe(9);
});

test('converts mph to m/s', () => {
  expect(convertToMps(10, 'mi')).toBeCloseTo(4.4704, 4);
});

test('converts Celsius to Fahrenheit', () => {
  expect(convertFromCelsius(20, 'fahrenheit')).toBe(68);
});

test('converts Fahrenheit to Celsius', () => {
  expect(convertToCelsius(14, 'fahrenheit')).toBe(-10);
});
