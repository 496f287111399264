import fc from 'fast-check';

import { convertFromMps } from '../units/conversions';
import { DEFAULT_GAIT_THRESHOLDS } from './gait';
import { moveThreshold } from './thresholdEditing';
import { gaitThresholdsSchema, THRESHOLD_NAMES } from './thresholdRules';

test.each([
  ['rounds to a tenth', 'walkMaxSpeedMps', 2.51, 'km', 9],
  ['stops a step above the lower neighbor', 'walkMaxSpeedMps', 0, 'km', 1.9],
  ['stops a step below the upper neighbor', 'walkMaxSpeedMps', 9, 'km', 15],
  ['stops at the minimum in km/h', 'haltMaxSpeedMps', 0, 'km', 0.4],
  ['stops at the maximum in km/h', 'trotMaxSpeedMps', 12, 'km', 36],
  ['stops at the minimum in mph', 'haltMaxSpeedMps', 0, 'mi', 0.3],
  ['stops at the maximum in mph', 'trotMaxSpeedMps', 12, 'mi', 22.3],
])('%s', (_title, name, speedMps, unit, expectedSpeed) => {
  const thresholds = moveThreshold(DEFAULT_GAIT_THRESHOLDS, name, speedMps, unit);

  expect(convertFromMps(thresholds[name], unit)).toBeCloseTo(expectedSpeed, 6);
});

test('keeps the thresholds valid through any sequence of moves', () => {
  const arbitraryMove = fc.tuple(
    fc.constantFrom(...THRESHOLD_NAMES),
    fc.double({ min: 0, max: 12, noNaN: true }),
    fc.constantFrom('km', 'mi'),
  );

  fc.assert(
    fc.property(fc.array(arbitraryMove), (moves) => {
      let thresholds = DEFAULT_GAIT_THRESHOLDS;
      for (const move of moves) thresholds = moveThreshold(thresholds, ...move);

      expect(gaitThresholdsSchema.safeParse(thresholds).success).toBe(true);
    }),
  );
});
