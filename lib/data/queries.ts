import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useId } from 'react';

import { queryKeys } from './query-keys';

/**
 * Reads stored records, and reads them again after a write only once its screen has the focus.
 * Saving a stump therefore never reloads the lists underneath the form.
 */
export function useRecordQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>) {
  return useQuery({ queryKey, queryFn, subscribed: useIsFocused() });
}

/** Reads once per mount and never from the cache, for the initial values of a form. */
export function useSnapshotQuery<Data>(queryFn: () => Promise<Data>) {
  return useQuery({ queryKey: queryKeys.snapshot(useId()), queryFn, gcTime: 0 });
}
