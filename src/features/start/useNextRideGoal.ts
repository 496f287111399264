import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../common/AppEnvironment';

export function useNextRideGoal(horseId: string | null): UseQueryResult<string | null> {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['nextRideGoal', horseId],
    queryFn: () => rides.getNextRideGoal(horseId),
    meta: { dataTopics: ['rides'] },
  });
}
