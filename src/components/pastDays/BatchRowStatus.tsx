import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { TiltLabel } from '@/components/tilt/TiltLabel';
import type { BatchRow } from '@/domain/pastDays/batch';
import { getRowStatusText } from '@/messages/batchMessages';

interface BatchRowStatusProps {
  row: BatchRow;
}

export function BatchRowStatus({ row }: BatchRowStatusProps): ReactElement {
  const { analysis } = row.photo;
  const statusText = getRowStatusText(row);
  if (statusText !== null || analysis.status !== 'measured') {
    return (
      <AppText variant="caption" tone="secondary">
        {statusText}
      </AppText>
    );
  }

  return <TiltLabel measurement={analysis} />;
}
