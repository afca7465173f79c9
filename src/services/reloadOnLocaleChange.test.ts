import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { reloadOnLocaleChange } from './reloadOnLocaleChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => reloadAppAsync.mockClear());

test.each([
  ['de-DE', 1],
  ['en-US', 0],
])('a foreground in %s after a launch in en-US reloads %i time(s)', (locale, expectedCount) => {
  const resolvedOptions = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  resolvedOptions.mockReturnValue({ locale: 'en-US' });
  reloadOnLocaleChange();
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  resolvedOptions.mockReturnValue({ locale });
  handleChange('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
