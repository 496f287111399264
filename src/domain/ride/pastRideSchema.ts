import { z } from 'zod';

import type { DistanceUnit } from '../settings/settings';
import type { StableSelection } from '../stable/stable';
import { createOptionalTextSchema, MAX_NOTES_LENGTH } from '../text/optionalTextSchema';
import { SECONDS_PER_MINUTE } from '../time/duration';
import { convertToMeters } from '../units/conversions';
import { createDecimalTextSchema } from '../units/decimalTextSchema';

const MAX_DURATION_MIN = 24 * 60;
const MAX_AVERAGE_SPEED_MPS = 15;

export interface PastRideInput {
  startTimestampMs: number;
  /** In minutes. */
  duration: string;
  /** In the rider's unit. Blank when unknown. */
  distance: string;
  selection: StableSelection;
  notes: string;
}

export interface PastRideValues extends Omit<PastRideInput, 'duration' | 'distance' | 'notes'> {
  durationMin: number;
  distanceM: number;
  notes: string | null;
}

export function createPastRideSchema(
  distanceUnit: DistanceUnit,
  getTimeMs: () => number,
): z.ZodType<PastRideValues, PastRideInput> {
  return z
    .object({
      startTimestampMs: z
        .number()
        .refine((timestampMs) => timestampMs <= getTimeMs(), 'Choose a date and time that has passed.'),
      duration: createDecimalTextSchema(
        1,
        MAX_DURATION_MIN,
        `Enter the minutes you rode, from 1 to ${MAX_DURATION_MIN}.`,
      ).refine(Number.isInteger, 'Enter whole minutes: 90 for an hour and a half.'),
      distance: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createDecimalTextSchema(0, Infinity, 'Enter a number such as 6.5, or leave it blank.')),
      selection: z.custom<StableSelection>(),
      notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    })
    .transform(({ duration, distance, ...values }) => ({
      ...values,
      durationMin: duration,
      distanceM: convertToMeters(distance, distanceUnit),
    }))
    .refine(
      ({ distanceM, durationMin }) => distanceM <= MAX_AVERAGE_SPEED_MPS * durationMin * SECONDS_PER_MINUTE,
      {
        path: ['distance'],
        message: 'That’s too far for the time. Check both numbers.',
      },
    );
}
