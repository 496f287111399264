import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PastRideDefaults } from '@/domain/ride/pastRide';

import { useServices } from '../common/AppEnvironment';

/** `rideId` is in the key because the defaults depend on the time at which that ride's form opens. */
export function usePastRideDefaults(
  rideId: string,
  lessonId: string | null,
): UseQueryResult<PastRideDefaults> {
  const { pastRides } = useServices();
  return useQuery({
    queryKey: ['pastRideDefaults', rideId, lessonId],
    queryFn: () => pastRides.getDefaults(lessonId),
  });
}
