import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MontagePeriod } from '@/domain/montage/days';
import type { Slice } from '@/domain/montage/slices';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { composeScreenStrip } from './composeScreenStrip';
import { StripImage } from './StripImage';
import { useMontageImage } from './useMontageImage';

interface MontageStripProps {
  period: MontagePeriod;
  slices: Slice[];
  /** Gives the strip its size and corners. */
  className: string;
  delayMs?: number;
  reportsFailure?: boolean;
}

/** Decorative: the control around it carries the accessible name. */
export function MontageStrip({
  period,
  slices,
  className,
  ...imageOptions
}: MontageStripProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const hasEntry = slices.some(({ entry }) => entry);
  const composition = size && hasEntry ? composeScreenStrip(slices, size) : null;
  const { uri } = useMontageImage(
    composition && { period, composition, quality: 'standard' },
    imageOptions,
  );

  return (
    <View testID="montage-strip" className={`overflow-hidden ${className}`} onLayout={handleLayout}>
      <StripImage uri={hasEntry ? uri : null} />
    </View>
  );
}
