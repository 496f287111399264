import fc from 'fast-check';

import { buildTrack } from './buildFix';

const arbitraryLeg = fc.record({
  speedMps: fc.constantFrom(0, 1.5, 3.2, 5.5, 25),
  durationSec: fc.integer({ min: 1, max: 50 }),
  hasSignal: fc.constantFrom(true, true, true, false),
});

const arbitraryFault = fc.constantFrom(
  {},
  {},
  {},
  { speedMps: null },
  { speedMps: 0 },
  { accuracyM: 60 },
  { latitude: 51.21 },
);

/** Up to six minutes of ascending fixes at any gait and rate, with gaps, outliers and missing speeds. */
export const arbitraryFixes = fc
  .tuple(
    fc.array(arbitraryLeg, { minLength: 1, maxLength: 6 }),
    fc.constantFrom(0.5, 1, 1, 5),
    fc.array(arbitraryFault, { minLength: 1, maxLength: 9 }),
  )
  .map(([legs, intervalSec, faults]) =>
    buildTrack(legs, { intervalSec }).map((fix, index) => ({ ...fix, ...faults[index % faults.length] })),
  );
