import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { discardDraft } from '@/actions/draft/editDraft';
import { useAppContext } from '@/hooks/useAppContext';

/** Not on unmount, which also happens when Android destroys the activity. */
export function useDiscardDraftOnLeave(isEnabled: boolean): void {
  const context = useAppContext();
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('beforeRemove', () => void discardDraft(context));
  }, [context, isEnabled, navigation]);
}
