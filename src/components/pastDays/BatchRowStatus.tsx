import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { isEstimate } from '@/domain/journal/entry';
import type { BatchRow } from '@/domain/pastDays/batch';
import { formatShortTiltLabel, getDirection } from '@/domain/tilt/tilt';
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

  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <DirectionIcon direction={getDirection(analysis.angleDeg)} size={14} />
      <AppText variant="captionMedium" isTabular>
        {formatShortTiltLabel(analysis.angleDeg)}
      </AppText>
      {isEstimate(analysis) && (
        <AppText variant="caption" tone="secondary">
          · estimate
        </AppText>
      )}
    </View>
  );
}
