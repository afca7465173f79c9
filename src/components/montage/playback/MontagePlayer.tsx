import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ScreenWakeLock } from '@/components/common/ScreenWakeLock';
import { formatDayAndMonth } from '@/domain/calendar/dateFormat';
import type { Entry } from '@/domain/journal/entry';
import { getFirstLine } from '@/domain/journal/note';
import type { MontagePeriod } from '@/domain/montage/days';
import { formatDayLabel } from '@/domain/montage/labels';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useViewport } from '@/hooks/useViewport';
import { colors } from '@/theme/tokens';

import { PlaybackButtons } from './PlaybackButtons';
import { PlaybackStage } from './PlaybackStage';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

/** Larger text would cover the horizon. */
const MAX_FONT_SCALE = 1.5;

interface MontagePlayerProps {
  period: MontagePeriod;
  /** At least one, oldest first. */
  dailyEntries: Entry[];
}

export function MontagePlayer({ period, dailyEntries }: MontagePlayerProps): ReactElement {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useViewport();
  const isManual = useReducedMotion();
  const playback = usePlayback(dailyEntries.length, isManual);
  const { visible, targetIndex } = playback.state;
  const entry = dailyEntries[visible?.dayIndex ?? targetIndex];
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const dayLabel = entry ? formatDayLabel({ date: entry.entryDate, entry }) : null;

  // Speech could not keep up with the timer.
  useChangeAnnouncement(isManual ? dayLabel : null);

  return (
    <View className="flex-1 justify-between bg-black">
      <StatusBar hidden />
      {playback.status === 'playing' && <ScreenWakeLock />}
      <View className="z-10 self-start" style={[sideInsets, { paddingTop: insets.top }]}>
        <View className={`my-2 rounded-full bg-scrim ${isLandscape ? 'mx-2' : 'mx-1'}`}>
          <IconButton icon="close" label="Close" onPress={goBack} />
        </View>
      </View>
      <Pressable
        accessible={false}
        aria-hidden
        className={isLandscape ? 'absolute inset-0' : 'flex-1 justify-center pb-3'}
        onPress={isManual ? () => playback.seekToDay(targetIndex + 1) : playback.togglePlayback}
      >
        <PlaybackStage dailyEntries={dailyEntries} playback={playback} />
      </Pressable>
      <View style={[sideInsets, { paddingBottom: insets.bottom }]}>
        {isLandscape && (
          <LinearGradient
            colors={[colors.transparent, colors.scrim, colors.scrim]}
            locations={[0, 0.4, 1]}
            pointerEvents="none"
            style={[StyleSheet.absoluteFill, { top: -32 }]}
          />
        )}
        <View
          className={`w-full gap-x-6 self-center px-4 pb-2 ${isLandscape ? 'flex-row items-center' : 'max-w-content gap-y-2'}`}
        >
          <View className={isLandscape ? 'flex-1' : undefined}>
            <AppText variant="headline" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {entry && formatDayAndMonth(entry.entryDate)}
            </AppText>
            <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {/* A space keeps the line's height, so that the date does not jump. */}
              {getFirstLine(entry?.note ?? '') || '\u00a0'}
            </AppText>
          </View>
          <View className={isLandscape ? 'flex-1' : undefined}>
            <Scrubber
              period={period}
              dailyEntries={dailyEntries}
              dayIndex={targetIndex}
              onSeek={playback.seekToDay}
            />
            <PlaybackButtons playback={playback} isManual={isManual} />
          </View>
        </View>
      </View>
    </View>
  );
}
