import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LineIcon } from '@/components/common/LineIcon';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import type { EntryChange } from '@/domain/backup/importPlan';
import { formatFullDate } from '@/domain/calendar/dateFormat';
import { listDifferences } from '@/messages/backupChanges';
import { colors } from '@/theme/tokens';

interface VersionOptionProps {
  label: string;
  differences: string[];
  isSelected: boolean;
  onSelect: () => void;
}

function VersionOption({
  label,
  differences,
  isSelected,
  onSelect,
}: VersionOptionProps): ReactElement {
  const stateClasses = isSelected ? 'border-level bg-primaryContainer' : 'border-raised';
  return (
    <Pressable
      role="radio"
      aria-label={`${label}: ${differences.join(', ')}`}
      aria-checked={isSelected}
      onPress={onSelect}
      className={`min-h-12 flex-row gap-3 rounded-control border p-3 active:opacity-70 ${stateClasses}`}
    >
      <LineIcon
        textVariant="caption"
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={20}
        color={isSelected ? colors.level : colors.secondary}
      />
      <View className="min-w-0 flex-1 gap-0.5">
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        {differences.map((difference) => (
          <AppText key={difference} variant="captionMedium">
            {difference}
          </AppText>
        ))}
      </View>
    </Pressable>
  );
}

interface EntryChangeChoiceProps {
  change: EntryChange;
  /** True if this phone's version stays. */
  isKept: boolean;
  onChange: (isKept: boolean) => void;
}

export function EntryChangeChoice({
  change,
  isKept,
  onChange,
}: EntryChangeChoiceProps): ReactElement {
  const { storedEntry, backupEntry } = change;
  const date = formatFullDate(storedEntry.entryDate);
  return (
    <View role="radiogroup" aria-label={date} className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-14 overflow-hidden rounded-tile">
          <EntryThumbnail entry={storedEntry} />
        </View>
        <AppText className="min-w-0 flex-1">{date}</AppText>
      </View>
      <VersionOption
        label="On this phone"
        differences={listDifferences(storedEntry, backupEntry)}
        isSelected={isKept}
        onSelect={() => onChange(true)}
      />
      <VersionOption
        label="In the backup, newer"
        differences={listDifferences(backupEntry, storedEntry)}
        isSelected={!isKept}
        onSelect={() => onChange(false)}
      />
    </View>
  );
}
