import { MutationCache, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

/** Every successful mutation marks all record queries as stale. See `useRecordQuery`. */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // The default network mode would pause database work while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess() {
        void queryClient.invalidateQueries({ queryKey: queryKeys.records });
      },
    }),
  });
  return queryClient;
}
