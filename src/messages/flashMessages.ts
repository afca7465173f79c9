import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

import { StorageFullError } from '@/domain/journal/errors';

export const STORAGE_FULL_TEXT = {
  title: 'Not enough storage',
  description: 'Free up some space on this phone, then try again.',
};

const MESSAGE_DURATION_MS = 4000;
const ACTION_MESSAGE_DURATION_MS = 8000;

export interface MessageAction {
  label: string;
  onPress: () => void;
}

export interface AppMessage extends Pick<MessageOptions, 'type' | 'message' | 'description'> {
  action?: MessageAction;
  /** The default is the top, which the keyboard and the primary button leave free. */
  position?: 'top' | 'bottom';
}

export function showAndAnnounce(appMessage: AppMessage): void {
  const { message, description, action } = appMessage;
  showMessage({
    ...appMessage,
    duration: action ? ACTION_MESSAGE_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(description ? `${message}. ${description}` : message);
}

export function showSuccess(message: string, description?: string, action?: MessageAction): void {
  showAndAnnounce({ type: 'success', message, description, action });
}

export function showFailure(message: string, description?: string): void {
  showAndAnnounce({ type: 'danger', message, description });
}

/** Shows "Not enough storage" for a full disk, and `failureMessage` for any other `error`. */
export function showError(error: unknown, failureMessage: string): void {
  if (error instanceof StorageFullError) {
    showFailure(STORAGE_FULL_TEXT.title, STORAGE_FULL_TEXT.description);
  } else {
    showFailure(failureMessage, 'Please try again.');
  }
}
