import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';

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
  const [scrollViewSize, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded separately.
  const isScrollable = scrollViewSize !== null && contentHeight - scrollViewSize.height > 1;

  return (
    <DialogFrame title={title} {...frameProps}>
      <AppText variant="title" role="heading" className="px-6 pb-2 pt-6">
        {title}
      </AppText>
      <ScrollView
        className="shrink grow-0"
        contentContainerClassName="gap-3 px-6 pb-3 pt-1"
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {/* Without the divider, content that is cut between two lines looks complete. */}
      <View
        testID="dialog-actions"
        className={`flex-row flex-wrap justify-end gap-x-1 px-3 pb-3 ${isScrollable ? 'border-t border-outline pt-3' : ''}`}
      >
        {actions}
      </View>
    </DialogFrame>
  );
}
