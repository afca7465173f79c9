import { useKeyboardState } from 'react-native-keyboard-controller';

import { useViewport } from './useViewport';

const MAX_COMPACT_VIEWPORT_HEIGHT = 500;

/** True while the keyboard leaves room for only a line or two, as on a phone in landscape. */
export function useIsCompactEditor(): boolean {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return useViewport().height <= MAX_COMPACT_VIEWPORT_HEIGHT && isKeyboardVisible;
}
