// Native views and their measurements, which Jest lacks. All I/O arrives as `services` instead.
require('@shopify/react-native-skia/jestSetup');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own jestSetup does this too, but also replaces FlashList with a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 780 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 780 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
}));

// expo-router's testing library swaps in Reanimated's mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
