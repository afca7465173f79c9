import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';

/** A star in the top corner of the thumbnail that is its parent. */
export function FavoriteMark(): ReactElement {
  return (
    <View
      testID="favorite-mark"
      className="absolute right-1 top-1 size-5 items-center justify-center rounded-full bg-badge"
    >
      <Icon name="star" size={13} />
    </View>
  );
}
