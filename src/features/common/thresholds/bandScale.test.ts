import { findNearestKnob, getBandSpeedMps, getKnobCenters } from './bandScale';

const BAND_WIDTH = 300;
const KNOB_WIDTH = 40;

function getCentersForBoundaries(...boundaryXs) {
  const [haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps] = boundaryXs.map((x) =>
    getBandSpeedMps(x / BAND_WIDTH),
  );
  return getKnobCenters({ haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps }, BAND_WIDTH, KNOB_WIDTH);
}

test.each([
  ['centers each knob on its threshold when there is room', [60, 130, 190], [60, 130, 190]],
  ['moves close knobs apart', [120, 130, 140], [90, 130, 170]],
  ['keeps knobs inside the left edge', [30, 40, 50], [20, 60, 100]],
  ['keeps knobs inside the right edge', [280, 283, 286], [200, 240, 280]],
])('%s', (_title, boundaryXs, expectedCenters) => {
  expect(Object.values(getCentersForBoundaries(...boundaryXs)).map(Math.round)).toEqual(expectedCenters);
});

test('finds a knob where it is drawn, not at its threshold', () => {
  expect(findNearestKnob(getCentersForBoundaries(280, 283, 286), 240)).toBe('walkMaxSpeedMps');
});
