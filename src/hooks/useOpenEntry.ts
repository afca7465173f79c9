import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { Entry } from '@/domain/journal/entry';

/** The returned function is stable, so that memoized tiles do not render again. */
export function useOpenEntry(): (entry: Entry) => void {
  const router = useRouter();
  return useCallback(
    ({ id }) => router.navigate({ pathname: '/entry/[id]', params: { id } }),
    [router],
  );
}
