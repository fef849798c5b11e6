import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows the failure itself, so no toast does. */
      handlesError?: boolean;
      /** Queries become stale, but the visible ones are not read again: for a save on each key. */
      skipsRefetch?: boolean;
    };
  }
}

/** Queries read the local database, so they run offline and change only through mutations. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _result, mutation) => {
        void queryClient.invalidateQueries({
          refetchType: mutation.meta?.skipsRefetch ? 'none' : 'active',
        });
      },
    }),
  });
  return queryClient;
}
