import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';

import type { Playback, PlaybackStatus } from './usePlayback';

/** Keeps the row on one line. */
const MAX_FONT_SCALE = 1.3;

const TOGGLE_BUTTONS: Record<PlaybackStatus, { icon: IconName; label: string }> = {
  playing: { icon: 'pause', label: 'Pause' },
  paused: { icon: 'play', label: 'Play' },
  ended: { icon: 'replay', label: 'Play again' },
};

interface PlaybackButtonsProps {
  playback: Playback;
  /** Replaces the timer with buttons for the previous and the next day. */
  isManual: boolean;
}

export function PlaybackButtons({ playback, isManual }: PlaybackButtonsProps): ReactElement {
  const { state, status, rate, seekToDay } = playback;
  const { targetIndex, dayCount } = state;
  const rateText = `${rate} a second`;
  const createStepHandler = (dayIndex: number): (() => void) | undefined =>
    dayIndex >= 0 && dayIndex < dayCount ? () => seekToDay(dayIndex) : undefined;

  return (
    <View className="flex-row items-center">
      <AppText
        variant="caption"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1"
      >
        {targetIndex + 1} / {dayCount}
      </AppText>
      {isManual ? (
        <>
          <IconButton
            icon="skip-previous"
            label="Previous day"
            onPress={createStepHandler(targetIndex - 1)}
          />
          <IconButton
            icon="skip-next"
            label="Next day"
            onPress={createStepHandler(targetIndex + 1)}
          />
        </>
      ) : (
        <IconButton
          {...TOGGLE_BUTTONS[status]}
          onPress={dayCount > 1 ? playback.togglePlayback : undefined}
        />
      )}
      <View className="flex-1 items-end">
        {!isManual && (
          <Pressable
            role="button"
            aria-label={`Speed, ${rateText}`}
            className="min-h-12 justify-center active:opacity-70"
            onPress={playback.cycleRate}
          >
            <View className="rounded-full border border-outline bg-badge px-3 py-1.5">
              <AppText variant="captionMedium" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {rateText}
              </AppText>
            </View>
          </Pressable>
        )}
      </View>
    </View>
  );
}
