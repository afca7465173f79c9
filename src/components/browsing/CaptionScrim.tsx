import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

const SCRIM_COLORS = [colors.transparent, colors.scrim, colors.scrim] as const;
const SCRIM_LOCATIONS = [0, 0.55, 1] as const;

interface CaptionScrimProps {
  className: string;
  children: ReactNode;
}

/** Darkens the bottom of the photo that is its parent, so that a caption reads on white sky. */
export function CaptionScrim({ className, children }: CaptionScrimProps): ReactElement {
  return (
    <View className={`absolute inset-x-0 bottom-0 pt-6 ${className}`}>
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
