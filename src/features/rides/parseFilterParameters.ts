import { z } from 'zod';

import type { RideFilter } from '@/domain/ride/rideList';

/** An id can also be `none` (none was chosen) or `deleted` (any deleted item). `toDate` is exclusive. */
export type FilterParameters = Partial<
  Record<'horseId' | 'instructorId' | 'disciplineId' | 'fromDate' | 'toDate', string>
>;

const ITEM_ID_SCHEMA = z
  .string()
  .min(1)
  .transform((id) => (id === 'none' ? null : id))
  .optional()
  .catch(undefined);
const DATE_SCHEMA = z.iso.date().optional().catch(undefined);

/** Ignores an empty or malformed parameter. The chips show which ones apply. */
export function parseFilterParameters(parameters: FilterParameters): RideFilter {
  return {
    horseId: ITEM_ID_SCHEMA.parse(parameters.horseId),
    instructorId: ITEM_ID_SCHEMA.parse(parameters.instructorId),
    disciplineId: ITEM_ID_SCHEMA.parse(parameters.disciplineId),
    startDate: DATE_SCHEMA.parse(parameters.fromDate),
    endDate: DATE_SCHEMA.parse(parameters.toDate),
  };
}
