import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

export function EmptyJournal(): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <AppText variant="headline" role="heading">
        How level was your day?
      </AppText>
      <AppText tone="secondary">
        Evenline measures the tilt of one horizon a day, then joins your days into one line. Nothing
        is uploaded.
      </AppText>
      <AppText variant="captionMedium">No horizons yet. Pick a photo with a clear horizon.</AppText>
    </View>
  );
}
