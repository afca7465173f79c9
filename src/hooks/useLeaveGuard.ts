import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

interface LeaveGuard {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Intercepts any navigation that would remove the screen while `hasChanges`, Android's Back and
 * the iOS swipe included. Returns the props of the dialog that asks. While `isSaving`, the
 * navigation is dropped without a question, because it is too late to discard.
 */
export function useLeaveGuard(hasChanges: boolean, { isSaving = false } = {}): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaving) return;
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return {
    isVisible: pendingAction !== null,
    onConfirm() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    onCancel: () => setPendingAction(null),
  };
}
