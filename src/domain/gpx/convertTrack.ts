import type { GaitThresholds } from '../gait/gait';
import { analyzeRide } from '../ride/analyzeRide';
import type { Ride } from '../ride/ride';
import type { RideAnalysis } from '../ride/rideAnalysis';
import type { RideInputs } from '../ride/rideInputs';
import { MAX_NOTES_LENGTH } from '../text/optionalTextSchema';
import { MS_PER_MINUTE } from '../time/duration';
import { createTrackPoints } from '../track/trackPoint';
import type { HeartRateSample } from '../watch/heartRate';
import { estimateUtcOffsetMin } from './estimateUtcOffset';
import { findRideRanges } from './findRideRanges';
import type { GpxTrackProblem } from './GpxError';
import type { GpxTrack } from './parseGpx';
import { reproduceExportedRide } from './reproduceExportedRide';
import type { RideExtension } from './rideExtension';
import { selectUsablePoints } from './selectUsablePoints';

/** Many devices record sparsely, so this is longer than the recorder's limit. */
const IMPORTED_MAX_GAP_MS = MS_PER_MINUTE;

export interface ImportedRide {
  details: Pick<Ride, 'utcOffsetMin' | 'notes'> &
    Partial<RideExtension['details'] & Pick<Ride, 'nextRideGoal'>>;
  inputs: RideInputs;
  analysis: RideAnalysis;
  heartRateSamples: HeartRateSample[];
}

export interface ConversionOptions {
  /** For a track that has none of its own. */
  thresholds: GaitThresholds;
  getPhoneUtcOffsetMin: (timestampMs: number) => number;
}

function createNotes(...paragraphs: (string | null)[]): string | null {
  const distinctParagraphs = [...new Set(paragraphs)].filter((paragraph) => paragraph !== null);
  return distinctParagraphs.join('\n').slice(0, MAX_NOTES_LENGTH) || null;
}

function convertForeignTrack(track: GpxTrack, options: ConversionOptions): ImportedRide | GpxTrackProblem {
  const timedSegments = track.segments.map((segment) =>
    segment.filter((point) => !Number.isNaN(point.timestampMs)),
  );
  const ranges = findRideRanges(timedSegments.map((segment) => segment.map((point) => point.timestampMs)));
  if (!ranges) return track.segments.flat().length < 2 ? 'tooFewPoints' : 'noTimes';

  const timedPoints = timedSegments.flat();
  const points = selectUsablePoints(timedPoints);
  const [firstPoint] = points;
  if (!firstPoint || points.length < 2) return 'tooFewPoints';

  const inputs: RideInputs = {
    ...ranges,
    trimRange: ranges.recordingRange,
    points,
    buttonPresses: [],
    relabels: [],
    thresholds: options.thresholds,
    maxGapMs: IMPORTED_MAX_GAP_MS,
  };
  // Apps write UTC wherever the ride was, so only another offset says something about the place.
  const utcOffsetMin =
    timedPoints[0]?.utcOffsetMin ||
    estimateUtcOffsetMin(
      firstPoint.longitude,
      options.getPhoneUtcOffsetMin(ranges.recordingRange.startTimestampMs),
    );
  const heartRateSamples: HeartRateSample[] = [];
  for (const { timestampMs, heartRateBpm } of timedPoints) {
    if (heartRateBpm !== null) heartRateSamples.push({ timestampMs, heartRateBpm });
  }
  return {
    details: { utcOffsetMin, notes: createNotes(track.name, track.description) },
    inputs,
    analysis: analyzeRide(inputs),
    heartRateSamples,
  };
}

function convertOwnTrack(track: GpxTrack, extension: RideExtension): ImportedRide {
  const { details, nextRideGoal, heartRateSamples, segments, topSpeedMps, ...storedInputs } = extension;
  const inputs = {
    ...storedInputs,
    trimRange: storedInputs.recordingRange,
    points: createTrackPoints(track.segments.flat()),
  };
  return {
    details: { ...details, notes: createNotes(track.description), nextRideGoal },
    ...reproduceExportedRide(inputs, { segments, topSpeedMps }),
    heartRateSamples,
  };
}

/** Analyzes `track` with the recorder's code, or returns why it is not a ride. */
export function convertTrack(track: GpxTrack, options: ConversionOptions): ImportedRide | GpxTrackProblem {
  return track.extension ? convertOwnTrack(track, track.extension) : convertForeignTrack(track, options);
}
