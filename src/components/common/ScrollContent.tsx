import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ScrollContentProps {
  children: ReactNode;
}

/** A scrolling column of cards with the screen margins, centred on a wide screen. */
export function ScrollContent({ children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center"
      keyboardShouldPersistTaps="handled"
    >
      <View className="w-full max-w-content grow gap-3 px-4 pb-4">{children}</View>
    </ScrollView>
  );
}
