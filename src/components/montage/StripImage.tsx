import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photo/PhotoImage';

interface StripImageProps {
  uri: string | null;
}

/** Fills its parent with a rendered strip, or with the bare line until there is one. */
export function StripImage({ uri }: StripImageProps): ReactElement {
  return (
    <View className="absolute inset-0 justify-center bg-surface">
      <View className="h-px bg-outline" />
      {uri !== null && <PhotoImage uri={uri} />}
    </View>
  );
}
