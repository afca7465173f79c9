import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/domain/photo/photoSize';
import { layout } from '@/theme/tokens';

import { useViewport } from './useViewport';

/** Returns the largest size of a dialog, in points. On iOS its parent has no height for a percentage. */
export function useDialogBounds(): Size {
  const { width, height } = useViewport();
  const { top, bottom } = useSafeAreaInsets();
  return { width: width - 2 * layout.margin, height: height - top - bottom - layout.margin };
}
