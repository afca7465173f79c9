import { useIsFocused, useNavigation, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { discardDraft } from '@/actions/draft/editDraft';
import type { Draft } from '@/domain/journal/draft';

import { useAppContext } from './useAppContext';
import { useLastDefined } from './useLastDefined';

interface OpenDraft {
  draft: Draft | null;
  hasUnsavedNote: boolean;
}

/** Discards the draft when the screen is removed, and leaves the screen when the draft is cleared. */
export function useDraft(): OpenDraft {
  const context = useAppContext();
  const router = useRouter();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const draft = useStore(context.stores.draft, (state) => state.draft);
  const hasPhoto = Boolean(draft?.photo);
  const hasUnsavedNote = Boolean(draft?.note.trim());

  useEffect(() => {
    if (isFocused && !hasPhoto) router.dismissTo('/');
  }, [isFocused, hasPhoto, router]);

  // Not on unmount, which also happens when Android destroys the activity. With a note, the
  // screen asks first.
  useEffect(() => {
    if (hasUnsavedNote) return undefined;
    return navigation.addListener('beforeRemove', () => void discardDraft(context));
  }, [context, hasUnsavedNote, navigation]);

  return { draft: useLastDefined(draft), hasUnsavedNote };
}
