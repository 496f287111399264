import { createDateFormatter } from '@/ui/format/createDateFormatter';

import { FakeLocaleSource } from '../../../dev/fakes/FakeLocaleSource';
import { describeDateRange } from './describeDateRange';

const FORMATTER = createDateFormatter(new FakeLocaleSource().getPreferences());

test.each([
  [undefined, undefined, null],
  ['2027-06-07', undefined, 'From 7 Jun 2027'],
  [undefined, '2027-06-07', 'Up to 6 Jun 2027'],
  ['2027-06-07', '2027-06-08', '7 Jun 2027'],
  ['2027-06-07', '2027-06-14', '7 Jun to 13 Jun 2027'],
  ['2026-12-28', '2027-01-04', '28 Dec 2026 to 3 Jan 2027'],
  ['2027-05-01', '2027-06-01', 'May 2027'],
  ['2027-01-01', '2028-01-01', '2027'],
])('describes %s until %s as %s', (startDate, endDate, expectedText) => {
  expect(describeDateRange({ startDate, endDate }, FORMATTER)).toBe(expectedText);
});
