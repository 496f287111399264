import { router } from 'expo-router';

import type { StableSelection } from '@/domain/stable/stable';
import type { DateRange } from '@/domain/time/dateRange';

/** A `null` range lists the rides of all time. An item key is an id, `none` or `deleted`. */
export function openRideList(
  range: DateRange | null,
  itemKeys: Partial<Record<keyof StableSelection, string>> = {},
): void {
  const dates = range && { fromDate: range.startDate, toDate: range.endDate };
  router.navigate({ pathname: '/rides', params: { ...itemKeys, ...dates } });
}
