import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { pressButton, renderJournal } from '../support/app';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function listScreenAnimations() {
  const nativeScreens = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen');
  return nativeScreens.map((node) => node.props.stackAnimation);
}

test.each([
  { isReduced: false, expectedAnimations: ['default', 'fade_from_bottom'] },
  { isReduced: true, expectedAnimations: ['fade', 'fade'] },
])(
  'with reduced motion $isReduced, Settings and the Paywall open with $expectedAnimations',
  async ({ isReduced, expectedAnimations }) => {
    useReducedMotion.mockReturnValue(isReduced);
    await renderJournal([], '/settings');

    await pressButton('Upgrade');

    expect(listScreenAnimations().slice(-2)).toEqual(expectedAnimations);
  },
);

test('a manual step of playback speaks its day', async () => {
  useReducedMotion.mockReturnValue(true);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const entries = [{ entryDate: '2026-03-05' }, { entryDate: '2026-03-06', note: 'Windy' }];
  await renderJournal(entries, '/montage/play?period=2026-03');

  await pressButton('Next day');

  expect(announce).toHaveBeenLastCalledWith('Fri, March 6, Tilted 2.3 degrees clockwise, Windy');
});
