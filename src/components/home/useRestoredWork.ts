import { type Href, useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import type { Stores } from '@/stores/stores';

/** Returns the screen of each draft, batch and note edit that the launch restored, only once. */
function takeRestoredRoutes(stores: Stores): Href[] {
  const routes: Href[] = [];

  const { hasRestoredDraft, setHasRestoredDraft } = stores.launch.getState();
  if (hasRestoredDraft) {
    setHasRestoredDraft(false);
    routes.push('/preview');
  }

  const { isRestored, setIsRestored } = stores.batch.getState();
  if (isRestored) {
    setIsRestored(false);
    routes.push('/past-days');
  }

  const { noteEdits, restoredEntryId: id, setRestoredEntryId } = stores.entryDetail.getState();
  if (id !== null) {
    setRestoredEntryId(null);
    // A link can have opened the entry already, and the user can have finished the edit there.
    if (id in noteEdits) routes.push({ pathname: '/entry/[id]', params: { id } });
  }
  return routes;
}

/** Opens whatever the previous run left unsaved. */
export function useRestoredWork(): void {
  const { stores } = useAppContext();
  const router = useRouter();

  useFocusEffect(
    useCallback(() => {
      for (const route of takeRestoredRoutes(stores)) router.navigate(route);
    }, [router, stores]),
  );
}
