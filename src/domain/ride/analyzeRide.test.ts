import { buildFix, buildTrack, type TrackLeg } from '../../../test/builders/buildFix';
import { buildRideInputs } from '../../../test/builders/buildRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';
import type { LocationFix } from '../track/track';
import { analyzeRide, measureTrack } from './analyzeRide';
import type { RideInputs } from './rideInputs';

const WALK = { speedMps: 1.5, durationSec: 60 };
const TROT = { speedMps: 3, durationSec: 60 };
const CANTER = { speedMps: 5, durationSec: 60 };

const getTimestampMs = (elapsedSec: number) => TEST_START_TIMESTAMP_MS + elapsedSec * 1000;
const buildRange = (startSec: number, endSec: number) => ({
  startTimestampMs: getTimestampMs(startSec),
  endTimestampMs: getTimestampMs(endSec),
});
const analyzeFixes = (fixes: LocationFix[], overrides?: Partial<RideInputs>) =>
  analyzeRide(buildRideInputs(fixes, overrides));
const analyzeLegs = (legs: TrackLeg[], overrides?: Partial<RideInputs>) =>
  analyzeFixes(buildTrack(legs), overrides);
const replaceSpeeds = (fixes: LocationFix[], speedMps: number | null) =>
  fixes.map((fix) => ({ ...fix, speedMps }));

function formatSegments({ segments }: ReturnType<typeof analyzeRide>) {
  const getSec = (timestampMs: number) => (timestampMs - TEST_START_TIMESTAMP_MS) / 1000;
  return segments.map(
    (segment) => `${segment.gait} ${getSec(segment.startTimestampMs)}-${getSec(segment.endTimestampMs)}`,
  );
}

/** Five minutes within 2 m of one spot. */
function buildDriftingFixes(speedMps: number | null) {
  return Array.from({ length: 301 }, (_, index) =>
    buildFix({
      timestampMs: getTimestampMs(index),
      offsetEastM: 1.5 * Math.sin(index * 2.1),
      offsetNorthM: 1.5 * Math.cos(index * 1.3),
      speedMps,
    }),
  );
}

/** Moves each fix by up to 1.5 m on each axis. */
function addPositionNoise(fixes: LocationFix[]) {
  return fixes.map(({ timestampMs, speedMps, ...origin }, index) =>
    buildFix({
      origin,
      timestampMs,
      speedMps,
      offsetEastM: 1.5 * Math.sin(index * 2.1),
      offsetNorthM: 1.5 * Math.sin(index * 2.9),
    }),
  );
}

