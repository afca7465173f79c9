import { AccessibilityInfo } from 'react-native';
import { type MessageType, showMessage } from 'react-native-flash-message';

import { StorageFullError } from '@/domain/journal/errors';

export const STORAGE_FULL_TEXT = {
  title: 'Not enough storage',
  description: 'Free up some space on this phone, then try again.',
};

function showAndAnnounce(type: MessageType, message: string, description?: string): void {
  showMessage({ type, message, description });
  AccessibilityInfo.announceForAccessibility(description ? `${message}. ${description}` : message);
}

export function showSuccess(message: string, description?: string): void {
  showAndAnnounce('success', message, description);
}

export function showInfo(message: string, description?: string): void {
  showAndAnnounce('info', message, description);
}

export function showFailure(message: string, description?: string): void {
  showAndAnnounce('danger', message, description);
}

/** Shows "Not enough storage" for a full disk, and `failureMessage` for any other `error`. */
export function showError(error: unknown, failureMessage: string): void {
  if (error instanceof StorageFullError) {
    showFailure(STORAGE_FULL_TEXT.title, STORAGE_FULL_TEXT.description);
  } else {
    showFailure(failureMessage, 'Please try again.');
  }
}
