import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { redirectSystemPath } from './redirectSystemPath';

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn(), getLinkingURL: jest.fn() }));

const HOME_URL = 'evenline:///';
const ENTRY_URL = 'evenline://entry/entry-1';

function setRecordedUrl(url: string | null): void {
  jest.mocked(getLinkingURL).mockReturnValue(url);
}

beforeEach(() => {
  setRecordedUrl(ENTRY_URL);
  jest.mocked(clearInitialURL).mockImplementation(() => setRecordedUrl(null));
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('opens the launch URL after Expo Router has timed out', () => {
    expect(redirectSystemPath({ path: HOME_URL, initial: true })).toBe(ENTRY_URL);
  });

  test('does not reopen the launch URL at the next launch', () => {
    redirectSystemPath({ path: ENTRY_URL, initial: true });

    expect(redirectSystemPath({ path: HOME_URL, initial: true })).toBe(HOME_URL);
  });

  test('keeps a link that arrives while the app is running', () => {
    expect(redirectSystemPath({ path: HOME_URL, initial: false })).toBe(HOME_URL);
  });

  test('does not reopen a link to the running app at the next launch', () => {
    redirectSystemPath({ path: ENTRY_URL, initial: false });

    expect(redirectSystemPath({ path: HOME_URL, initial: true })).toBe(HOME_URL);
  });
});

test("keeps Expo Router's launch URL on iOS", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(redirectSystemPath({ path: HOME_URL, initial: true })).toBe(HOME_URL);
});
