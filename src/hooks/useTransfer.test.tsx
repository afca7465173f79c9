import { act, renderHook } from '@testing-library/react-native';

import { createAppContext } from '@/actions/context';
import { IMPORT_FAILURE_TEXT } from '@/messages/backupFailures';

import { createTestServices } from '../../tests/support/testServices';
import { AppContextProvider } from './useAppContext';
import { useTransfer } from './useTransfer';

const FIRST_PROGRESS = { stage: 'checking', completedCount: 0, totalCount: 9 };
const NEXT_PROGRESS = { ...FIRST_PROGRESS, completedCount: 1 };

/** Reports `FIRST_PROGRESS`, and `progress` after `delayMs` of fake time. Returns what is shown. */
function getDisplayedProgress(progress, delayMs) {
  jest.useFakeTimers();
  const context = createAppContext(createTestServices());
  const { result } = renderHook(useTransfer, {
    wrapper: ({ children }) => <AppContextProvider value={context}>{children}</AppContextProvider>,
  });
  function runEndlessTask({ onProgress }) {
    onProgress(FIRST_PROGRESS);
    jest.advanceTimersByTime(delayMs);
    onProgress(progress);
    return new Promise(() => undefined);
  }
  act(() => result.current.startTransfer(runEndlessTask, IMPORT_FAILURE_TEXT));
  return result.current.state.progress;
}

test('a count within 200 ms of the displayed one is skipped', () => {
  expect(getDisplayedProgress(NEXT_PROGRESS, 199)).toEqual(FIRST_PROGRESS);
});

test('a count 200 ms after the displayed one is displayed', () => {
  expect(getDisplayedProgress(NEXT_PROGRESS, 200)).toEqual(NEXT_PROGRESS);
});

test('a new stage is displayed at once', () => {
  expect(getDisplayedProgress({ stage: 'saving' }, 0)).toEqual({ stage: 'saving' });
});
