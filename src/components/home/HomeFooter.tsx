import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddPastDaysButton } from '@/components/browsing/AddPastDaysButton';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { useAddPastDays } from '@/hooks/useAddPastDays';
import { useIsPaid } from '@/hooks/useIsPaid';

import { QuotaChip } from './QuotaChip';

interface HomeFooterProps {
  entryCount: number;
  isLoadingPhoto: boolean;
  onAddToday: () => void;
}

/** A new user reads "Add past days" in full. With entries, its icon leaves the height to them. */
export function HomeFooter({
  entryCount,
  isLoadingPhoto,
  onAddToday,
}: HomeFooterProps): ReactElement {
  const isPaid = useIsPaid();
  const { isPicking, startPicking } = useAddPastDays();

  return (
    <ScreenFooter>
      {!isPaid && <QuotaChip entryCount={entryCount} />}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            icon="image-plus-outline"
            label={isLoadingPhoto ? 'Loading photo…' : "Today's horizon"}
            isLoading={isLoadingPhoto}
            onPress={onAddToday}
          />
        </View>
        {entryCount > 0 && (
          <View className="w-14 items-center justify-center rounded-control border border-border bg-surface">
            <AddPastDaysButton variant="icon" isLoading={isPicking} onPress={startPicking} />
          </View>
        )}
      </View>
      {entryCount === 0 && (
        <View className="-mb-2 -mt-1">
          <AddPastDaysButton variant="text" isLoading={isPicking} onPress={startPicking} />
        </View>
      )}
    </ScreenFooter>
  );
}
