import type { ReactElement } from 'react';
import { ActivityIndicator, PixelRatio, View } from 'react-native';

import { PhotoImage } from '@/components/photo/PhotoImage';
import {
  composeExport,
  type ExportSubject,
  getExportPeriod,
  MONTAGE_SIZES,
  type MontageFormat,
} from '@/domain/montage/exportFormats';
import { scaleSize, type Size } from '@/domain/photo/photoSize';
import { getContainedSize } from '@/rendering/geometry';
import { colors } from '@/theme/tokens';

import { useProgressiveImage } from '../useProgressiveImage';

interface ExportImageProps {
  format: MontageFormat;
  subject: ExportSubject;
  bounds: Size;
  label: string;
  /** Renders run one at a time, so this image makes way for the export. */
  isExporting: boolean;
}

/** Shows what the export will look like. */
export function ExportImage({
  format,
  subject,
  bounds,
  label,
  isExporting,
}: ExportImageProps): ReactElement {
  const size = getContainedSize(MONTAGE_SIZES[format], bounds);
  const composition = composeExport(format, subject, scaleSize(size, PixelRatio.get()));
  const period = getExportPeriod(format, subject.month);
  const uri = useProgressiveImage({ period, composition }, isExporting);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`justify-center overflow-hidden border border-raised ${format === 'wallpaper' ? 'rounded-card' : 'rounded-sm'}`}
      style={size}
    >
      {uri ? <PhotoImage uri={uri} /> : <ActivityIndicator color={colors.level} />}
    </View>
  );
}
