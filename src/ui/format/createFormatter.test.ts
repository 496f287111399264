import { createFormatter } from './createFormatter';

const NOW_MS = Date.parse('2027-06-10T12:00:00+01:00');

function buildFormatter({
  languageTag = 'en-GB',
  uses24HourClock = true,
  distanceUnit = 'km',
  temperatureUnit = 'celsius',
} = {}) {
  const locale = { languageTag, uses24HourClock, firstWeekday: 1, distanceUnit, temperatureUnit };
  return createFormatter({ locale, distanceUnit, temperatureUnit });
}

describe('figures', () => {
  test.each([
    [6440, '6.4 km'],
    [99_960, '100 km'],
    [1_234_000, '1,234 km'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(buildFormatter().formatDistance(distanceM)).toBe(expected);
  });

  test('formats a distance with the requested fraction digits', () => {
    expect(buildFormatter().formatDistance(4620, 2)).toBe('4.62 km');
  });

  test('formats a speed in mph', () => {
    expect(buildFormatter({ distanceUnit: 'mi' }).formatSpeed(4.47)).toBe('10.0 mph');
  });

  test('formats wind as a whole number', () => {
    expect(buildFormatter().formatWind(3.1)).toBe('11 km/h');
  });

  test('formats a temperature in Fahrenheit', () => {
    expect(buildFormatter({ temperatureUnit: 'fahrenheit' }).formatTemperature(18)).toBe('64 °F');
  });

  test('omits the sign of a temperature that rounds to zero', () => {
    expect(buildFormatter().formatTemperature(-0.3)).toBe('0 °C');
  });

  test('formats an input number with a decimal comma and no grouping', () => {
    expect(buildFormatter({ languageTag: 'de-DE' }).formatInputNumber(1234.5, 2)).toBe('1234,5');
  });

  test.each([
    [0, '0 rides'],
    [1, '1 ride'],
    [2, '2 rides'],
  ])('formats a count of %d as %s', (count, expected) => {
    expect(buildFormatter().formatCount(count, 'ride')).toBe(expected);
  });
});

describe('dates', () => {
  test.each([
    ['2027-06-09', 'Yesterday'],
    ['2027-06-10', 'Today'],
    ['2027-06-11', 'Tomorrow'],
    ['2026-06-10', '10 Jun 2026'],
  ])('formats %s relative to 10 June 2027 as %s', (date, expected) => {
    expect(buildFormatter().formatRelativeDate(date, NOW_MS)).toBe(expected);
  });

  test('starts today at local midnight', () => {
    const nowMs = Date.parse('2027-06-10T00:10:00+01:00');

    expect(buildFormatter().formatRelativeDate('2027-06-09', nowMs)).toBe('Yesterday');
  });

  test('orders day and month by the locale', () => {
    expect(buildFormatter({ languageTag: 'en-US' }).formatDate('2027-06-09', 'dayMonth')).toBe('Jun 9');
  });

  test('formats a time in the zone of the phone by default', () => {
    expect(buildFormatter().formatTime(Date.parse('2027-06-09T23:05:00Z'))).toBe('00:05');
  });

  test('formats a time on a 12-hour clock', () => {
    expect(buildFormatter({ uses24HourClock: false }).formatTime(NOW_MS)).toMatch(/^12:00\spm$/);
  });

  test('formats a date and time at the given UTC offset', () => {
    expect(buildFormatter().formatDateTime(Date.parse('2027-06-10T02:30:00Z'), NOW_MS, -240)).toBe(
      'Yesterday, 22:30',
    );
  });
});
