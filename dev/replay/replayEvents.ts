import { z } from 'zod';

import { GAITS } from '@/domain/gait/gait';

const timestampMs = z.number();

const replayEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['start', 'pause', 'resume', 'finish', 'restart']), timestampMs }),
  z.object({ type: z.literal('gait'), timestampMs, gait: z.enum([...GAITS, 'auto']) }),
  z.object({
    type: z.literal('locations'),
    timestampMs,
    locations: z.array(
      z.object({
        timestamp: z.number(),
        // JSON has no NaN, so a log holds null for an invalid coordinate.
        latitude: z.number().nullable(),
        longitude: z.number().nullable(),
        accuracy: z.number().nullish(),
        speed: z.number().nullish(),
      }),
    ),
  }),
]);

export type ReplayEvent = z.infer<typeof replayEventSchema>;

/** A file that cannot be replayed. The command prints the message and exits with status 2. */
export class RefusedFileError extends Error {}

/** Parses one JSON event a line. */
export function parseReplayEvents(text: string): ReplayEvent[] {
  return text.split('\n').flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [replayEventSchema.parse(JSON.parse(line.trim()))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new RefusedFileError(`Line ${index + 1} is not a valid event: ${reason}`);
    }
  });
}
