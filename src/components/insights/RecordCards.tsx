import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { EntryCover } from '@/components/browsing/EntryCover';
import { AppText } from '@/components/common/AppText';
import { CARD_CLASSES } from '@/components/common/Card';
import { TileLine } from '@/components/tilt/TileLine';
import { TiltBadge } from '@/components/tilt/TiltBadge';
import { formatCompactDate } from '@/domain/calendar/dateFormat';
import { findRecord, rankEntries, type RecordType } from '@/domain/insights/records';
import type { Entry } from '@/domain/journal/entry';
import { formatEntryLabel } from '@/domain/journal/entryLabel';
import { formatShortTiltLabel } from '@/domain/tilt/tilt';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { getBadgeCorner } from '@/rendering/gauge';

const RECORD_TITLES: Record<RecordType, string> = {
  minTilt: 'Steadiest day',
  maxTilt: 'Wildest day',
};

interface RecordCardsProps {
  entries: Entry[];
  today: string;
}

interface RecordCardProps extends RecordCardsProps {
  type: RecordType;
  record: Entry;
}

/** Swiping from the opened record goes through the runners-up. */
function RecordCard({ type, record, entries, today }: RecordCardProps): ReactElement {
  const openEntry = useOpenEntry();
  return (
    <Pressable
      role="button"
      aria-label={`${RECORD_TITLES[type]}. ${formatEntryLabel(record)}`}
      className={`${CARD_CLASSES} flex-1 active:opacity-80`}
      onPress={() => openEntry(record, rankEntries(entries, type))}
    >
      <View className="h-40 overflow-hidden">
        <EntryCover entry={record} />
        <TileLine angleDeg={record.angleDeg} isProminent />
        <TiltBadge
          angleDeg={record.angleDeg}
          corner={getBadgeCorner(record)}
          label={formatShortTiltLabel(record.angleDeg)}
        />
      </View>
      <View className="px-3 py-2.5">
        <AppText variant="bodyStrong">{RECORD_TITLES[type]}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatCompactDate(record.entryDate, today)}
        </AppText>
      </View>
    </Pressable>
  );
}

export function RecordCards({ entries, today }: RecordCardsProps): ReactElement | null {
  const minTilt = findRecord(entries, 'minTilt');
  const maxTilt = findRecord(entries, 'maxTilt');
  if (!minTilt || !maxTilt) return null;
  return (
    <View className="flex-row gap-2">
      <RecordCard type="minTilt" record={minTilt} entries={entries} today={today} />
      {maxTilt !== minTilt && (
        <RecordCard type="maxTilt" record={maxTilt} entries={entries} today={today} />
      )}
    </View>
  );
}
