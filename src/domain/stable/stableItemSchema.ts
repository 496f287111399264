import { z } from 'zod';

import { normalizeText } from '../text/foldText';
import { createOptionalTextSchema, MAX_NOTES_LENGTH } from '../text/optionalTextSchema';
import type { StableItemKind } from './stable';

const MAX_NAME_LENGTH_BY_KIND: Record<StableItemKind, number> = { horse: 40, instructor: 40, discipline: 30 };
const MAX_DETAIL_LENGTH = 40;

/** What the rider typed. An instructor uses `name` and `notes`, a discipline only `name`. */
export type StableItemInput = { name: string; breed: string; coatColor: string; notes: string };

export type StableItemFields = {
  name: string;
  breed: string | null;
  coatColor: string | null;
  notes: string | null;
};

export function createStableItemSchema(kind: StableItemKind): z.ZodType<StableItemFields, StableItemInput> {
  const maxNameLength = MAX_NAME_LENGTH_BY_KIND[kind];
  return z.object({
    name: z
      .string()
      .transform(normalizeText)
      .refine((name) => name !== '', 'Enter a name.')
      .refine(
        (name) => [...name].length <= maxNameLength,
        `A name can be up to ${maxNameLength} characters long.`,
      ),
    breed: createOptionalTextSchema(MAX_DETAIL_LENGTH),
    coatColor: createOptionalTextSchema(MAX_DETAIL_LENGTH),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  });
}
