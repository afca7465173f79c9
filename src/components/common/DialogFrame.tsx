import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDialogBounds } from '@/hooks/useDialogBounds';
import { colors, radii } from '@/theme/tokens';

import { useHiddenBackground } from './DialogBackground';

const DIALOG_STYLE = {
  alignSelf: 'center',
  marginHorizontal: 0,
  marginVertical: 0,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.border,
} as const;

/** Paper gives a dialog's first child a top margin. */
const CONTENT_STYLE = { marginTop: 0, flexShrink: 1 };

export interface DialogFrameProps {
  isVisible: boolean;
  /** Announced to screen readers. `children` displays it. */
  title: string;
  /** Called for a tap outside the dialog and for Android's Back. */
  onDismiss: () => void;
  maxWidth?: number;
  /** The height of an open keyboard, above which the dialog is centred. */
  bottomInset?: number;
  children: ReactNode;
}

export function DialogFrame({
  isVisible,
  title,
  onDismiss,
  maxWidth = 400,
  bottomInset = 0,
  children,
}: DialogFrameProps): ReactElement {
  useHiddenBackground(isVisible);
  useAnnouncement(isVisible ? title : null);
  const bounds = useDialogBounds();
  const layoutStyle = {
    width: Math.min(maxWidth, bounds.width),
    maxHeight: bounds.height,
    marginBottom: bottomInset,
  };
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={[DIALOG_STYLE, layoutStyle]}>
        <View style={CONTENT_STYLE}>{children}</View>
      </Dialog>
    </Portal>
  );
}
