import { gaitThresholdsSchema } from './thresholdRules';

test.each([
  [0.1, 2, 10, true],
  [0.09, 2, 4, false],
  [0.5, 2, 10.01, false],
  [2, 2, 4, false],
  [0.5, 4, 4, false],
  [0.5, 5, 4, false],
  [0.5, NaN, 4, false],
])('validates %d, %d and %d m/s as %s', (haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps, expected) => {
  const result = gaitThresholdsSchema.safeParse({ haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps });

  expect(result.success).toBe(expected);
});
