import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { NotFoundState } from './NotFoundState';
import { Screen } from './Screen';

interface QueryContentProps<Data> {
  /** Null data means that the record no longer exists. */
  query: UseQueryResult<Data | null>;
  /** For `children` that render their own Screen: the other states get a Screen with this header. */
  fallbackHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

function QueryFallback({ query }: { query: UseQueryResult<unknown> }) {
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  if (query.isPending) return <LoadingState />;
  return <NotFoundState />;
}

export function QueryContent<Data>({ query, fallbackHeader, children }: QueryContentProps<Data>) {
  // Data takes precedence over a failed refetch, which would otherwise unmount a form in use.
  if (query.data !== undefined && query.data !== null) return children(query.data);

  const fallback = <QueryFallback query={query} />;
  return fallbackHeader ? <Screen header={fallbackHeader}>{fallback}</Screen> : fallback;
}