describe('gait detection', () => {
  test('dates a gait change from when the median crossed the threshold', () => {
    expect(formatSegments(analyzeLegs([WALK, TROT]))).toEqual(['walk 0-63', 'trot 63-120']);
  });

  test('dates the first gait from the start of the ride', () => {
    expect(formatSegments(analyzeLegs([TROT]))).toEqual(['trot 0-60']);
  });

  test('ignores a gait that holds for less than 3 s', () => {
    expect(formatSegments(analyzeLegs([WALK, { speedMps: 5, durationSec: 3 }, WALK]))).toEqual([
      'walk 0-123',
    ]);
  });

  test.each([2, 3, 5, 10])('ignores one wrong speed at one fix every %d s', (intervalSec) => {
    const fixes = buildTrack([WALK], { intervalSec });
    fixes[3].speedMps = 6;

    expect(formatSegments(analyzeFixes(fixes))).toEqual(['walk 0-60']);
  });

  test('leaves walk when the speed alternates between trot and canter', () => {
    const alternatingLegs = Array.from({ length: 20 }, (_, index) => ({
      speedMps: index % 2 ? 4.4 : 4,
      durationSec: 3,
    }));

    expect(formatSegments(analyzeLegs([WALK, ...alternatingLegs]))[0]).toBe('walk 0-63');
  });

  test.each([0.5, 1, 2, 5, 10])('finds the same gaits at one fix every %d s', (intervalSec) => {
    const { segments } = analyzeFixes(buildTrack([WALK, TROT, CANTER], { intervalSec }));

    expect(segments.map((segment) => segment.gait)).toEqual(['walk', 'trot', 'canter']);
  });

  test.each([null, -1, 0])('derives the speed from positions when it is reported as %p', (speedMps) => {
    const analysis = analyzeFixes(replaceSpeeds(buildTrack([WALK, TROT]), speedMps));

    expect(formatSegments(analysis)).toEqual(['walk 0-63', 'trot 63-120']);
  });

  test('gives each step of a sparse track the gait of its own average speed', () => {
    const fixes = replaceSpeeds(buildTrack([WALK, CANTER, WALK], { intervalSec: 60 }), null);

    expect(formatSegments(analyzeFixes(fixes, { maxGapMs: 60_000 }))).toEqual([
      'walk 0-60',
      'canter 60-120',
      'walk 120-180',
    ]);
  });

  test('relabels a measured track with other thresholds', () => {
    const inputs = buildRideInputs(buildTrack([TROT]));
    const thresholds = { haltMaxSpeedMps: 0.5, walkMaxSpeedMps: 1.8, trotMaxSpeedMps: 2.8 };

    expect(formatSegments(analyzeRide({ ...inputs, thresholds }, measureTrack(inputs)))).toEqual([
      'canter 0-60',
    ]);
  });
});

describe('distance', () => {
  test.each([
    ['in the southern hemisphere', { latitude: -41, longitude: 174 }],
    ['in the Arctic', { latitude: 78, longitude: 15 }],
    ['across the antimeridian', { latitude: -16.8, longitude: 179.9995 }],
  ])('is the same %s', (_, origin) => {
    expect(analyzeFixes(buildTrack([TROT], { origin })).totals.distanceM).toBeCloseTo(180, 0);
  });

  test.each([0.1, 0, null])('excludes drift at a halt with a reported speed of %p', (speedMps) => {
    expect(analyzeFixes(buildDriftingFixes(speedMps)).totals.distanceM).toBe(0);
  });

  test('includes the first strides after a halt', () => {
    expect(analyzeLegs([{ speedMps: 0, durationSec: 30 }, CANTER]).totals.distanceM).toBeCloseTo(300, 0);
  });

  test('excludes an outlier', () => {
    const fixes = buildTrack([WALK]);
    fixes[30] = buildFix({ timestampMs: getTimestampMs(30), offsetNorthM: 200 });

    expect(analyzeFixes(fixes).totals.distanceM).toBeCloseTo(90, 0);
  });

  test.each([40, 5000])('excludes the jump from a first fix that is %d m off', (offsetNorthM) => {
    const fixes = buildTrack([WALK]);
    fixes[0] = buildFix({ offsetNorthM });

    expect(analyzeFixes(fixes).totals.distanceM).toBeCloseTo(88.5, 0);
  });

  test.each([12, 30])('excludes the jump from a first fix that is 150 m off and %d s early', (earlySec) => {
    const distantFix = buildFix({ timestampMs: getTimestampMs(-earlySec), offsetNorthM: 150 });

    const { totals } = analyzeFixes([distantFix, ...buildTrack([WALK])]);

    expect(totals.distanceM).toBeCloseTo(90, 0);
  });

  test('includes a gap after the first fix that the reported speed accounts for', () => {
    expect(analyzeLegs([{ ...TROT, hasSignal: false }, TROT]).totals.distanceM).toBeCloseTo(360, 0);
  });

  test.each([0.5, 1, 2])('stays within 4%% under position noise at one fix every %d s', (intervalSec) => {
    const fixes = addPositionNoise(buildTrack([{ ...WALK, durationSec: 600 }], { intervalSec }));

    expect(Math.abs(analyzeFixes(fixes).totals.distanceM - 900)).toBeLessThan(36);
  });

  test('keeps the straight line when the reported speed is too low', () => {
    expect(analyzeFixes(replaceSpeeds(buildTrack([TROT]), 1)).totals.distanceM).toBeCloseTo(180, 0);
  });

  test('excludes the way covered during a pause', () => {
    expect(analyzeLegs([WALK, WALK, WALK], { pauses: [buildRange(60, 120)] }).totals.distanceM).toBeCloseTo(
      180,
      0,
    );
  });
});

