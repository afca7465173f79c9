import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Size } from '@/domain/photo/photoSize';

export interface Viewport extends Size {
  isLandscape: boolean;
}

/** The measured size of the app's root view. Null before its first layout. */
export const RootSizeContext = createContext<Size | null>(null);

export function useViewport(): Viewport {
  const windowSize = useWindowDimensions();
  const { width, height } = useContext(RootSizeContext) ?? windowSize;
  return { width, height, isLandscape: width > height };
}
