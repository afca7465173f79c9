import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { StatusMessage } from '@/components/common/StatusMessage';
import type { EntryFormat } from '@/domain/export/entryFormats';
import { colors } from '@/theme/tokens';

import { FORMAT_LABELS } from './formatLabels';
import type { FormatImageState } from './useFormatImage';

interface FormatImageProps {
  image: FormatImageState;
  format: EntryFormat;
}

/** Fills its parent with the image that will be shared, whole. */
export function FormatImage({ image, format }: FormatImageProps): ReactElement {
  const { status, uri } = image;

  if (status === 'failed') {
    return (
      <StatusMessage
        icon="image-off-outline"
        title="This photo couldn't be opened"
        description="Importing a backup brings it back."
      />
    );
  }
  return (
    <View className="flex-1 justify-center">
      {uri === null ? (
        <ActivityIndicator color={colors.level} aria-label="Preparing the image" />
      ) : (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={`${FORMAT_LABELS[format]} image`}
          contentFit="contain"
          cachePolicy="none"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