describe('time without GPS', () => {
  test('makes a gap of over 10 s an unknown segment with its straight-line distance', () => {
    const { segments } = analyzeLegs([WALK, { ...TROT, durationSec: 10, hasSignal: false }, WALK]);

    expect(segments[1]).toMatchObject({
      ...buildRange(60, 71),
      gait: 'unknown',
      distanceM: expect.closeTo(31.5, 0),
    });
  });

  test('bridges a gap of 10 s', () => {
    expect(formatSegments(analyzeLegs([WALK, { ...WALK, durationSec: 9, hasSignal: false }, WALK]))).toEqual([
      'walk 0-129',
    ]);
  });

  test('covers the wait for the first fix', () => {
    expect(formatSegments(analyzeLegs([WALK], { recordingRange: buildRange(-30, 60) }))).toEqual([
      'unknown -30-0',
      'walk 0-60',
    ]);
  });

  test('keeps the time of a drive home, without its distance', () => {
    const { totals } = analyzeLegs([WALK, { speedMps: 25, durationSec: 600 }]);

    expect(totals).toMatchObject({ rideDurationSec: 660, distanceM: expect.closeTo(90, 0) });
  });

  test('has no track without points', () => {
    expect(analyzeFixes([], { recordingRange: buildRange(0, 60) }).hasTrack).toBe(false);
  });
});

describe('gaits chosen by the rider', () => {
  const buttonPresses = [
    { timestampMs: getTimestampMs(10), button: 'canter' as const },
    { timestampMs: getTimestampMs(40), button: 'auto' as const },
  ];

  test('holds a gait button until Auto', () => {
    expect(formatSegments(analyzeLegs([WALK], { buttonPresses }))).toEqual([
      'walk 0-10',
      'canter 10-40',
      'walk 40-60',
    ]);
  });

  test('holds a gait button through a pause', () => {
    const segments = formatSegments(analyzeLegs([WALK], { buttonPresses, pauses: [buildRange(20, 30)] }));

    expect(segments).toEqual(['walk 0-10', 'canter 10-20', 'canter 30-40', 'walk 40-60']);
  });

  test('lays a relabel over a gait button', () => {
    const relabels = [{ ...buildRange(30, 50), gait: 'trot' as const }];

    const { segments } = analyzeLegs([WALK], { buttonPresses, relabels });

    expect(segments.map(({ gait, origin }) => `${gait} ${origin}`)).toEqual([
      'walk detected',
      'canter manual',
      'trot edited',
      'walk detected',
    ]);
  });

  test('merges a relabel with equal neighbors', () => {
    const relabels = [{ ...buildRange(63, 123), gait: 'walk' as const }];

    expect(formatSegments(analyzeLegs([WALK, TROT, WALK], { relabels }))).toEqual(['walk 0-180']);
  });
});

describe('totals', () => {
  test('count only the trim range', () => {
    const { totals } = analyzeLegs([WALK, TROT], { trimRange: buildRange(10.5, 50.5) });

    expect(totals).toMatchObject({ rideDurationSec: 40, distanceM: expect.closeTo(60, 0), topSpeedMps: 1.5 });
  });

  test('include transitions, the longest trot and canter, and the top speed', () => {
    const { totals } = analyzeLegs([WALK, TROT, CANTER, { ...TROT, durationSec: 20 }]);

    expect(totals).toMatchObject({
      transitionCount: 3,
      longestTrotSec: 60,
      longestCanterSec: 60,
      topSpeedMps: 5,
    });
  });
});
