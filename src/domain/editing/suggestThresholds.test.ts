import { simulateRide } from '../../../dev/simulation/simulateRide';
import { buildTrack } from '../../../test/builders/buildFix';
import { buildRideInputs } from '../../../test/builders/buildRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';
import { DEFAULT_GAIT_THRESHOLDS } from '../gait/gait';
import { analyzeRide, measureTrack } from '../ride/analyzeRide';
import { collectLabeledSpeeds } from './labeledSpeeds';
import { addRelabel } from './rideEdits';
import { suggestThresholds } from './suggestThresholds';

function suggestForRide(inputs) {
  return suggestThresholds(collectLabeledSpeeds(inputs, measureTrack(inputs)), inputs.thresholds);
}

/** One minute at each speed, each under the gait button of the same index. */
function buildLabeledRide(speedsMps, buttons) {
  return buildRideInputs(buildTrack(speedsMps.map((speedMps) => ({ speedMps, durationSec: 60 }))), {
    buttonPresses: buttons.map((button, index) => ({
      button,
      timestampMs: TEST_START_TIMESTAMP_MS + index * 60_000,
    })),
  });
}

test('suggests nothing without labels', () => {
  expect(suggestForRide(buildLabeledRide([1.2, 2], []))).toBeNull();
});

test('suggests nothing when the thresholds already agree with the labels', () => {
  expect(suggestForRide(buildLabeledRide([1.5, 3, 5], ['walk', 'trot', 'canter']))).toBeNull();
});

test('puts a threshold midway between two labeled gaits', () => {
  const suggestion = suggestForRide(buildLabeledRide([1.22, 2.02], ['walk', 'trot']));

  expect(suggestion.thresholds).toEqual({
    haltMaxSpeedMps: 0.5,
    walkMaxSpeedMps: 1.625,
    trotMaxSpeedMps: 4.2,
  });
});

test('moves a threshold just past the only labeled gait', () => {
  const suggestion = suggestForRide(buildLabeledRide([3.6], ['canter']));

  expect(suggestion.thresholds).toEqual({
    haltMaxSpeedMps: 0.5,
    walkMaxSpeedMps: 2.2,
    trotMaxSpeedMps: 3.45,
  });
});

describe('on a simulated pony', () => {
  function simulatePonyRide(kind, seed) {
    const { fixes, gaitPlan } = simulateRide({
      kind,
      seed,
      startTimestampMs: TEST_START_TIMESTAMP_MS,
      durationSec: 2700,
      gaitSpeedsMps: { walk: 1.2, trot: 2, canter: 3.6 },
      noise: { positionM: 1.5, speedMps: 0.2 },
    });
    let endTimestampMs = TEST_START_TIMESTAMP_MS;
    const trueSpans = gaitPlan.map(({ gait, durationSec }) => {
      const startTimestampMs = endTimestampMs;
      endTimestampMs += durationSec * 1000;
      return { gait, startTimestampMs, endTimestampMs };
    });
    return { inputs: buildRideInputs(fixes), trueSpans };
  }

  function measureAccuracy({ inputs, trueSpans }, thresholds) {
    const { points } = analyzeRide({ ...inputs, thresholds });
    const correctPoints = points.filter(
      ({ timestampMs, gait }) =>
        trueSpans.findLast((span) => span.startTimestampMs <= timestampMs).gait === gait,
    );
    return correctPoints.length / points.length;
  }

  function learnFromThreeRelabels({ inputs, trueSpans }) {
    const firstSpans = ['walk', 'trot', 'canter'].map((gait) => trueSpans.find((span) => span.gait === gait));
    return suggestForRide({ ...inputs, relabels: firstSpans.reduce(addRelabel, []) }).thresholds;
  }

  const CASES = ['hack', 'arena'].flatMap((kind) => [1, 2, 3, 4, 5].map((seed) => [kind, seed]));

  test.each(CASES)('three relabels label 90%% of a second ride correctly (%s, seed %i)', (kind, seed) => {
    const thresholds = learnFromThreeRelabels(simulatePonyRide(kind, seed));

    expect(measureAccuracy(simulatePonyRide(kind, seed + 100), thresholds)).toBeGreaterThanOrEqual(0.9);
  });

  test.each(CASES)('the defaults label under 70%% of that ride correctly (%s, seed %i)', (kind, seed) => {
    expect(measureAccuracy(simulatePonyRide(kind, seed + 100), DEFAULT_GAIT_THRESHOLDS)).toBeLessThan(0.7);
  });
});
