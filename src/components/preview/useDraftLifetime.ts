import { useIsFocused, useNavigation, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { discardDraft } from '@/actions/draft/editDraft';
import { useAppContext } from '@/hooks/useAppContext';

/** Returns to Home once the draft has been saved or discarded, or if there never was one. */
export function useLeaveWithoutDraft(hasDraft: boolean): void {
  const router = useRouter();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !hasDraft) router.dismissTo('/');
  }, [isFocused, hasDraft, router]);
}

/** Not on unmount, which also happens when Android destroys the activity. */
export function useDiscardDraftOnLeave(isEnabled: boolean): void {
  const context = useAppContext();
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('beforeRemove', () => void discardDraft(context));
  }, [context, isEnabled, navigation]);
}
