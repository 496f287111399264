import fc from 'fast-check';

import { FakeClock } from '../../../dev/fakes/FakeClock';
import { ClimateWeatherSource } from './ClimateWeatherSource';

function getWeather(isoTime, latitude, longitude) {
  const source = new ClimateWeatherSource(new FakeClock(Date.parse(isoTime)));
  return source.getCurrentWeather(latitude, longitude);
}

// In June the cell "50,-5" has a mean of 13.6 °C and a daily range of 8.6 °C.
test('returns the typical values of the cell and month', async () => {
  expect(await getWeather('2027-06-15T09:04:00Z', 51.5, -1)).toEqual({
    timestampMs: Date.parse('2027-06-15T09:04:00Z'),
    temperatureC: 13.6,
    humidityPercent: 81,
    windSpeedMps: 4.2,
    condition: 'Clouds',
    description: 'often cloudy',
    origin: 'typical',
  });
});

test.each([
  ['15:04', 17.9],
  ['03:04', 9.3],
])('adjusts the temperature for the solar hour at %s UTC', async (time, expectedTemperatureC) => {
  const weather = await getWeather(`2027-06-15T${time}:00Z`, 51.5, -1);

  expect(weather.temperatureC).toBe(expectedTemperatureC);
});

test('returns summer values in January in the southern hemisphere', async () => {
  const weather = await getWeather('2027-01-15T05:00:00Z', -33.9, 150);

  expect(weather.temperatureC).toBe(27.9);
});

test('takes the month from the local solar date', async () => {
  const weather = await getWeather('2027-01-31T23:00:00Z', -33.9, 150);

  expect(weather.temperatureC).toBe(22.1);
});

test('falls back to the latitude band where the table has no cell', async () => {
  const weather = await getWeather('2027-01-15T11:00:00Z', 47, -30);

  expect(weather.temperatureC).toBe(-6.8);
});

test.each([
  ['Clear', 33.4, -112],
  ['Rain', 51.5, -1],
  ['Snow', 61, 7],
])('reports %s in January at %d, %d', async (expectedCondition, latitude, longitude) => {
  const weather = await getWeather('2027-01-15T12:00:00Z', latitude, longitude);

  expect(weather.condition).toBe(expectedCondition);
});

test.each([
  [90, 180],
  [-90, -180],
])('covers the extreme coordinate %d, %d', async (latitude, longitude) => {
  const weather = await getWeather('2027-01-15T12:00:00Z', latitude, longitude);

  expect(weather.temperatureC).toBeLessThan(15);
});

test('returns a plausible temperature for any coordinate and time', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
      fc.integer({ min: -900, max: 900 }),
      fc.integer({ min: -1800, max: 1800 }),
      async (date, latitudeTenths, longitudeTenths) => {
        const weather = await getWeather(date.toISOString(), latitudeTenths / 10, longitudeTenths / 10);

        expect(Math.abs(weather.temperatureC)).toBeLessThan(60);
      },
    ),
  );
});

test('rejects a latitude that is not a number', async () => {
  await expect(getWeather('2027-01-15T12:00:00Z', NaN, 0)).rejects.toThrow('latitude=NaN');
});
