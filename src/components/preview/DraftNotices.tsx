import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { LineIcon } from '@/components/common/LineIcon';
import { formatFullDate } from '@/domain/calendar/dateFormat';
import { isAdjusted, isEstimate } from '@/domain/journal/entry';
import { formatAdjustment } from '@/domain/journal/entryLabel';
import type { Measurement, UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { findDuplicate } from '@/domain/photo/fingerprint';
import { useEntries } from '@/hooks/useEntries';

interface NoticeProps {
  icon: IconName;
  title: string;
  description: string;
}

function Notice({ icon, title, description }: NoticeProps): ReactElement {
  return (
    <View accessible className="mt-2 flex-row gap-2">
      <LineIcon name={icon} size={18} textVariant="caption" />
      <AppText variant="caption" tone="secondary" className="flex-1">
        <AppText variant="captionStrong">{title}</AppText> · {description}
      </AppText>
    </View>
  );
}

interface DraftNoticesProps {
  photo: UnsavedPhoto;
  measurement: Measurement;
}

/** What the user should know about a measurement before saving it. */
export function DraftNotices({ photo, measurement }: DraftNoticesProps): ReactElement {
  const entries = useEntries();
  const { fingerprint } = photo;
  const duplicate = useMemo(() => findDuplicate(fingerprint, entries), [fingerprint, entries]);

  return (
    <>
      {isAdjusted(measurement) && (
        <AppText variant="caption" tone="secondary">
          {formatAdjustment(measurement.detectedAngleDeg)}
        </AppText>
      )}
      {isEstimate(measurement) && (
        <Notice icon="approximately-equal" title="Estimate" description="Tap Adjust to check it" />
      )}
      {/* The screen is still visible for a moment after this photo has become an entry. */}
      {duplicate && duplicate.id !== photo.id && (
        <Notice
          icon="image-multiple-outline"
          title="Already in your journal"
          description={formatFullDate(duplicate.entryDate)}
        />
      )}
    </>
  );
}
