import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Weather } from '@/domain/weather/weather';

import { useServices } from '../../common/AppEnvironment';

export function useRideWeather(rideId: string): UseQueryResult<Weather | null> {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['rideWeather', rideId],
    queryFn: () => rides.getWeather(rideId),
    meta: { dataTopics: ['rides'] },
  });
}
