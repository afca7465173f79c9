import type { ReactElement } from 'react';
import { View } from 'react-native';

interface TileLineProps {
  angleDeg: number;
}

/** A faint line through its parent's centre. It is a view: each Skia canvas costs a GPU surface. */
export function TileLine({ angleDeg }: TileLineProps): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center overflow-hidden"
    >
      <View
        testID="tile-line"
        className="h-0.5 w-[150%] justify-center bg-overlayOutline opacity-60"
        style={{ transform: [{ rotate: `${-angleDeg}deg` }] }}
      >
        <View className="h-px bg-overlayLine" />
      </View>
    </View>
  );
}
