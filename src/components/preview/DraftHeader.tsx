import { memo, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';

interface DraftHeaderProps {
  isSaving: boolean;
}

export const DraftHeader = memo(function DraftHeader({ isSaving }: DraftHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <ScreenHeader title="New horizon">
      <Button variant="text" label="Cancel" isDisabled={isSaving} onPress={goBack} />
    </ScreenHeader>
  );
});
