import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LocationAccess } from '@/ports/LocationSource';
import { applyTimeout } from '@/services/concurrency/applyTimeout';
import type { ServiceContext } from '@/services/ServiceContext';

import { useServices } from '../common/AppEnvironment';

const ACCESS_TIMEOUT_MS = 2000;

export function readLocationAccess({ locationSource, clock }: ServiceContext): Promise<LocationAccess> {
  return applyTimeout(locationSource.getAccess(), ACCESS_TIMEOUT_MS, clock);
}

export function isLocationPermitted({ permission }: LocationAccess): boolean {
  return permission === 'whileInUse' || permission === 'always';
}

/** Read again on each return to the app, as from the phone's settings. `null` until the platform answers. */
export function useLocationAccess(): LocationAccess | null {
  const { context } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => readLocationAccess(context),
    gcTime: 0,
  });

  useEffect(
    () =>
      context.appLifecycle.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [context, refetch],
  );

  return data ?? null;
}
