import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';

interface AppDialogProps extends DialogFrameProps {
  actions: ReactNode;
}

export function AppDialog({
  title,
  actions,
  children,
  ...frameProps
}: AppDialogProps): ReactElement {
  return (
    <DialogFrame title={title} {...frameProps}>
      <AppText variant="title" role="heading" className="px-6 pb-2 pt-6">
        {title}
      </AppText>
      <ScrollView className="shrink grow-0" contentContainerClassName="gap-3 px-6 pb-3 pt-1">
        {children}
      </ScrollView>
      <View className="flex-row flex-wrap justify-end gap-x-1 px-3 pb-3">{actions}</View>
    </DialogFrame>
  );
}
