import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openPaywall } from '../support/app';

test.each([
  { fontScale: 1, expectedOrder: ['Widget', 'Start free trial'] },
  { fontScale: 2, expectedOrder: ['Start free trial', 'Widget'] },
])(
  'at font scale $fontScale, the Paywall shows $expectedOrder',
  async ({ fontScale, expectedOrder }) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

    await openPaywall();

    const texts = screen.getAllByText(/^(Widget|Start free trial)$/, {
      includeHiddenElements: true,
    });
    expect(texts.map(({ props }) => props.children)).toEqual(expectedOrder);
  },
);
