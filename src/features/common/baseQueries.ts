import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Settings } from '@/domain/settings/settings';
import type { Stable } from '@/domain/stable/stable';
import type { Services } from '@/services/createServices';

import { useServices } from './AppEnvironment';

// StartupGate loads these two queries before any screen renders, so screens read them synchronously.

export function createSettingsQuery(
  services: Services,
): UseQueryOptions<Settings, Error, Settings, string[]> {
  return queryOptions({
    queryKey: ['settings'],
    queryFn: () => services.settings.getSettings(),
    meta: { dataTopics: ['settings'] },
  });
}

export function createStableQuery(services: Services): UseQueryOptions<Stable, Error, Stable, string[]> {
  return queryOptions({
    queryKey: ['stable'],
    queryFn: () => services.stable.getStable(),
    meta: { dataTopics: ['stable'] },
  });
}

export function useSettings(): Settings {
  const { data } = useQuery(createSettingsQuery(useServices()));
  if (!data) throw new Error('useSettings was called outside StartupGate');
  return data;
}

export function useStable(): Stable {
  const { data } = useQuery(createStableQuery(useServices()));
  if (!data) throw new Error('useStable was called outside StartupGate');
  return data;
}
