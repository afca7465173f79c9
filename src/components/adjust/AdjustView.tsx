import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { ImageSource } from '@/actions/photo/decodeImage';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useHiddenBackground } from '@/components/common/DialogBackground';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { Measurement } from '@/domain/journal/unsavedPhoto';
import { formatTiltLabel } from '@/domain/tilt/tilt';
import type { MeasuredLine } from '@/domain/tilt/tiltCorrection';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useViewport } from '@/hooks/useViewport';
import { ANALYSIS_FAILURE_TEXT } from '@/messages/analysisFailures';

import { AdjustStage } from './AdjustStage';
import { TiltReadout } from './TiltReadout';
import { TiltRuler } from './TiltRuler';
import { type TapState, useAdjustment } from './useAdjustment';

/** Larger text would leave the photo too small to point at. */
const MAX_FONT_SCALE = 1.5;

function getTapFailure(tapState: TapState | null): string | null {
  if (!tapState || tapState.status === 'measuring' || tapState.status === 'measured') return null;
  if (tapState.status === 'none') return 'No clear edge there. Tap another part of the horizon.';
  return ANALYSIS_FAILURE_TEXT[tapState.status].title;
}

function useBackButton(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

interface AdjustViewProps {
  /** The stored photo and its size. */
  photo: ImageSource;
  /** An entry or a measurement. Null asks the user to point to the horizon. */
  measurement: MeasuredLine | null;
  onDone: (measurement: Measurement) => void;
  /** Called for the close button and for Android's Back. */
  onClose: () => void;
}

/** Covers the screen while it is mounted. It changes nothing until `onDone`. */
export function AdjustView({
  photo,
  measurement: initialLine,
  onDone,
  onClose,
}: AdjustViewProps): ReactElement {
  const { isLandscape } = useViewport();
  const { measurement, tapState, canReset, changeLine, measureAtPoint, resetLine } = useAdjustment(
    photo,
    initialLine,
  );
  const title = measurement ? 'Adjust' : 'Point to the horizon';
  const tapFailure = getTapFailure(tapState);
  const instruction = measurement
    ? 'Tap the horizon to measure there, or drag either end.'
    : 'Tap where the sky meets the sea or the land.';

  useHiddenBackground(true);
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);
  useAnnouncement(
    tapState?.status === 'measured' ? formatTiltLabel(tapState.angleDeg) : tapFailure,
  );

  const header = (
    <ScreenHeader
      title={title}
      leading={<IconButton icon="close" label="Close" onPress={onClose} />}
    >
      {measurement && (
        <Button variant="text" label="Reset" isDisabled={!canReset} onPress={resetLine} />
      )}
    </ScreenHeader>
  );

  return (
    <Portal>
      <View className="absolute inset-0" onAccessibilityEscape={onClose}>
        <Screen>
          {!isLandscape && header}
          <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
            <AdjustStage
              photo={photo}
              guide={
                measurement && {
                  angleDeg: measurement.angleDeg,
                  horizonY: measurement.horizonY ?? 0.5,
                }
              }
              pendingPoint={tapState?.status === 'measuring' ? tapState.point : null}
              onPoint={(point) => void measureAtPoint(point)}
              onChange={changeLine}
            />
            <View className={isLandscape ? 'w-2/5 min-w-72 max-w-sm justify-between' : ''}>
              {isLandscape && header}
              <ScreenFooter>
                <View className="min-h-9 justify-center">
                  <AppText
                    variant="caption"
                    tone={tapFailure ? 'foreground' : 'secondary'}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    className="text-center"
                  >
                    {tapFailure ?? instruction}
                  </AppText>
                </View>
                {/* The controls keep their space, so that the photo stays under the finger. */}
                <View
                  aria-hidden={!measurement}
                  pointerEvents={measurement ? 'auto' : 'none'}
                  className={`gap-2 ${isLandscape ? '' : 'pb-1'} ${measurement ? 'opacity-100' : 'opacity-0'}`}
                >
                  <TiltReadout angleDeg={measurement?.angleDeg ?? 0} />
                  <TiltRuler
                    angleDeg={measurement?.angleDeg ?? 0}
                    onChange={(angleDeg) => changeLine({ angleDeg })}
                  />
                </View>
                <Button
                  label="Done"
                  isDisabled={!measurement}
                  onPress={() => measurement && onDone(measurement)}
                />
              </ScreenFooter>
            </View>
          </View>
        </Screen>
      </View>
    </Portal>
  );
}
