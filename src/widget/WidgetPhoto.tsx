'use no memo';

import type { ReactElement } from 'react';
import { ImageWidget, type ImageWidgetSource } from 'react-native-android-widget';

import { WIDGET_IMAGE_SIZE } from '@/domain/journal/widgetSnapshot';
import type { Size } from '@/domain/photo/photoSize';

interface WidgetPhotoProps {
  uri: string;
  size: Size;
}

export function WidgetPhoto({ uri, size }: WidgetPhotoProps): ReactElement {
  // The library stretches the bitmap to imageWidth × imageHeight before it crops. Any aspect ratio
  // but the image's own would change the visible angle.
  const { width, height } = WIDGET_IMAGE_SIZE;
  const scale = Math.max(size.width / width, size.height / height);

  return (
    <ImageWidget
      // The native side reads file: URIs, although the type omits them.
      image={uri as ImageWidgetSource}
      imageWidth={width * scale}
      imageHeight={height * scale}
      resizeMode="cover"
      style={{ width: 'match_parent', height: 'match_parent' }}
    />
  );
}
