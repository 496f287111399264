import { buildTrack } from '../../../test/builders/buildFix';
import { buildRideInputs } from '../../../test/builders/buildRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';
import { analyzeRide } from '../ride/analyzeRide';
import { suggestTrim } from './suggestTrim';

const TROT = { speedMps: 3, durationSec: 600 };
const HALT = { speedMps: 0, durationSec: 600 };
const DRIVE = { speedMps: 22, durationSec: 600 };

/** The suggestion's reason, and its end in whole minutes from the start. */
function suggestForLegs(legs, overrides = {}) {
  const inputs = buildRideInputs(buildTrack(legs), overrides);
  const suggestion = suggestTrim(inputs, analyzeRide(inputs));
  return (
    suggestion && {
      reason: suggestion.reason,
      endMin: Math.round((suggestion.endTimestampMs - TEST_START_TIMESTAMP_MS) / 60_000),
    }
  );
}

test.each([
  ['a final halt', [TROT, HALT], { reason: 'halt', endMin: 10 }],
  [
    'a halt and a few steps',
    [TROT, HALT, { speedMps: 1.4, durationSec: 30 }],
    { reason: 'halt', endMin: 10 },
  ],
  ['a drive', [TROT, DRIVE], { reason: 'vehicle', endMin: 10 }],
  ['a drive in town', [TROT, { speedMps: 13.4, durationSec: 600 }], { reason: 'vehicle', endMin: 10 }],
  ['a halt, a drive and another halt', [TROT, HALT, DRIVE, HALT], { reason: 'vehicle', endMin: 10 }],
  [
    'a drive with a red light',
    [TROT, DRIVE, { speedMps: 0, durationSec: 90 }, DRIVE],
    { reason: 'vehicle', endMin: 10 },
  ],
])('suggests trimming %s', (_, legs, expected) => {
  expect(suggestForLegs(legs)).toEqual(expected);
});

test.each([
  ['a short final halt', [TROT, { speedMps: 0, durationSec: 120 }]],
  ['a halt in the middle', [TROT, HALT, TROT]],
  ['a drive in the middle', [TROT, DRIVE, TROT]],
  ['cross-country pace', [TROT, { speedMps: 9.5, durationSec: 600 }]],
  ['a ride that is one halt', [HALT]],
  ['time without GPS', [TROT, { ...HALT, hasSignal: false }, { speedMps: 0, durationSec: 10 }]],
])('suggests nothing for %s', (_, legs) => {
  expect(suggestForLegs(legs)).toBeNull();
});

test('suggests nothing once the ride is trimmed', () => {
  const trimRange = {
    startTimestampMs: TEST_START_TIMESTAMP_MS,
    endTimestampMs: TEST_START_TIMESTAMP_MS + 600_000,
  };

  expect(suggestForLegs([TROT, HALT, DRIVE], { trimRange })).toBeNull();
});

test('suggests nothing for a drive during a pause', () => {
  const pauses = [
    {
      startTimestampMs: TEST_START_TIMESTAMP_MS + 600_000,
      endTimestampMs: TEST_START_TIMESTAMP_MS + 1_200_000,
    },
  ];

  expect(suggestForLegs([TROT, DRIVE, { speedMps: 3, durationSec: 120 }], { pauses })).toBeNull();
});
