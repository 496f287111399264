import fc from 'fast-check';

import { simulateRide } from '../../../dev/simulation/simulateRide';
import { buildTrack } from '../../../test/builders/buildFix';
import { buildThreeGaitFixes } from '../../../test/builders/buildGpx';
import { buildRide, buildRideInputs } from '../../../test/builders/buildRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';
import { DEFAULT_GAIT_THRESHOLDS } from '../gait/gait';
import { analyzeRide } from '../ride/analyzeRide';
import { convertTrack } from './convertTrack';
import { parseGpx } from './parseGpx';
import { createRideFileName } from './rideFileName';
import { writeGpx } from './writeGpx';

const FIXES = buildThreeGaitFixes();

function getTimestampMs(elapsedSec) {
  return TEST_START_TIMESTAMP_MS + elapsedSec * 1000;
}

function buildRange(startSec, endSec) {
  return { startTimestampMs: getTimestampMs(startSec), endTimestampMs: getTimestampMs(endSec) };
}

function exportRide({ inputs = buildRideInputs(FIXES), ride = {}, heartRateSamples = [] }) {
  return writeGpx({ title: 'Biscuit', ride: buildRide(ride), inputs, heartRateSamples });
}

function importRide(text) {
  return convertTrack(parseGpx(text)[0], {
    thresholds: DEFAULT_GAIT_THRESHOLDS,
    getPhoneUtcOffsetMin: () => 0,
  });
}

/** Segments and totals, with distances and speeds to one decimal. */
function summarizeAnalysis({ segments, totals }) {
  return JSON.stringify(
    { segments, totals },
    (_, value) => (typeof value === 'number' ? value.toFixed(1) : value),
    1,
  );
}

const GAP_FIXES = buildTrack([
  { speedMps: 1.5, durationSec: 60 },
  { speedMps: 10, durationSec: 600, hasSignal: false },
  { speedMps: 1.5, durationSec: 60 },
]);

test.each([
  ['a plain ride', buildRideInputs(FIXES)],
  ['a trimmed ride', buildRideInputs(FIXES, { trimRange: buildRange(45.5, 130.25) })],
  ['a relabelled ride', buildRideInputs(FIXES, { relabels: [{ ...buildRange(10, 30), gait: 'canter' }] })],
  ['a paused ride', buildRideInputs(FIXES, { pauses: [buildRange(50.5, 80.5)] })],
  [
    'gait buttons',
    buildRideInputs(FIXES, { buttonPresses: [{ timestampMs: getTimestampMs(9), button: 'halt' }] }),
  ],
  [
    'custom thresholds',
    buildRideInputs(FIXES, {
      thresholds: { haltMaxSpeedMps: 0.3, walkMaxSpeedMps: 1.2, trotMaxSpeedMps: 2.5 },
    }),
  ],
  ['a stretch without GPS', buildRideInputs(GAP_FIXES)],
  ['a trim end inside a stretch without GPS', buildRideInputs(GAP_FIXES, { trimRange: buildRange(0, 200) })],
  [
    'a trim start inside a stretch without GPS',
    buildRideInputs(GAP_FIXES, { trimRange: buildRange(400, 720) }),
  ],
  ['a ride without points', buildRideInputs([], { recordingRange: buildRange(0, 1800) })],
])('imports its own export of %s to the same segments and totals', (_, inputs) => {
  const { analysis } = importRide(exportRide({ inputs }));

  expect(summarizeAnalysis(analysis)).toBe(summarizeAnalysis(analyzeRide(inputs)));
});

