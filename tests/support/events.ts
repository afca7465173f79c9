import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, fireLayout } from './app';

/** Sends `events` to the gesture with `testId`, and waits for what it starts. */
export async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(500);
}

/** Acts on `element` as a screen reader does, and waits for what that starts. */
export async function fireAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(500);
}

/** Presses a day of January 2027 in the open date picker. */
export async function pressCalendarDay(dayOfMonth) {
  const calendar = screen.getByTestId('date-calendar');
  fireLayout(calendar.findAll((node) => node.props.onLayout)[0], { width: 350, height: 400 });
  fireEvent.press(screen.getByTestId(`react-native-paper-dates-day-2027-0-${dayOfMonth}`));
  await advanceTime(500);
}
