import { parseGpxTime } from './gpxTime';

test.each([
  '2027-06-09T09:00:00Z',
  '2027-06-09t09:00:00z',
  '2027-06-09T09:00:00',
  '2027-06-09 09:00:00 UTC',
  '2027-06-09T09:00Z',
  '2027-06-09T09:00:00.0000000Z',
  '2027-06-09T11:00:00+02:00',
  '2027-06-09T14:30:00+0530',
  '2027-06-08T23:00:00-10',
])('reads %s as 09:00 UTC', (text) => {
  expect(parseGpxTime(text).timestampMs).toBe(Date.UTC(2027, 5, 9, 9));
});

test('rounds fractional seconds to milliseconds', () => {
  expect(parseGpxTime('2027-06-09T09:00:00.2497Z').timestampMs % 1000).toBe(250);
});

test.each(['', '09/06/2027 09:00', '2027-13-09T09:00:00Z', '1970-01-01T00:00:00Z'])(
  'rejects "%s"',
  (text) => {
    expect(parseGpxTime(text)).toBeNull();
  },
);
