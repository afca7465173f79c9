import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

export interface FindingProps {
  title: string;
  detail: string;
}

/** The heading of an Insights card. */
export function Finding({ title, detail }: FindingProps): ReactElement {
  return (
    <View className="shrink grow">
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {detail}
      </AppText>
    </View>
  );
}
