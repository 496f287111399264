import { addWeeks, format, startOfWeek } from 'date-fns';

import { useFormatter } from '@/ui/format/FormatterProvider';

import { useCurrentTimeMs } from '../common/useCurrentTimeMs';
import { formatRideListTotals, useRideListTotals } from './rideListTotals';

/** "This week: 3 rides · 2 h 33 min". `undefined` while it loads. */
export function useWeekSummary(): string | undefined {
  const formatter = useFormatter();
  const weekStart = startOfWeek(useCurrentTimeMs(), { weekStartsOn: formatter.locale.firstWeekday });
  const totals = useRideListTotals({
    startDate: format(weekStart, 'yyyy-MM-dd'),
    endDate: format(addWeeks(weekStart, 1), 'yyyy-MM-dd'),
  });
  if (!totals) return undefined;
  return totals.rideCount === 0
    ? 'No rides this week yet'
    : `This week: ${formatRideListTotals(totals, formatter)}`;
}
