import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PeriodRequest } from '@/domain/stats/period';
import type { DatedTotals, Stats } from '@/domain/stats/stats';
import type { DateRange } from '@/domain/time/dateRange';

import { useServices } from '../common/AppEnvironment';

/** The previous result stays while another period loads. */
export function useStats(request: PeriodRequest): UseQueryResult<Stats> {
  const { stats } = useServices();
  return useQuery({
    queryKey: ['stats', request],
    queryFn: () => stats.getStats(request),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { dataTopics: ['rides', 'stable'] },
  });
}

export function useRidingDays(range: DateRange): UseQueryResult<DatedTotals[]> {
  const { stats } = useServices();
  return useQuery({
    queryKey: ['ridingDays', range],
    queryFn: () => stats.getRidingDays(range),
    gcTime: 0,
    meta: { dataTopics: ['rides'] },
  });
}
