import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FREE_ENTRY_LIMIT, getRemainingFreeEntries } from '@/domain/billing/quota';

interface QuotaChipProps {
  entryCount: number;
}

export function QuotaChip({ entryCount }: QuotaChipProps): ReactElement {
  const remainingCount = getRemainingFreeEntries(entryCount);
  return (
    <View className="max-w-full flex-row items-center gap-1 self-center py-0.5">
      {Array.from({ length: FREE_ENTRY_LIMIT }, (_, index) => (
        <View
          key={index}
          className={`size-2 rounded-full ${index < remainingCount ? 'bg-level' : 'bg-outline'}`}
        />
      ))}
      <AppText variant="caption" tone="secondary" isTabular className="ml-1 shrink">
        {remainingCount} of {FREE_ENTRY_LIMIT} free entries left
      </AppText>
    </View>
  );
}
