import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatTimeOfDay,
  serializeTimeOfDay,
  stepTimeOfDay,
  type TimeOfDay,
} from '@/domain/reminder/timeOfDay';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const FIELDS = [
  { field: 'hours', label: 'Hour' },
  { field: 'minutes', label: 'Minute' },
] as const;

interface TimeSteppersProps {
  time: TimeOfDay;
  onStep: (time: TimeOfDay) => void;
}

/**
 * Replaces the library's time picker for screen readers: its fields take no label, and its dial
 * needs a drag. Draws nothing, and fills its parent behind the picker.
 */
export function TimeSteppers({ time, onStep }: TimeSteppersProps): ReactElement {
  return (
    <View className="absolute inset-0 flex-row">
      {FIELDS.map(({ field, label }) => (
        <View
          key={field}
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={formatTimeOfDay(serializeTimeOfDay(time))}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep(stepTimeOfDay(time, field, nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          className="flex-1"
        />
      ))}
    </View>
  );
}
