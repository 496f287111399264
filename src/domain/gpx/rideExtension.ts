import { z } from 'zod';

import { GAITS, SEGMENT_GAITS } from '../gait/gait';
import { gaitThresholdsSchema } from '../gait/thresholdRules';
import { SEGMENT_ORIGINS } from '../ride/ride';
import type { TimeRange } from '../time/duration';
import { GpxError } from './GpxError';
import { parseGpxTime } from './gpxTime';
import { findChildren, findChildText, type XmlElement } from './gpxXml';

export const RIDE_EXTENSION_NAMESPACE = 'urn:horse-riding-log:gpx';
export const RIDE_EXTENSION_VERSION = 1;

const MAX_UTC_OFFSET_MIN = 14 * 60;

const timeSchema = z
  .string()
  .transform((text) => parseGpxTime(text.trim())?.timestampMs)
  .pipe(z.number());
const rangeFields = { start: timeSchema, end: timeSchema };
const nonNegativeSchema = z.coerce.number().nonnegative();

function createRange({ start, end }: { start: number; end: number }): TimeRange {
  return { startTimestampMs: start, endTimestampMs: end };
}

function areRangesAscending(ranges: readonly TimeRange[]): boolean {
  return ranges.every(
    ({ startTimestampMs, endTimestampMs }, index) =>
      startTimestampMs <= endTimestampMs && startTimestampMs >= (ranges[index - 1]?.endTimestampMs ?? 0),
  );
}

const rangeSchema = z
  .object(rangeFields)
  .refine(({ start, end }) => start <= end)
  .transform(createRange);

const extensionSchema = z
  .object({
    details: z.object({
      id: z.string().regex(/^[\w-]{1,64}$/),
      utcOffsetMin: z.coerce.number().int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
      isIndoor: z.stringbool(),
      rating: z.coerce.number().int().min(1).max(5).optional(),
      energyKcal: nonNegativeSchema.optional(),
      averageHeartRateBpm: nonNegativeSchema.int().optional(),
      maxHeartRateBpm: nonNegativeSchema.int().optional(),
    }),
    maxGapMs: nonNegativeSchema.int(),
    topSpeedMps: nonNegativeSchema,
    thresholds: z
      .object({
        haltMaxSpeedMps: nonNegativeSchema,
        walkMaxSpeedMps: nonNegativeSchema,
        trotMaxSpeedMps: nonNegativeSchema,
      })
      .pipe(gaitThresholdsSchema),
    recordingRange: rangeSchema,
    pauses: z.array(rangeSchema).refine(areRangesAscending),
    buttonPresses: z
      .array(
        z
          .object({ time: timeSchema, button: z.enum([...GAITS, 'auto']) })
          .transform(({ time, button }) => ({ timestampMs: time, button })),
      )
      .transform((presses) => presses.sort((first, second) => first.timestampMs - second.timestampMs)),
    relabels: z
      .array(
        z
          .object({ ...rangeFields, gait: z.enum(GAITS) })
          .transform((span) => ({ ...createRange(span), gait: span.gait })),
      )
      .refine(areRangesAscending),
    segments: z
      .array(
        z
          .object({
            ...rangeFields,
            gait: z.enum(SEGMENT_GAITS),
            origin: z.enum(SEGMENT_ORIGINS),
            distanceM: nonNegativeSchema,
          })
          .transform(({ start, end, ...fields }) => ({ ...createRange({ start, end }), ...fields })),
      )
      .refine(areRangesAscending),
    heartRateSamples: z.array(
      z
        .object({ time: timeSchema, bpm: nonNegativeSchema.int() })
        .transform(({ time, bpm }) => ({ timestampMs: time, heartRateBpm: bpm })),
    ),
  })
  .refine(({ recordingRange, relabels, segments }) =>
    [...relabels, ...segments].every(
      ({ startTimestampMs, endTimestampMs }) =>
        recordingRange.startTimestampMs <= startTimestampMs &&
        endTimestampMs <= recordingRange.endTimestampMs,
    ),
  );

/** What this app's exports hold beyond standard GPX. docs/data.md describes the elements. */
export interface RideExtension extends z.output<typeof extensionSchema> {
  nextRideGoal: string | null;
}

function getChildAttributes(parent: XmlElement, localName: string): XmlElement['attributes'][] {
  return findChildren(parent, localName).map((child) => child.attributes);
}

/** Returns `null` for a track from another app. Throws a `GpxError` for a newer or invalid extension. */
export function readRideExtension(track: XmlElement): RideExtension | null {
  const [element] = findChildren(track, 'extensions').flatMap((parent) => findChildren(parent, 'ridinglog'));
  if (!element) return null;
  if (Number(element.attributes.version) > RIDE_EXTENSION_VERSION) throw new GpxError('newerAppVersion');

  const result = extensionSchema.safeParse({
    details: element.attributes,
    maxGapMs: element.attributes.maxGapMs,
    topSpeedMps: element.attributes.topSpeedMps,
    thresholds: getChildAttributes(element, 'thresholds')[0],
    recordingRange: getChildAttributes(element, 'recording')[0],
    pauses: getChildAttributes(element, 'pause'),
    buttonPresses: getChildAttributes(element, 'press'),
    relabels: getChildAttributes(element, 'relabel'),
    segments: getChildAttributes(element, 'segment'),
    heartRateSamples: getChildAttributes(element, 'heartrate'),
  });
  if (!result.success) throw new GpxError('malformed', { cause: result.error });
  return { ...result.data, nextRideGoal: findChildText(element, 'goal') };
}
