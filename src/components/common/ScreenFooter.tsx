import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Holds a screen's primary action below the scrolling content, in thumb reach. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  return <View className="w-full max-w-content gap-2 self-center px-4 pb-4 pt-2">{children}</View>;
}
