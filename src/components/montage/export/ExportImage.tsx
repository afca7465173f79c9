import type { ReactElement } from 'react';
import { ActivityIndicator, PixelRatio, View } from 'react-native';

import { PhotoImage } from '@/components/photo/PhotoImage';
import {
  composeExport,
  EXPORT_SIZES,
  type ExportFormat,
  type ExportSubject,
  getExportPeriod,
} from '@/domain/montage/exportFormats';
import { scaleSize, type Size } from '@/domain/photo/photoSize';
import { getContainedSize } from '@/rendering/geometry';
import { colors } from '@/theme/tokens';

import { useMontageImage } from '../useMontageImage';

interface ExportImageProps {
  format: ExportFormat;
  subject: ExportSubject;
  bounds: Size;
  label: string;
}

/** Shows what the export will look like, drawn from thumbnails. */
export function ExportImage({ format, subject, bounds, label }: ExportImageProps): ReactElement {
  const size = getContainedSize(EXPORT_SIZES[format], bounds);
  const composition = composeExport(format, subject, scaleSize(size, PixelRatio.get()));
  const { uri } = useMontageImage(
    { period: getExportPeriod(format, subject.month), composition, quality: 'draft' },
    { reportsFailure: true },
  );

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
