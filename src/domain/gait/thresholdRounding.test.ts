import { convertFromMps } from '../units/conversions';
import { roundThresholdSpeed, stepThresholdSpeed } from './thresholdRounding';

test.each([
  ['rounds to a tenth of a km/h', 2.51, 'km', 9],
  ['rounds to a tenth of a mph', 2.2, 'mi', 4.9],
  ['stops at the minimum in km/h', 0, 'km', 0.4],
  ['stops at the maximum in km/h', 12, 'km', 36],
  ['stops at the minimum in mph', 0, 'mi', 0.3],
  ['stops at the maximum in mph', 12, 'mi', 22.3],
])('%s', (_title, speedMps, unit, expectedSpeed) => {
  expect(convertFromMps(roundThresholdSpeed(speedMps, unit), unit)).toBeCloseTo(expectedSpeed, 6);
});

test.each([
  ['steps up by a tenth of a km/h', 2.2, 1, 'km', 8],
  ['steps down by a tenth of a mph', 2.2, -1, 'mi', 4.8],
  ['does not step past the maximum that a field accepts', 9.97, 1, 'mi', 22.3],
])('%s', (_title, speedMps, stepCount, unit, expectedSpeed) => {
  expect(convertFromMps(stepThresholdSpeed(speedMps, stepCount, unit), unit)).toBeCloseTo(expectedSpeed, 6);
});
