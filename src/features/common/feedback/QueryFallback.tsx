import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/ui/feedback/ErrorState';
import { LoadingState } from '@/ui/feedback/LoadingState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  errorTitle?: string;
  loadingLabel?: string;
}

/** Replaces a screen's content while `query` has no result: the error state with a retry, or the loading state. */
export function QueryFallback({ query, errorTitle, loadingLabel }: QueryFallbackProps): ReactNode {
  if (query.isError) return <ErrorState title={errorTitle} onRetry={() => void query.refetch()} />;
  return <LoadingState label={loadingLabel} />;
}
