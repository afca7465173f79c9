import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useStore } from 'zustand';

import { LOCKED_SNAPSHOT, type WidgetPhotoLayout } from '@/domain/journal/widgetSnapshot';
import { directionIcons } from '@/theme/directionIcons';
import { colors, fontFamilies, radii, typeScale } from '@/theme/tokens';
import { createIllustrationSvg } from '@/widget/illustration';
import { createLineSvg, getPhotoBounds } from '@/widget/photoGeometry';

import type { MemoryWidget } from '../standIns/memoryWidget';

interface WidgetReplicaProps {
  widget: MemoryWidget;
}

const SMALL_WIDGET_SIZE = { width: 158, height: 158 };

function encodeDataUri(jpegBytes: Uint8Array): string {
  const binary = Array.from(jpegBytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binary)}`;
}

function ReplicaPhoto({ uri, layout }: { uri: string; layout: WidgetPhotoLayout }): ReactElement {
  const { x, y, width, height } = getPhotoBounds(layout, SMALL_WIDGET_SIZE);
  return (
    <>
      <Image source={{ uri }} style={{ position: 'absolute', left: x, top: y, width, height }} />
      {layout.lineAngleDeg !== null && (
        <View>
          <SvgXml xml={createLineSvg(SMALL_WIDGET_SIZE, layout.lineAngleDeg)} />
        </View>
      )}
    </>
  );
}

/** Shows the published snapshot in the layout of a small home-screen widget. */
export function WidgetReplica({ widget }: WidgetReplicaProps): ReactElement {
  const { snapshot, images } = useStore(widget.store);
  const { direction, imagePath, label, photoLayout, shortLabel } = snapshot ?? LOCKED_SNAPSHOT;
  const jpegBytes = imagePath === null ? undefined : images.get(imagePath);
  const imageUri = useMemo(() => jpegBytes && encodeDataUri(jpegBytes), [jpegBytes]);

  return (
    <View accessible role="img" aria-label={`Widget: ${label}`} style={styles.widget}>
      {imageUri && photoLayout && <ReplicaPhoto uri={imageUri} layout={photoLayout} />}
      {direction === null ? (
        <>
          <SvgXml xml={createIllustrationSvg(SMALL_WIDGET_SIZE)} />
          <Text style={[styles.text, styles.message]}>{label}</Text>
        </>
      ) : (
        <View style={[styles.badge, photoLayout?.isBadgeAtTop ? { top: 8 } : { bottom: 8 }]}>
          <MaterialCommunityIcons
            name={directionIcons[direction]}
            color={colors[direction]}
            size={16}
          />
          <Text style={styles.text}>{shortLabel}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    ...SMALL_WIDGET_SIZE,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    left: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.badge,
    borderRadius: radii.control,
  },
  message: { position: 'absolute', bottom: 16, left: 16, right: 16, textAlign: 'center' },
  text: { ...typeScale.caption, color: colors.foreground, fontFamily: fontFamilies.semibold },
});