test('imports any trim of a simulated ride to the same segments and totals', () => {
  const arbitraries = [
    fc.constantFrom('hack', 'arena'),
    fc.nat(1000),
    fc.integer({ min: 0, max: 200 }),
    fc.integer({ min: 260, max: 480 }),
  ];
  const property = fc.property(...arbitraries, (kind, seed, startSec, endSec) => {
    const { fixes } = simulateRide({
      kind,
      seed,
      startTimestampMs: TEST_START_TIMESTAMP_MS,
      durationSec: 480,
    });
    const inputs = buildRideInputs(fixes, {
      recordingRange: buildRange(0, 480),
      trimRange: buildRange(startSec, endSec),
      pauses: [buildRange(180, 220)],
    });

    const { analysis } = importRide(exportRide({ inputs }));

    expect(summarizeAnalysis(analysis)).toBe(summarizeAnalysis(analyzeRide(inputs)));
  });
  fc.assert(property, { seed: 7, numRuns: 25 });
});

test('relabels only the span in which detection differs from the exported gaits', () => {
  const text = exportRide({}).replace('gait="trot"', 'gait="halt"');

  expect(importRide(text).inputs.relabels).toEqual([{ ...buildRange(63, 123), gait: 'halt' }]);
});

test('detects the exported gaits again in an imported ride that was trimmed at a transition', () => {
  const text = exportRide({ inputs: buildRideInputs(FIXES, { trimRange: buildRange(61, 124) }) });

  const { segments } = analyzeRide(importRide(text).inputs);

  expect(segments.map(({ gait }) => gait)).toEqual(['walk', 'trot', 'canter']);
});

test('keeps a gait button that was pressed before the trim start', () => {
  const buttonPresses = [{ timestampMs: getTimestampMs(9), button: 'halt' }];

  const text = exportRide({
    inputs: buildRideInputs(FIXES, { buttonPresses, trimRange: buildRange(30, 90) }),
  });

  expect(importRide(text).inputs.buttonPresses).toEqual([
    { timestampMs: getTimestampMs(30), button: 'halt' },
  ]);
});

test('writes a segment for each stretch between pauses', () => {
  const text = exportRide({ inputs: buildRideInputs(FIXES, { pauses: [buildRange(50, 80)] }) });

  expect(text.match(/<trkseg>/g)).toHaveLength(2);
});

test('writes no position from outside the trim range', () => {
  const text = exportRide({ inputs: buildRideInputs(FIXES, { trimRange: buildRange(30, 32) }) });

  expect(text.match(/ lat="/g)).toHaveLength(3);
});

test('writes no time from outside the trim range', () => {
  const inputs = buildRideInputs(FIXES, {
    trimRange: buildRange(30, 31),
    pauses: [buildRange(10, 20)],
    relabels: [{ ...buildRange(25, 40), gait: 'canter' }],
    buttonPresses: [5, 50].map((elapsedSec) => ({ timestampMs: getTimestampMs(elapsedSec), button: 'halt' })),
  });
  const ride = { startTimestampMs: getTimestampMs(30) };
  const heartRateSamples = [{ timestampMs: getTimestampMs(29), heartRateBpm: 120 }];

  const text = exportRide({ inputs, ride, heartRateSamples });

  expect(new Set(text.match(/\d\d:\d\d:\d\d/g))).toEqual(new Set(['09:00:30', '09:00:31']));
});

test('writes heart rate and speed in Garmin’s extension', () => {
  const text = exportRide({ heartRateSamples: [{ timestampMs: getTimestampMs(0), heartRateBpm: 120 }] });

  expect(text).toContain('<gpxtpx:hr>120</gpxtpx:hr><gpxtpx:speed>1.5</gpxtpx:speed>');
});

test('keeps markup and emoji in notes as text', () => {
  const notes = '</desc> & "]]>" 🐴\nSecond line';

  expect(importRide(exportRide({ ride: { notes } })).details.notes).toBe(notes);
});

test('removes the characters that XML cannot hold', () => {
  expect(exportRide({ ride: { notes: 'a\u0000\u000b\ud83d\uffffb' } })).toContain('<desc>ab</desc>');
});

test('keeps path separators out of the file name', () => {
  expect(createRideFileName(buildRide(), '../Éclair: No/1', 'gpx')).toBe('2027-06-09-Éclair-No-1.gpx');
});
