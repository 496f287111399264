import { addRelabel } from '../editing/rideEdits';
import { analyzeRide, measureTrack } from '../ride/analyzeRide';
import { computeTotals } from '../ride/computeTotals';
import type { GaitSegment } from '../ride/ride';
import type { RideAnalysis } from '../ride/rideAnalysis';
import type { GaitSpan, RideInputs } from '../ride/rideInputs';
import { RangeCursor } from '../time/RangeCursor';
import type { RideExtension } from './rideExtension';

/** The parts of `expected` in which `actual` has another gait. */
function findDifferingSpans(actual: readonly GaitSegment[], expected: readonly GaitSegment[]): GaitSpan[] {
  const actualCursor = new RangeCursor(actual);
  const spans: GaitSpan[] = [];
  for (const { gait, ...segment } of expected) {
    if (gait === 'unknown') continue;
    let { startTimestampMs } = segment;
    while (startTimestampMs < segment.endTimestampMs) {
      const boundaryMs = actualCursor.findNextBoundaryMs(startTimestampMs);
      const endTimestampMs = Math.min(boundaryMs, segment.endTimestampMs);
      if (actualCursor.findRange(startTimestampMs)?.gait !== gait) {
        spans.push({ startTimestampMs, endTimestampMs, gait });
      }
      startTimestampMs = endTimestampMs;
    }
  }
  return spans;
}

/**
 * Detection can differ from the export near a trim bound, where it lacks the points beyond, and in another
 * version of the app. The exported segments and totals are kept, and relabels make later analyses agree.
 */
export function reproduceExportedRide(
  exportedInputs: RideInputs,
  { segments, topSpeedMps }: Pick<RideExtension, 'segments' | 'topSpeedMps'>,
): { inputs: RideInputs; analysis: RideAnalysis } {
  const measuredPoints = measureTrack(exportedInputs);
  const detectedSegments = analyzeRide(exportedInputs, measuredPoints).segments;
  let { relabels } = exportedInputs;
  for (const span of findDifferingSpans(detectedSegments, segments)) relabels = addRelabel(relabels, span);

  const inputs = { ...exportedInputs, relabels };
  const { points, hasTrack } = analyzeRide(inputs, measuredPoints);
  const totals = { ...computeTotals(segments, points), topSpeedMps };
  return { inputs, analysis: { points, hasTrack, segments, totals } };
}
