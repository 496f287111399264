import fc from 'fast-check';

import { arbitraryFixes } from '../../../test/builders/arbitraryFixes';
import { buildRideInputs } from '../../../test/builders/buildRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';
import { GAITS } from '../gait/gait';
import { THRESHOLD_NAMES } from '../gait/thresholdRules';
import { analyzeRide } from '../ride/analyzeRide';
import { subtractPauses } from '../ride/rideInputs';
import { applyEdit, closeEditGroup, createEditHistory, undoEdit } from './editHistory';
import { moveThreshold } from './moveThreshold';
import { addRelabel, getDetectedEdits, getRideEdits, validateEdits } from './rideEdits';

function buildRange(startSec, endSec) {
  return {
    startTimestampMs: TEST_START_TIMESTAMP_MS + startSec * 1000,
    endTimestampMs: TEST_START_TIMESTAMP_MS + endSec * 1000,
  };
}

function buildSpan(gait, startSec, endSec) {
  return { ...buildRange(startSec, endSec), gait };
}

const RECORDING_RANGE = buildRange(0, 360);
const PAUSES = [buildRange(70, 95)];
const DETECTED_EDITS = getRideEdits(buildRideInputs([], { recordingRange: RECORDING_RANGE }));

describe('addRelabel', () => {
  test('splits the relabel that it lies inside', () => {
    expect(addRelabel([buildSpan('walk', 0, 30)], buildSpan('trot', 10, 20))).toEqual([
      buildSpan('walk', 0, 10),
      buildSpan('trot', 10, 20),
      buildSpan('walk', 20, 30),
    ]);
  });

  test('merges equal neighbors', () => {
    const relabels = [buildSpan('walk', 0, 10), buildSpan('trot', 10, 20), buildSpan('walk', 20, 30)];

    expect(addRelabel(relabels, buildSpan('walk', 10, 20))).toEqual([buildSpan('walk', 0, 30)]);
  });
});

describe('the history', () => {
  test('undoes the changes of one group together', () => {
    let history = applyEdit(createEditHistory(DETECTED_EDITS), { trimRange: buildRange(0, 300) }, 'end');
    history = applyEdit(history, { trimRange: buildRange(0, 200) }, 'end');

    expect(undoEdit(history).edits.trimRange).toEqual(RECORDING_RANGE);
  });

  test('starts a new undo step after a group is closed', () => {
    let history = applyEdit(createEditHistory(DETECTED_EDITS), { trimRange: buildRange(0, 300) }, 'end');
    history = applyEdit(closeEditGroup(history), { trimRange: buildRange(0, 200) }, 'end');

    expect(undoEdit(history).edits.trimRange).toEqual(buildRange(0, 300));
  });

  test('adds no undo step for an edit that changes nothing', () => {
    expect(applyEdit(createEditHistory(DETECTED_EDITS), { relabels: [] }).undoStack).toEqual([]);
  });
});

test('moveThreshold lowers a threshold that is in the way', () => {
  expect(moveThreshold(DETECTED_EDITS.thresholds, 'trotMaxSpeedMps', 2)).toEqual({
    haltMaxSpeedMps: 0.5,
    walkMaxSpeedMps: 1.9,
    trotMaxSpeedMps: 2,
  });
});

test.each([
  ['a trim beyond the recording', { trimRange: buildRange(0, 361) }],
  ['a reversed trim', { trimRange: buildRange(20, 10) }],
  ['overlapping relabels', { relabels: [buildSpan('walk', 0, 20), buildSpan('trot', 10, 30)] }],
])('validateEdits refuses %s', (_, changes) => {
  expect(() => validateEdits({ ...DETECTED_EDITS, ...changes }, RECORDING_RANGE)).toThrow(RangeError);
});

describe('after any sequence of edits', () => {
  const arbitraryRange = fc
    .uniqueArray(fc.integer({ min: 0, max: 360 }), { minLength: 2, maxLength: 2 })
    .map((bounds) => buildRange(Math.min(...bounds), Math.max(...bounds)));
  const arbitraryEdit = fc.oneof(
    fc.record({ type: fc.constant('relabel'), range: arbitraryRange, gait: fc.constantFrom(...GAITS) }),
    fc.record({ type: fc.constant('trim'), range: arbitraryRange }),
    fc.record({
      type: fc.constant('threshold'),
      name: fc.constantFrom(...THRESHOLD_NAMES),
      speedMps: fc.double({ min: -1, max: 12, noNaN: true }),
    }),
    fc.record({ type: fc.constant('undo') }),
  );

  function runEdit(history, edit) {
    const { relabels, thresholds } = history.edits;
    if (edit.type === 'undo') return undoEdit(history);
    if (edit.type === 'trim') return applyEdit(history, { trimRange: edit.range });
    if (edit.type === 'threshold') {
      return applyEdit(history, { thresholds: moveThreshold(thresholds, edit.name, edit.speedMps) });
    }
    return applyEdit(history, { relabels: addRelabel(relabels, { ...edit.range, gait: edit.gait }) });
  }

  const arbitraryEditedRide = fc
    .tuple(arbitraryFixes, fc.array(arbitraryEdit, { minLength: 1, maxLength: 20 }))
    .map(([fixes, edits]) => {
      const original = buildRideInputs(fixes, { recordingRange: RECORDING_RANGE, pauses: PAUSES });
      const history = edits.reduce(runEdit, createEditHistory(getRideEdits(original)));
      return { original, history, edited: { ...original, ...history.edits } };
    });

  test('the segments cover the ride time exactly', () => {
    fc.assert(
      fc.property(arbitraryEditedRide, ({ edited }) => {
        const coveredRanges = analyzeRide(edited).segments.reduce(
          (ranges, segment) => addRelabel(ranges, { ...segment, gait: 'walk' }),
          [],
        );

        expect(coveredRanges).toMatchObject(subtractPauses(edited.trimRange, PAUSES));
      }),
    );
  });

  test('the segment distances sum to the distance of the same ride without relabels', () => {
    fc.assert(
      fc.property(arbitraryEditedRide, ({ edited }) => {
        const distanceM = analyzeRide(edited).segments.reduce((sum, segment) => sum + segment.distanceM, 0);

        expect(distanceM).toBeCloseTo(analyzeRide({ ...edited, relabels: [] }).totals.distanceM, 6);
      }),
    );
  });

  test('the edits are valid', () => {
    fc.assert(
      fc.property(arbitraryEditedRide, ({ history }) => {
        expect(() => validateEdits(history.edits, RECORDING_RANGE)).not.toThrow();
      }),
    );
  });

  test('a reset restores the original analysis', () => {
    fc.assert(
      fc.property(arbitraryEditedRide, ({ original, history }) => {
        const { edits } = applyEdit(history, getDetectedEdits(RECORDING_RANGE, original.thresholds));

        expect(analyzeRide({ ...original, ...edits })).toEqual(analyzeRide(original));
      }),
    );
  });

  test('undoing every step restores the original edits', () => {
    fc.assert(
      fc.property(arbitraryEditedRide, ({ original, history }) => {
        const { edits } = history.undoStack.reduce(undoEdit, history);

        expect(edits).toEqual(getRideEdits(original));
      }),
    );
  });
});
