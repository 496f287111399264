import { createFormatter } from '@/ui/format/createFormatter';

import { FakeLocaleSource } from '../../../../dev/fakes/FakeLocaleSource';
import { getValueAxis } from './chartAxes';

test.each([
  [30, 'rideDurationSec', 'km', ['2 min', '1 min', '0 min']],
  [48 * 60, 'rideDurationSec', 'km', ['50 min', '25 min', '0 min']],
  [11.5 * 3600, 'rideDurationSec', 'km', ['12 h', '6 h', '0 h']],
  [55_000, 'distanceM', 'km', ['60 km', '30 km', '0 km']],
  [55_000, 'distanceM', 'mi', ['40 mi', '20 mi', '0 mi']],
])('labels the axis for %d as %s in %s with round values', (largestValue, measure, distanceUnit, labels) => {
  const { preferences: locale } = new FakeLocaleSource();
  const formatter = createFormatter({ locale, distanceUnit, temperatureUnit: 'celsius' });

  expect(getValueAxis(largestValue, measure, formatter).labels).toEqual(labels);
});
