import fc from 'fast-check';

import { calculatePercentages } from './percentages';

test('rounds up the share with the largest remainder', () => {
  expect(calculatePercentages([104, 104, 106, 686])).toEqual([10, 10, 11, 69]);
});

test('returns zeros for a total of zero', () => {
  expect(calculatePercentages([0, 0])).toEqual([0, 0]);
});

test('totals 100 for any positive values', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0.001, max: 1e7, noNaN: true }), { minLength: 1 }), (values) => {
      expect(calculatePercentages(values).reduce((sum, percent) => sum + percent)).toBe(100);
    }),
  );
});
