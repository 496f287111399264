import fc from 'fast-check';

import { arbitraryFixes } from '../../../test/builders/arbitraryFixes';
import { buildRideInputs } from '../../../test/builders/buildRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';
import { GAITS } from '../gait/gait';
import { analyzeRide } from './analyzeRide';
import { LiveAnalysis } from './live/LiveAnalysis';
import { buildRouteLines } from './routeLines';

const RECORDING_RANGE = {
  startTimestampMs: TEST_START_TIMESTAMP_MS,
  endTimestampMs: TEST_START_TIMESTAMP_MS + 400_000,
};

const arbitraryTimestamps = fc
  .uniqueArray(fc.integer({ min: 0, max: 800 }), { maxLength: 8 })
  .map((steps) =>
    steps.sort((first, second) => first - second).map((step) => TEST_START_TIMESTAMP_MS + step * 500),
  );

const arbitraryRanges = arbitraryTimestamps.map((timestamps) =>
  timestamps.flatMap((endTimestampMs, index) =>
    index % 2 ? [{ startTimestampMs: timestamps[index - 1], endTimestampMs }] : [],
  ),
);

const arbitraryInputs = fc
  .tuple(arbitraryFixes, arbitraryRanges, arbitraryRanges, arbitraryRanges, arbitraryTimestamps)
  .map(([fixes, pauses, relabelRanges, trimRanges, pressTimestamps]) =>
    buildRideInputs(fixes, {
      recordingRange: RECORDING_RANGE,
      trimRange: trimRanges[1] ?? RECORDING_RANGE,
      pauses,
      relabels: relabelRanges.map((range, index) => ({ ...range, gait: GAITS[index] })),
      buttonPresses: pressTimestamps.map((timestampMs, index) => ({
        timestampMs,
        button: index % 2 ? 'auto' : 'trot',
      })),
    }),
  );

const countCoveringRanges = (ranges: readonly (typeof RECORDING_RANGE)[], timestampMs: number) =>
  ranges.filter((range) => range.startTimestampMs <= timestampMs && timestampMs < range.endTimestampMs)
    .length;

test('one segment covers each unpaused moment of the trim range, and none any other moment', () => {
  const timestamps = Array.from({ length: 800 }, (_, step) => TEST_START_TIMESTAMP_MS + step * 500 + 250);
  fc.assert(
    fc.property(arbitraryInputs, (inputs) => {
      const { segments } = analyzeRide(inputs);

      expect(timestamps.map((timestampMs) => countCoveringRanges(segments, timestampMs))).toEqual(
        timestamps.map((timestampMs) =>
          countCoveringRanges(inputs.pauses, timestampMs)
            ? 0
            : countCoveringRanges([inputs.trimRange], timestampMs),
        ),
      );
    }),
  );
});

test('segment distances sum to the distance of the whole track', () => {
  fc.assert(
    fc.property(arbitraryInputs, (inputs) => {
      const { segments, points } = analyzeRide({ ...inputs, trimRange: RECORDING_RANGE });

      const distanceM = segments.reduce((sum, segment) => sum + segment.distanceM, 0);
      expect(distanceM).toBeCloseTo(points.at(-1)?.totalDistanceM ?? 0, 6);
    }),
  );
});

test('the live distance equals the final distance', () => {
  fc.assert(
    fc.property(arbitraryInputs, (inputs) => {
      const liveAnalysis = new LiveAnalysis(inputs);
      for (const point of inputs.points) liveAnalysis.addPoint(point);

      const { totals } = analyzeRide({ ...inputs, trimRange: RECORDING_RANGE });
      expect(liveAnalysis.getDistanceM()).toBeCloseTo(totals.distanceM, 6);
    }),
  );
});

test('every route line has two or more coordinates', () => {
  fc.assert(
    fc.property(arbitraryInputs, (inputs) => {
      const lines = buildRouteLines(analyzeRide(inputs));

      expect(lines.filter((line) => line.coordinates.length < 2)).toEqual([]);
    }),
  );
});
