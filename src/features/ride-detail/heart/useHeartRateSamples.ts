import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Ride } from '@/domain/ride/ride';
import type { HeartRateSample } from '@/domain/watch/heartRate';

import { useServices } from '../../common/AppEnvironment';

/** A ride without an average heart rate has no samples, so its query stays disabled. */
export function useHeartRateSamples(ride: Ride): UseQueryResult<HeartRateSample[]> {
  const { watch } = useServices();
  return useQuery({
    queryKey: ['heartRateSamples', ride.id],
    queryFn: () => watch.getHeartRateSamples(ride.id),
    enabled: ride.averageHeartRateBpm !== null,
    structuralSharing: false,
    gcTime: 0,
    meta: { dataTopics: ['tracks'] },
  });
}
