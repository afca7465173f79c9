import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactEditor } from '@/hooks/useIsCompactEditor';
import { useViewport } from '@/hooks/useViewport';

const FADE_DURATION_MS = 180;
const FILL_STYLE = { flex: 1 };

interface ControlLayerProps {
  isVisible: boolean;
  /** Hidden while `useIsCompactEditor` is true. */
  header: ReactNode;
  /** Fills the area between the header and the panel. */
  badge: ReactNode;
  /** The panel. */
  children: ReactNode;
}

/** Lays the controls out over the photo and above the keyboard. Other touches reach the photo. */
export function ControlLayer({
  isVisible,
  header,
  badge,
  children,
}: ControlLayerProps): ReactElement {
  const { isLandscape } = useViewport();
  const isCompact = useIsCompactEditor();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[FILL_STYLE, fadeStyle]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The panel pads the bottom inset, which the keyboard covers.
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={FILL_STYLE}
      >
        {!isCompact && header}
        <View pointerEvents="box-none" className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
          {/* Above the panel's fade, which would dim the badge. */}
          <View pointerEvents="none" className="z-10 flex-1" style={{ marginLeft: insets.left }}>
            {badge}
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
