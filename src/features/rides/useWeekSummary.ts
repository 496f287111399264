import { getCalendarRange } from '@/domain/time/dateRange';
import { useFormatter } from '@/ui/format/FormatterProvider';

import { useToday } from '../common/lifecycle/useToday';
import { formatRideListTotals, useRideListTotals } from './rideListTotals';

/** "This week: 3 rides · 2 h 33 min". `undefined` while it loads. */
export function useWeekSummary(): string | undefined {
  const formatter = useFormatter();
  const totals = useRideListTotals(getCalendarRange('week', useToday(), formatter.locale.firstWeekday));
  if (!totals) return undefined;
  return totals.rideCount === 0
    ? 'No rides yet this week'
    : `This week: ${formatRideListTotals(totals, formatter)}`;
}
