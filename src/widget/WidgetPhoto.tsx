'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  type ImageWidgetSource,
  OverlapWidget,
  SvgWidget,
} from 'react-native-android-widget';

import type { WidgetPhotoLayout } from '@/domain/journal/widgetSnapshot';
import { getBoundedSize, type Size } from '@/domain/photo/photoSize';

import { createLineSvg, getPhotoBounds } from './photoGeometry';

interface WidgetPhotoProps {
  uri: string;
  layout: WidgetPhotoLayout;
  size: Size;
}

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

/** The library allocates a bitmap of imageWidth × imageHeight, which a panorama would make huge. */
const MAX_BITMAP_SIDE_DP = 800;

export function WidgetPhoto({ uri, layout, size }: WidgetPhotoProps): ReactElement {
  const { x, y, width, height } = getPhotoBounds(layout, size);
  const bitmapSize = getBoundedSize({ width, height }, MAX_BITMAP_SIDE_DP);

  return (
    <OverlapWidget style={FILL_PARENT}>
      {/* resizeMode "cover" can crop only about the centre, so the parent clips a larger view. */}
      <FlexWidget style={FILL_PARENT}>
        <ImageWidget
          // The native side reads file: URIs, although the type omits them.
          image={uri as ImageWidgetSource}
          imageWidth={bitmapSize.width}
          imageHeight={bitmapSize.height}
          resizeMode="stretch"
          style={{ width, height, marginLeft: x, marginTop: y }}
        />
      </FlexWidget>
      {layout.lineAngleDeg !== null && (
        <SvgWidget svg={createLineSvg(size, layout.lineAngleDeg)} style={FILL_PARENT} />
      )}
    </OverlapWidget>
  );
}
