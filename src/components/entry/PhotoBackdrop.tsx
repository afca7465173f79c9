import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photo/PhotoImage';
import type { Entry } from '@/domain/journal/entry';
import { useFileUri } from '@/hooks/useFileUri';
import { colors } from '@/theme/tokens';

const BLUR_RADIUS = 40;
const GRADIENT_COLORS = [colors.transparent, colors.background] as const;
const GRADIENT_LOCATIONS = [0.55, 0.85] as const;

interface PhotoBackdropProps {
  entry: Entry;
}

/** A dim blur of the thumbnail, which fades into the background colour under the note. */
export function PhotoBackdrop({ entry }: PhotoBackdropProps): ReactElement {
  const uri = useFileUri(entry.thumbPath);
  return (
    <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
      {/* Larger than the screen, because a blur is transparent at its edges. */}
      <View className="absolute -inset-20 opacity-25">
        <PhotoImage uri={uri} blurRadius={BLUR_RADIUS} />
      </View>
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={GRADIENT_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
