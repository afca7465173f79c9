import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** False for a list that scrolls under the home indicator and pads its own end. */
  hasBottomInset?: boolean;
}

/** The root of every screen: background colour and safe-area insets. */
export function Screen({ children, hasBottomInset = true }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
      }}
    >
      {children}
    </View>
  );
}
