import { getCalendars, getLocales } from 'expo-localization';

import { ExpoLocaleSource } from './ExpoLocaleSource';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function getPreferences(locale, calendar = {}) {
  jest.mocked(getLocales).mockReturnValue([locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar]);
  return new ExpoLocaleSource().getPreferences();
}

test('reads the preferences of a US phone', () => {
  const preferences = getPreferences(
    { languageTag: 'en-US', measurementSystem: 'us', temperatureUnit: 'fahrenheit' },
    { firstWeekday: 1, uses24hourClock: false },
  );

  expect(preferences).toEqual({
    languageTag: 'en-US',
    firstWeekday: 0,
    uses24HourClock: false,
    distanceUnit: 'mi',
    temperatureUnit: 'fahrenheit',
  });
});

test.each([
  ['uk', 'mi'],
  ['metric', 'km'],
])('maps the measurement system %s to %s', (measurementSystem, distanceUnit) => {
  expect(getPreferences({ measurementSystem }).distanceUnit).toBe(distanceUnit);
});

test('defaults to metric units, Monday and 24 hours when the platform reports null', () => {
  const preferences = getPreferences(
    { languageTag: 'en', measurementSystem: null, temperatureUnit: null },
    { firstWeekday: null, uses24hourClock: null },
  );

  expect(preferences).toEqual({
    languageTag: 'en',
    firstWeekday: 1,
    uses24HourClock: true,
    distanceUnit: 'km',
    temperatureUnit: 'celsius',
  });
});
