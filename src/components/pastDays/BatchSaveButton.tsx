import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { getRemainingFreeEntries, isWithinQuota } from '@/domain/billing/quota';
import { useEntries } from '@/hooks/useEntries';
import { useIsPaid } from '@/hooks/useIsPaid';
import { formatCount } from '@/utils/plural';

interface BatchSaveButtonProps {
  selectedCount: number;
  isSaving: boolean;
  onSave: () => void;
}

export function BatchSaveButton({
  selectedCount,
  isSaving,
  onSave,
}: BatchSaveButtonProps): ReactElement {
  const isPaid = useIsPaid();
  const entryCount = useEntries().length;
  const freeCount = getRemainingFreeEntries(entryCount);

  return (
    <ScreenFooter>
      {!isWithinQuota(entryCount, isPaid, selectedCount) && (
        <AppText variant="caption" tone="secondary" className="text-center">
          {formatCount(freeCount, 'free entry', 'free entries')} left. Saving more needs the paid
          plan.
        </AppText>
      )}
      <Button
        label={`Save ${formatCount(selectedCount, 'horizon')}`}
        isLoading={isSaving}
        isDisabled={selectedCount === 0}
        onPress={onSave}
      />
    </ScreenFooter>
  );
}
