import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { useViewport } from '@/hooks/useViewport';

interface ErrorLayoutProps {
  icon: IconName;
  title: string;
  description: string;
  primaryButton: ReactNode;
  /** The secondary actions, usually `RecoveryOptions`. */
  children: ReactNode;
}

/** A screen that replaces the whole app. In landscape, the message is beside the options. */
export function ErrorLayout({
  primaryButton,
  children,
  ...messageProps
}: ErrorLayoutProps): ReactElement {
  const { isLandscape } = useViewport();
  const message = <StatusMessage {...messageProps} />;
  return (
    <Screen>
      <ScreenHeader title="Evenline" />
      <View className="flex-1 flex-row">
        {isLandscape && <ScrollContent>{message}</ScrollContent>}
        <View className="flex-1">
          <ScrollContent>
            {!isLandscape && message}
            {children}
          </ScrollContent>
          <ScreenFooter>{primaryButton}</ScreenFooter>
        </View>
      </View>
    </Screen>
  );
}
