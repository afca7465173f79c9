import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { Entry } from '@/domain/journal/entry';

import { useAppContext } from './useAppContext';

/**
 * Returns a function that opens `entry`. A swipe there moves through `results` in their order, or
 * through the whole wall without them. The function is stable, for memoized tiles.
 */
export function useOpenEntry(): (entry: Entry, results?: Entry[]) => void {
  const { stores } = useAppContext();
  const router = useRouter();
  return useCallback(
    ({ id }, results) => {
      // A snapshot, so that an entry stays in the results after an edit that no longer matches.
      if (results) stores.entryDetail.getState().setResultIds(results.map((result) => result.id));
      const params = results ? { id, list: 'results' } : { id };
      router.navigate({ pathname: '/entry/[id]', params });
    },
    [router, stores],
  );
}
