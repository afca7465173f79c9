import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useAppContext } from '@/hooks/useAppContext';

/** Opens the entry, once, whose note edit the previous run left unsaved. */
export function useRestoredNoteEdit(): void {
  const { stores } = useAppContext();
  const router = useRouter();

  useFocusEffect(
    useCallback(() => {
      const { noteEdits, restoredEntryId: id, setRestoredEntryId } = stores.entryDetail.getState();
      if (id === null) return;
      setRestoredEntryId(null);
      // A link can have opened the entry already, and the user can have finished the edit there.
      if (id in noteEdits) router.navigate({ pathname: '/entry/[id]', params: { id } });
    }, [router, stores]),
  );
}
