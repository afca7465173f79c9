import { useWindowDimensions } from 'react-native';

import type { Size } from '@/domain/photo/photoSize';

export interface Viewport extends Size {
  isLandscape: boolean;
}

export function useViewport(): Viewport {
  const { width, height } = useWindowDimensions();
  return { width, height, isLandscape: width > height };
}
