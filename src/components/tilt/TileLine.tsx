import type { ReactElement } from 'react';
import { View } from 'react-native';

interface TileLineProps {
  angleDeg: number;
  /** Uses the widths of `OVERLAY_STROKES`, in place of the faint line of a list or grid. */
  isProminent?: boolean;
}

/** A line through its parent's centre. It is a view: each Skia canvas costs a GPU surface. */
export function TileLine({ angleDeg, isProminent = false }: TileLineProps): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center overflow-hidden"
    >
      <View
        testID="tile-line"
        className={`w-[150%] justify-center bg-overlayOutline ${isProminent ? 'h-[3.5px]' : 'h-0.5 opacity-60'}`}
        style={{ transform: [{ rotate: `${-angleDeg}deg` }] }}
      >
        <View className={`bg-overlayLine ${isProminent ? 'h-0.5' : 'h-px'}`} />
      </View>
    </View>
  );
}
