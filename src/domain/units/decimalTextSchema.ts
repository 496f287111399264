import { z } from 'zod';

import { parseDecimal } from './parseDecimal';

/** Validates a typed number in `min`..`max`. `message` is shown for any other text. */
export function createDecimalTextSchema(
  min: number,
  max: number,
  message: string,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parseDecimal(text);
    if (value !== null && value >= min && value <= max) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Like `createDecimalTextSchema`, but blank text gives `null`. */
export function createOptionalDecimalTextSchema(
  min: number,
  max: number,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createDecimalTextSchema(min, max, message).nullable());
}
