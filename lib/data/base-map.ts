import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/services-context';

import { queryKeys } from './query-keys';

/** Loads the base geometry when a map first opens. */
export function useBaseMap() {
  return useQuery({ queryKey: queryKeys.baseMap, queryFn: useServices().loadBaseMap });
}
