import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ImportPlan } from '@/actions/backup/importBackup';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { describeImportPlan } from '@/messages/backupNotices';

import { EntryChangeChoice } from './EntryChangeChoice';
import { NoticeContent } from './NoticeContent';

/** The dialog scrolls without recycling, and a backup can change thousands of entries. */
const PAGE_SIZE = 10;

interface PlanContentProps {
  plan: ImportPlan;
  keptIds: ReadonlySet<string>;
  onKeptIdsChange: (keptIds: ReadonlySet<string>) => void;
}

/** What an import will do, with a choice of version for each entry that it would change. */
export function PlanContent({ plan, keptIds, onKeptIdsChange }: PlanContentProps): ReactElement {
  const { changes } = plan;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const areAllKept = keptIds.size === changes.length;

  function setKept(id: string, isKept: boolean): void {
    const nextIds = new Set(keptIds);
    if (isKept) nextIds.add(id);
    else nextIds.delete(id);
    onKeptIdsChange(nextIds);
  }

  function toggleAll(): void {
    onKeptIdsChange(new Set(areAllKept ? [] : changes.map(({ storedEntry }) => storedEntry.id)));
  }

  return (
    <>
      <NoticeContent notice={describeImportPlan(plan)} />
      {changes.length > 0 && (
        <View className="gap-4 border-t border-border pt-3">
          <AppText variant="bodyStrong" role="heading">
            Choose which version to keep
          </AppText>
          {changes.length > 1 && (
            <Button
              variant="secondary"
              label={areAllKept ? "Use all the backup's" : 'Keep all of mine'}
              onPress={toggleAll}
            />
          )}
          {changes.slice(0, visibleCount).map((change) => (
            <EntryChangeChoice
              key={change.storedEntry.id}
              change={change}
              isKept={keptIds.has(change.storedEntry.id)}
              onChange={(isKept) => setKept(change.storedEntry.id, isKept)}
            />
          ))}
          {changes.length > visibleCount && (
            <Button
              variant="accent"
              label={`Show more (${(changes.length - visibleCount).toLocaleString()})`}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </View>
      )}
    </>
  );
}
