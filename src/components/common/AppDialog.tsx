import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useViewport } from '@/hooks/useViewport';
import { colors, layout, radii } from '@/theme/tokens';

import { AppText } from './AppText';

const MAX_DIALOG_WIDTH = 400;

const DIALOG_STYLE = {
  alignSelf: 'center',
  maxHeight: '94%',
  marginHorizontal: 0,
  marginVertical: 0,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.border,
} as const;

interface AppDialogProps {
  isVisible: boolean;
  title: string;
  /** Called for a tap outside the dialog and for Android's Back. */
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}

export function AppDialog({
  isVisible,
  title,
  onDismiss,
  actions,
  children,
}: AppDialogProps): ReactElement {
  const width = Math.min(MAX_DIALOG_WIDTH, useViewport().width - 2 * layout.margin);
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={[DIALOG_STYLE, { width }]}>
        <View className="px-6">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </View>
        <ScrollView className="shrink grow-0" contentContainerClassName="gap-3 px-6 py-3">
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-x-1 px-3 pb-3">{actions}</View>
      </Dialog>
    </Portal>
  );
}
