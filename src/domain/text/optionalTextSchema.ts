import { z } from 'zod';

export const MAX_NOTES_LENGTH = 5000;

/** Validates a text field that may be left blank. Blank text parses to `null`. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength, `This can be up to ${maxLength} characters long.`)
    .transform((text) => (text === '' ? null : text));
}
