import { analyzeRide } from '../ride/analyzeRide';
import type { Ride } from '../ride/ride';
import { subtractPauses, type RideInputs } from '../ride/rideInputs';
import type { TimeRange } from '../time/duration';
import { slicePoints } from '../track/pointSearch';
import type { TrackPoint } from '../track/trackPoint';
import { getFreshHeartRateBpm, type HeartRateSample } from '../watch/heartRate';
import { cropToTrim } from './cropToTrim';
import { formatAttributes, formatTextElement } from './formatXml';
import { formatGpxTime } from './gpxTime';
import { RIDE_EXTENSION_NAMESPACE, RIDE_EXTENSION_VERSION } from './rideExtension';

const COORDINATE_DIGIT_COUNT = 7;

const ROOT_ATTRIBUTES = {
  version: '1.1',
  creator: 'Horse Riding Log',
  xmlns: 'http://www.topografix.com/GPX/1/1',
  'xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
  'xmlns:hrl': RIDE_EXTENSION_NAMESPACE,
};

export interface ExportedRide {
  title: string;
  ride: Ride;
  inputs: RideInputs;
  /** In time order. */
  heartRateSamples: readonly HeartRateSample[];
}

function formatPoint(point: TrackPoint, heartRateBpm: number | null): string {
  // `toFixed` avoids exponent notation, and the schema excludes a longitude of 180.
  const latitude = point.latitude.toFixed(COORDINATE_DIGIT_COUNT);
  const longitude = (point.longitude === 180 ? -180 : point.longitude).toFixed(COORDINATE_DIGIT_COUNT);
  const garminFields =
    (heartRateBpm === null ? '' : `<gpxtpx:hr>${heartRateBpm}</gpxtpx:hr>`) +
    (point.speedMps === null ? '' : `<gpxtpx:speed>${point.speedMps}</gpxtpx:speed>`);
  const extensions =
    (garminFields && `<gpxtpx:TrackPointExtension>${garminFields}</gpxtpx:TrackPointExtension>`) +
    (point.accuracyM === null ? '' : `<hrl:accuracy>${point.accuracyM}</hrl:accuracy>`);
  return (
    `<trkpt lat="${latitude}" lon="${longitude}"><time>${formatGpxTime(point.timestampMs)}</time>` +
    `${extensions && `<extensions>${extensions}</extensions>`}</trkpt>`
  );
}

function formatSegments(
  { points, trimRange, pauses }: RideInputs,
  samples: readonly HeartRateSample[],
): string[] {
  const lines: string[] = [];
  let nextSampleIndex = 0;
  for (const range of subtractPauses(trimRange, pauses)) {
    const segmentPoints = slicePoints(points, range);
    if (segmentPoints.length === 0) continue;
    lines.push('<trkseg>');
    for (const point of segmentPoints) {
      while ((samples[nextSampleIndex]?.timestampMs ?? Infinity) <= point.timestampMs) nextSampleIndex++;
      const heartRateBpm = getFreshHeartRateBpm(samples[nextSampleIndex - 1] ?? null, point.timestampMs);
      lines.push(formatPoint(point, heartRateBpm));
    }
    lines.push('</trkseg>');
  }
  return lines;
}

function formatRange({ startTimestampMs, endTimestampMs }: TimeRange): string {
  return `start="${formatGpxTime(startTimestampMs)}" end="${formatGpxTime(endTimestampMs)}"`;
}

function formatRideExtension(
  { ride, inputs, heartRateSamples }: ExportedRide,
  croppedInputs: RideInputs,
): string[] {
  const { thresholds, recordingRange, pauses, buttonPresses, relabels } = croppedInputs;
  const { segments, totals } = analyzeRide(inputs);
  const attributes = formatAttributes({
    version: RIDE_EXTENSION_VERSION,
    id: ride.id,
    utcOffsetMin: ride.utcOffsetMin,
    isIndoor: ride.isIndoor,
    maxGapMs: croppedInputs.maxGapMs,
    topSpeedMps: totals.topSpeedMps,
    rating: ride.rating,
    energyKcal: ride.energyKcal,
    averageHeartRateBpm: ride.averageHeartRateBpm,
    maxHeartRateBpm: ride.maxHeartRateBpm,
  });
  return [
    `<hrl:ridingLog ${attributes}>`,
    formatTextElement('hrl:goal', ride.nextRideGoal),
    `<hrl:thresholds ${formatAttributes({ ...thresholds })}/>`,
    `<hrl:recording ${formatRange(recordingRange)}/>`,
    ...pauses.map((pause) => `<hrl:pause ${formatRange(pause)}/>`),
    ...buttonPresses.map(
      ({ timestampMs, button }) => `<hrl:press time="${formatGpxTime(timestampMs)}" button="${button}"/>`,
    ),
    ...relabels.map((relabel) => `<hrl:relabel ${formatRange(relabel)} gait="${relabel.gait}"/>`),
    ...segments.map(
      ({ gait, origin, distanceM, ...range }) =>
        `<hrl:segment ${formatRange(range)} ${formatAttributes({ gait, origin, distanceM })}/>`,
    ),
    ...heartRateSamples.map(
      ({ timestampMs, heartRateBpm }) =>
        `<hrl:heartRate time="${formatGpxTime(timestampMs)}" bpm="${heartRateBpm}"/>`,
    ),
    '</hrl:ridingLog>',
  ];
}

/** Writes GPX 1.1 with one track, and one segment for each stretch between pauses. */
export function writeGpx(exported: ExportedRide): string {
  const { title, ride, inputs } = exported;
  const croppedInputs = cropToTrim(inputs);
  const { startTimestampMs, endTimestampMs } = inputs.trimRange;
  const heartRateSamples = exported.heartRateSamples.filter(
    ({ timestampMs }) => timestampMs >= startTimestampMs && timestampMs <= endTimestampMs,
  );
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx ${formatAttributes(ROOT_ATTRIBUTES)}>`,
    `<metadata><time>${formatGpxTime(ride.startTimestampMs)}</time></metadata>`,
    '<trk>',
    formatTextElement('name', title),
    formatTextElement('desc', ride.notes),
    '<type>horseback_riding</type>',
    '<extensions>',
    ...formatRideExtension({ ...exported, heartRateSamples }, croppedInputs),
    '</extensions>',
    ...formatSegments(croppedInputs, heartRateSamples),
    '</trk>',
    '</gpx>',
  ];
  return `${lines.filter((line) => line !== '').join('\n')}\n`;
}
