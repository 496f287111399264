import type { GaitThresholds } from '../gait/gait';
import { GaitDetector } from '../gait/GaitDetector';
import { RangeCursor } from '../time/RangeCursor';
import { slicePoints } from '../track/pointSearch';
import { TrackMeasurer, type MeasuredPoint } from '../track/TrackMeasurer';
import { buildSegments } from './buildSegments';
import { computeTotals } from './computeTotals';
import type { GaitSegment } from './ride';
import type { AnalyzedPoint, RideAnalysis } from './rideAnalysis';
import { getManualSpans, type GaitSpan, type RideInputs } from './rideInputs';

/** The costly stage. Its result stays valid when thresholds, relabels, button presses or the trim range change. */
export function measureTrack(inputs: RideInputs): MeasuredPoint[] {
  const measuredPoints: MeasuredPoint[] = [];
  const measurer = new TrackMeasurer(inputs.maxGapMs, (point) => measuredPoints.push(point));
  for (const point of slicePoints(inputs.points, inputs.recordingRange))
    measurer.addPoint(point, inputs.pauses);
  return measuredPoints;
}

function detectGaits(measuredPoints: readonly MeasuredPoint[], thresholds: GaitThresholds): AnalyzedPoint[] {
  const points: AnalyzedPoint[] = [];
  const detector = new GaitDetector(thresholds, (point, stepGait, totalDistanceM) =>
    points.push({
      timestampMs: point.timestampMs,
      latitude: point.latitude,
      longitude: point.longitude,
      isConnected: point.isConnected,
      speedMps: point.speedMps,
      totalDistanceM,
      detectedGait: stepGait,
      gait: stepGait,
      isManual: false,
    }),
  );
  for (const point of measuredPoints) detector.addPoint(point);
  detector.flushPendingPoints();
  return points;
}

/** A point on a boundary belongs to the later segment, and one just before a pause or the end to the earlier. */
function labelPoints(points: AnalyzedPoint[], segments: GaitSegment[], manualSpans: GaitSpan[]): void {
  const manualCursor = new RangeCursor(manualSpans);
  for (const segment of segments) {
    for (const point of slicePoints(points, segment)) {
      point.gait = segment.gait;
      point.isManual = manualCursor.findRange(point.timestampMs) !== null;
    }
  }
}

/** An editor passes the `measuredPoints` of an earlier `measureTrack` call, to redo only the labeling. */
export function analyzeRide(
  inputs: RideInputs,
  measuredPoints: readonly MeasuredPoint[] = measureTrack(inputs),
): RideAnalysis {
  const allPoints = detectGaits(measuredPoints, inputs.thresholds);
  const segments = buildSegments(inputs, allPoints);
  const points = slicePoints(allPoints, inputs.trimRange);
  labelPoints(points, segments, getManualSpans(inputs.buttonPresses));
  return {
    points,
    segments,
    totals: computeTotals(segments, points),
    hasTrack: points.some((point, index) => index > 0 && point.isConnected),
  };
}
