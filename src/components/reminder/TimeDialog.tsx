import { type ReactElement, useState } from 'react';
import { Keyboard, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { en, registerTranslation, TimePicker } from 'react-native-paper-dates';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DialogFrame } from '@/components/common/DialogFrame';
import { IconButton } from '@/components/common/IconButton';
import type { Size } from '@/domain/photo/photoSize';
import { parseTimeOfDay, serializeTimeOfDay, type TimeOfDay } from '@/domain/reminder/timeOfDay';
import { useDialogBounds } from '@/hooks/useDialogBounds';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewport } from '@/hooks/useViewport';
import { timePickerTheme } from '@/theme/paperTheme';
import { typeScale } from '@/theme/tokens';

import { TimeSteppers } from './TimeSteppers';

// A picker without a `locale` looks its labels up under this name.
registerTranslation('en', en);

const TITLE = 'Remind me at';
const TITLE_AND_BUTTONS_HEIGHT_PT = 140;
const SIDE_PADDING_PT = 12;
const LANDSCAPE_WIDTH_PT = 600;

/** The picker has a fixed size, and a scroll view would take the dial's drags, so it shrinks. */
function getShrinkStyle(dialogBounds: Size, pickerSize: Size | null): ViewStyle {
  if (!pickerSize) return {};
  const scale = Math.min(
    1,
    (dialogBounds.width - 2 * SIDE_PADDING_PT) / pickerSize.width,
    (dialogBounds.height - TITLE_AND_BUTTONS_HEIGHT_PT) / pickerSize.height,
  );
  return { marginVertical: (pickerSize.height * (scale - 1)) / 2, transform: [{ scale }] };
}

interface TimeDialogProps {
  /** HH:mm, as is the argument of `onConfirm`. */
  initialTime: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
}

export function TimeDialog({ initialTime, onConfirm, onDismiss }: TimeDialogProps): ReactElement {
  const [time, setTime] = useState(parseTimeOfDay(initialTime));
  const [focusedField, setFocusedField] = useState<keyof TimeOfDay>('hours');
  const [isTyping, setIsTyping] = useState(false);
  // The picker reads AM or PM from `hours` only on mount, so other changes remount it.
  const [pickerKey, setPickerKey] = useState(0);

  const { isLandscape } = useViewport();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [pickerSize, handlePickerLayout] = useLayoutSize();
  const pickerStyle = getShrinkStyle(useDialogBounds(), pickerSize);

  function toggleTyping(): void {
    Keyboard.dismiss();
    setIsTyping(!isTyping);
    setPickerKey(pickerKey + 1);
  }

  function handleStep(steppedTime: TimeOfDay): void {
    setTime(steppedTime);
    setPickerKey(pickerKey + 1);
  }

  return (
    <DialogFrame
      isVisible
      title={TITLE}
      onDismiss={onDismiss}
      maxWidth={isLandscape && !isTyping ? LANDSCAPE_WIDTH_PT : undefined}
      bottomInset={keyboardHeight}
    >
      <View className="flex-row items-center justify-between py-3 pl-6 pr-3">
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2}>
          {TITLE}
        </AppText>
        <IconButton
          icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
          label={isTyping ? 'Use the dial' : 'Type the time'}
          onPress={toggleTyping}
        />
      </View>
      <View style={pickerStyle}>
        <TimeSteppers time={time} onStep={handleStep} />
        <View aria-hidden className="self-center" onLayout={handlePickerLayout}>
          <ThemeProvider theme={timePickerTheme}>
            <TimePicker
              key={pickerKey}
              {...time}
              inputType={isTyping ? 'keyboard' : 'picker'}
              // The 12-hour field replaces an erased hour with 12, so no other can be typed.
              use24HourClock={isTyping ? true : undefined}
              inputFontSize={typeScale.readout.fontSize}
              focused={focusedField}
              onFocusInput={setFocusedField}
              onChange={({ hours, minutes, focused }) => {
                // The picker reports a typed hour above 23 as 24, and would display that as noon.
                setTime({ hours: hours % 24, minutes });
                if (focused) setFocusedField(focused);
              }}
            />
          </ThemeProvider>
        </View>
      </View>
      <View className="flex-row justify-end gap-1 px-3 pb-3 pt-2">
        <Button variant="text" label="Cancel" onPress={onDismiss} />
        <Button
          variant="accent"
          label="Set time"
          onPress={() => onConfirm(serializeTimeOfDay(time))}
        />
      </View>
    </DialogFrame>
  );
}
