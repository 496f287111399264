import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Ride } from '@/domain/ride/ride';
import type { RideCursor, RideFilter, RideListItem, RidePage } from '@/domain/ride/rideList';
import type { RideTrack } from '@/services/rides/RideService';

import { useServices } from '../AppEnvironment';

/** These results are large or one of many, and reload in milliseconds, so none stays cached unused. */
const UNUSED_GC_TIME_MS = 0;

export function useRide(rideId: string): UseQueryResult<Ride | null> {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['ride', rideId],
    queryFn: () => rides.getRide(rideId),
    gcTime: UNUSED_GC_TIME_MS,
    meta: { dataTopics: ['rides'] },
  });
}

export function useRideTrack(rideId: string): UseQueryResult<RideTrack | null> {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['rideTrack', rideId],
    queryFn: () => rides.getRideTrack(rideId),
    structuralSharing: false,
    gcTime: UNUSED_GC_TIME_MS,
    meta: { dataTopics: ['tracks'] },
  });
}

function flattenPages({ pages }: { pages: RidePage[] }): RideListItem[] {
  return pages.flatMap((page) => page.rides);
}

/** The loaded pages as one array, newest first. The previous result stays while a new `filter` loads. */
export function useRideList(filter: RideFilter): UseInfiniteQueryResult<RideListItem[]> {
  const { rides } = useServices();
  return useInfiniteQuery({
    queryKey: ['rideList', filter],
    queryFn: ({ pageParam }) => rides.listRides({ cursor: pageParam, filter }),
    initialPageParam: null as RideCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: UNUSED_GC_TIME_MS,
    meta: { dataTopics: ['rides', 'stable'] },
  });
}
