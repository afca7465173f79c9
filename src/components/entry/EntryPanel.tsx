import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactEditor } from '@/hooks/useIsCompactEditor';
import { useViewport } from '@/hooks/useViewport';
import { colors } from '@/theme/tokens';

import { LANDSCAPE_PANEL_WIDTH_PT } from './photoLayout';

const FADE_COLORS = [colors.transparent, colors.panel] as const;
/** Ends opaque, so that the lower edge of a tall photo does not cross the controls. */
const FILL_COLORS = [colors.panel, colors.background, colors.background] as const;
const FADE_STYLE = { position: 'absolute', left: 0, right: 0, top: -40, height: 40 } as const;

interface EntryPanelProps {
  children: ReactNode;
}

/** Keeps `children` readable over any photo, and aligns them to the bottom of the screen. */
export function EntryPanel({ children }: EntryPanelProps): ReactElement {
  const { width, isLandscape } = useViewport();
  const isCompact = useIsCompactEditor();
  const insets = useSafeAreaInsets();
  const landscapeWidth = isCompact ? width : LANDSCAPE_PANEL_WIDTH_PT + insets.right;

  return (
    <View
      className={`shrink ${isLandscape ? 'max-h-full self-end rounded-tl-card bg-panel pt-3' : ''}`}
      style={{
        width: isLandscape ? landscapeWidth : width,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
      }}
    >
      {!isLandscape && (
        <>
          <LinearGradient colors={FADE_COLORS} pointerEvents="none" style={FADE_STYLE} />
          <LinearGradient
            colors={FILL_COLORS}
            pointerEvents="none"
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <View className="w-full max-w-content shrink self-center pb-1">{children}</View>
    </View>
  );
}
