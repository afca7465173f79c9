import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Entry } from '@/domain/journal/entry';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewport } from '@/hooks/useViewport';

import { PhotoLayer } from './PhotoLayer';
import type { Playback } from './usePlayback';

/** Of each day's time on screen. The fade must end before the next one starts. */
const FADE_FRACTION = 0.75;
const SEEK_FADE_DURATION_MS = 120;
const HORIZON_MARK_CLASSES = 'h-[3px] w-4 border-[0.5px] border-outline bg-overlayLine';

interface PlaybackStageProps {
  dailyEntries: Entry[];
  playback: Playback;
}

/** Cross-fades the photos, with a mark at each end of their common horizon. */
export function PlaybackStage({ dailyEntries, playback }: PlaybackStageProps): ReactElement {
  const [stageSize, handleLayout] = useLayoutSize();
  const { width } = useViewport();
  const { previous, visible, pending } = playback.state;
  const fadeDurationMs =
    playback.status === 'paused' ? SEEK_FADE_DURATION_MS : (FADE_FRACTION * 1000) / playback.rate;

  return (
    <View
      testID="playback-stage"
      className="flex-1 justify-center overflow-hidden"
      // At most square: a taller stage would show only a narrow column of a landscape photo.
      style={{ maxHeight: width }}
      onLayout={handleLayout}
    >
      {[previous, visible, pending].map((layer) => {
        const entry = layer && dailyEntries[layer.dayIndex];
        if (!entry || !stageSize) return null;
        return (
          <PhotoLayer
            key={layer.id}
            entry={entry}
            stageSize={stageSize}
            isShown={layer !== pending}
            fadeDurationMs={fadeDurationMs}
            onLoad={() => playback.reportLoad(layer.id)}
          />
        );
      })}
      <View className="flex-row justify-between">
        <View className={HORIZON_MARK_CLASSES} />
        <View className={HORIZON_MARK_CLASSES} />
      </View>
    </View>
  );
}
