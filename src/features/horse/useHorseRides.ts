import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RideListItem } from '@/domain/ride/rideList';
import type { StatsTotals } from '@/domain/stats/stats';

import { useServices } from '../common/AppEnvironment';

const RECENT_RIDE_COUNT = 5;

export interface HorseRides {
  totals: StatsTotals;
  /** Newest first. */
  recentRides: RideListItem[];
}

export function useHorseRides(horseId: string): UseQueryResult<HorseRides> {
  const { rides, stats } = useServices();
  return useQuery({
    queryKey: ['horseRides', horseId],
    queryFn: async () => {
      const page = await rides.listRides({ filter: { horseId } });
      return {
        totals: await stats.getHorseTotals(horseId),
        recentRides: page.rides.slice(0, RECENT_RIDE_COUNT),
      };
    },
    gcTime: 0,
    meta: { dataTopics: ['rides'] },
  });
}
