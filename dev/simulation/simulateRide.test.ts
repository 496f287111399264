import fc from 'fast-check';

import { GAITS } from '@/domain/gait/gait';
import { getDistanceM } from '@/domain/track/geodesy';

import { simulateRide } from './simulateRide';

const HACK = { kind: 'hack', seed: 1, startTimestampMs: 0, durationSec: 2880 } as const;
const NO_NOISE = { positionM: 0, speedMps: 0 };
const EQUATOR = { latitude: 0, longitude: 0 };

test('gives an equal ride for an equal seed', () => {
  expect(simulateRide(HACK)).toEqual(simulateRide(HACK));
});

test('gives another route for another seed', () => {
  expect(simulateRide({ ...HACK, seed: 2 }).fixes[600]).not.toEqual(simulateRide(HACK).fixes[600]);
});

test('samples from the start to the end at the given interval', () => {
  const { fixes } = simulateRide({ ...HACK, startTimestampMs: 1000, durationSec: 15, sampleIntervalSec: 5 });

  expect(fixes.map((fix) => fix.timestampMs)).toEqual([1000, 6000, 11_000, 16_000]);
});

test('plans exactly the given duration', () => {
  const optionsArbitrary = fc.record({
    kind: fc.constantFrom('hack', 'arena'),
    seed: fc.integer(),
    durationSec: fc.integer({ min: 1, max: 4000 }),
  });

  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      const { gaitPlan } = simulateRide({ ...HACK, ...options });
      expect(gaitPlan.reduce((sum, step) => sum + step.durationSec, 0)).toBe(options.durationSec);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each(['hack', 'arena'] as const)('changes gait one step at a time in a simulated %s', (kind) => {
  const gaitIndexes = simulateRide({ ...HACK, kind }).gaitPlan.map((step) => GAITS.indexOf(step.gait));

  const differences = gaitIndexes.slice(1).map((gaitIndex, index) => gaitIndex - gaitIndexes[index]);

  expect(new Set(differences)).toEqual(new Set([1, -1]));
});

test('moves at the given gait speed', () => {
  const gaitSpeedsMps = { walk: 1, trot: 2, canter: 3 };

  const warmUpFixes = simulateRide({ ...HACK, gaitSpeedsMps, noise: NO_NOISE }).fixes.slice(0, 200);

  expect(warmUpFixes.reduce((sum, fix) => sum + fix.speedMps, 0) / 200).toBeCloseTo(1, 1);
});

test('covers the reported distance when there is no noise', () => {
  const { fixes, distanceM } = simulateRide({ ...HACK, origin: EQUATOR, noise: NO_NOISE });

  const trackLengthM = fixes.slice(1).reduce((sum, fix, index) => sum + getDistanceM(fixes[index], fix), 0);

  expect(trackLengthM / distanceM).toBeCloseTo(1, 2);
});

test('ends a hack near its start', () => {
  const { fixes } = simulateRide({ ...HACK, origin: EQUATOR });

  expect(getDistanceM(EQUATOR, fixes.at(-1))).toBeLessThan(200);
});

test('keeps an arena lesson within 60 m of its start', () => {
  const { fixes } = simulateRide({ ...HACK, kind: 'arena', origin: EQUATOR, noise: NO_NOISE });

  expect(fixes.filter((fix) => getDistanceM(EQUATOR, fix) > 60.1)).toEqual([]);
});
