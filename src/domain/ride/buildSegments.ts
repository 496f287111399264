import type { Gait } from '../gait/gait';
import type { TimeRange } from '../time/duration';
import { RangeCursor } from '../time/RangeCursor';
import { findPointIndex, getStepFraction, slicePoints } from '../track/pointSearch';
import type { GaitSegment, SegmentOrigin } from './ride';
import type { AnalyzedPoint } from './rideAnalysis';
import { getManualSpans, subtractPauses, type GaitSpan, type RideInputs } from './rideInputs';

const ORIGIN_PRIORITY: Record<SegmentOrigin, number> = { detected: 0, manual: 1, edited: 2 };

/** Covers each step of at most `maxGapMs`, including those from a start or resume and to a pause or the end. */
function buildDetectedSpans(inputs: RideInputs, points: readonly AnalyzedPoint[]): GaitSpan[] {
  const spans: GaitSpan[] = [];
  let lastSpan: GaitSpan | undefined;

  function addStep(startTimestampMs: number, endTimestampMs: number, gait: Gait): void {
    if (endTimestampMs === startTimestampMs || endTimestampMs - startTimestampMs > inputs.maxGapMs) return;
    if (lastSpan?.gait === gait && lastSpan.endTimestampMs === startTimestampMs) {
      lastSpan.endTimestampMs = endTimestampMs;
    } else {
      lastSpan = { startTimestampMs, endTimestampMs, gait };
      spans.push(lastSpan);
    }
  }

  for (const range of subtractPauses(inputs.recordingRange, inputs.pauses)) {
    let lastPoint: AnalyzedPoint | undefined;
    for (const point of slicePoints(points, range)) {
      addStep(lastPoint?.timestampMs ?? range.startTimestampMs, point.timestampMs, point.detectedGait);
      lastPoint = point;
    }
    if (lastPoint) addStep(lastPoint.timestampMs, range.endTimestampMs, lastPoint.detectedGait);
  }
  return spans;
}

function findTotalDistanceM(points: readonly AnalyzedPoint[], timestampMs: number): number {
  const index = findPointIndex(points, timestampMs);
  const before = points[index - 1];
  const after = points[index];
  if (!before || !after) return before?.totalDistanceM ?? 0;
  const stepDistanceM = after.totalDistanceM - before.totalDistanceM;
  return before.totalDistanceM + stepDistanceM * getStepFraction(before, after, timestampMs);
}

function getRangeDistanceM(points: readonly AnalyzedPoint[], range: TimeRange): number {
  const distanceM =
    findTotalDistanceM(points, range.endTimestampMs) - findTotalDistanceM(points, range.startTimestampMs);
  return Math.max(distanceM, 0);
}

/** Merges `segment` into an adjacent one of the same gait, which then takes the higher origin. */
function appendSegment(segments: GaitSegment[], segment: GaitSegment): void {
  const last = segments[segments.length - 1];
  if (last?.gait !== segment.gait || last.endTimestampMs !== segment.startTimestampMs) {
    segments.push(segment);
    return;
  }
  last.endTimestampMs = segment.endTimestampMs;
  if (ORIGIN_PRIORITY[segment.origin] > ORIGIN_PRIORITY[last.origin]) last.origin = segment.origin;
}

/** Lays relabels over gait buttons over detection, across the unpaused part of the trim range. */
export function buildSegments(inputs: RideInputs, points: readonly AnalyzedPoint[]): GaitSegment[] {
  const layers: { origin: SegmentOrigin; cursor: RangeCursor<GaitSpan> }[] = [
    { origin: 'detected', cursor: new RangeCursor(buildDetectedSpans(inputs, points)) },
    { origin: 'manual', cursor: new RangeCursor(getManualSpans(inputs.buttonPresses)) },
    { origin: 'edited', cursor: new RangeCursor(inputs.relabels) },
  ];
  const segments: GaitSegment[] = [];

  for (const { startTimestampMs, endTimestampMs } of subtractPauses(inputs.trimRange, inputs.pauses)) {
    let timestampMs = startTimestampMs;
    while (timestampMs < endTimestampMs) {
      const segment: GaitSegment = {
        startTimestampMs: timestampMs,
        endTimestampMs,
        gait: 'unknown',
        origin: 'detected',
        distanceM: 0,
      };
      for (const { origin, cursor } of layers) {
        segment.endTimestampMs = Math.min(segment.endTimestampMs, cursor.findNextBoundaryMs(timestampMs));
        const span = cursor.findRange(timestampMs);
        if (!span) continue;
        segment.gait = span.gait;
        segment.origin = origin;
      }
      timestampMs = segment.endTimestampMs;
      appendSegment(segments, segment);
    }
  }

  for (const segment of segments) segment.distanceM = getRangeDistanceM(points, segment);
  return segments;
}
