import { z } from 'zod';

import type { SegmentGait } from '../gait/gait';
import { MS_PER_DAY } from '../time/duration';

// docs/watch.md describes the protocol, and targets/watch/Messages.swift mirrors these types.

const MAX_WORKOUT_DURATION_MS = 2 * MS_PER_DAY;

const idSchema = z.string().min(1).max(64);
const timestampSchema = z.number().positive().max(Date.UTC(2200, 0)).transform(Math.round);
const heartRateSchema = z.number().min(25).max(250).transform(Math.round);
const energySchema = z.number().min(0).max(20_000).transform(Math.round);

const envelopeSchema = z.object({
  messageId: idSchema,
  sentAtMs: timestampSchema,
  /** Absent until the phone has told the watch of a ride. */
  rideId: idSchema.optional(),
});

const watchMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('start'), lessonId: idSchema.optional() }),
  envelopeSchema.extend({ type: z.literal('stop') }),
  envelopeSchema.extend({
    type: z.literal('hr'),
    timestampMs: timestampSchema,
    heartRateBpm: heartRateSchema,
  }),
  envelopeSchema
    .extend({
      type: z.literal('summary'),
      lessonId: idSchema.optional(),
      startTimestampMs: timestampSchema,
      endTimestampMs: timestampSchema,
      // An implausible figure is dropped alone, since the summary may be a ride's only record.
      energyKcal: energySchema.optional().catch(undefined),
      averageHeartRateBpm: heartRateSchema.optional().catch(undefined),
      maxHeartRateBpm: heartRateSchema.optional().catch(undefined),
    })
    .refine(
      ({ startTimestampMs, endTimestampMs }) =>
        endTimestampMs > startTimestampMs && endTimestampMs - startTimestampMs <= MAX_WORKOUT_DURATION_MS,
      `endTimestampMs must be 1..${MAX_WORKOUT_DURATION_MS} ms after startTimestampMs`,
    ),
]);

/** A message from the watch to the phone. */
export type WatchMessage = z.infer<typeof watchMessageSchema>;
export type StartMessage = Extract<WatchMessage, { type: 'start' }>;
export type StopMessage = Extract<WatchMessage, { type: 'stop' }>;
export type HeartRateMessage = Extract<WatchMessage, { type: 'hr' }>;
export type SummaryMessage = Extract<WatchMessage, { type: 'summary' }>;

/** Throws when `json` is not a valid message. */
export function parseWatchMessage(json: string): WatchMessage {
  return watchMessageSchema.parse(JSON.parse(json));
}

/** The open ride as the watch shows it, as of the message's `sentAtMs`. */
export interface WatchRide {
  rideId: string;
  rideDurationSec: number;
  isPaused: boolean;
  gait: SegmentGait;
  isIndoor: boolean;
  /** GPS can start, or an interrupted ride continue, only once the rider opens the app. */
  needsPhone: boolean;
}

export type PhoneMessageBody =
  | { type: 'start'; rideId: string; lessonId?: string }
  | { type: 'stop'; rideId: string }
  | { type: 'rideStatus'; isPremium: boolean; ride?: WatchRide };

/** A message from the phone to the watch. */
export type PhoneMessage = PhoneMessageBody & { messageId: string; sentAtMs: number };
