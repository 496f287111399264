import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { AppEnvironmentContext, type AppEnvironment } from '../common/AppEnvironment';
import { createQueryClient, invalidateTopics } from './createQueryClient';

/** The providers that sit outside the router. */
export function AppProviders({
  services,
  nativeViews,
  onReady,
  children,
}: PropsWithChildren<AppEnvironment>): ReactNode {
  const { changeNotifier, logger } = services.context;
  const environment = useMemo(() => ({ services, nativeViews, onReady }), [services, nativeViews, onReady]);
  const queryClient = useMemo(() => createQueryClient(logger), [logger]);

  useEffect(() => {
    const unsubscribe = changeNotifier.subscribe((topics) => void invalidateTopics(queryClient, topics));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [changeNotifier, queryClient]);

  return (
    <AppEnvironmentContext value={environment}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppEnvironmentContext>
  );
}
