import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { RideFilter, RideListTotals } from '@/domain/ride/rideList';
import type { Formatter } from '@/ui/format/createFormatter';

import { useServices } from '../common/AppEnvironment';

export function useRideListTotals(filter: RideFilter): RideListTotals | undefined {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['rideListTotals', filter],
    queryFn: () => rides.getRideListTotals(filter),
    placeholderData: keepPreviousData,
    meta: { dataTopics: ['rides', 'stable'] },
  }).data;
}

/** "3 rides · 2 h 33 min". */
export function formatRideListTotals(
  { rideCount, rideDurationSec }: RideListTotals,
  formatter: Formatter,
): string {
  return `${formatter.formatCount(rideCount, 'ride')} · ${formatter.formatDuration(rideDurationSec)}`;
}
