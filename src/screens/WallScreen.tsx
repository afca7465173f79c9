import { useRoute, useRouter } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import { AddPastDaysButton } from '@/components/browsing/AddPastDaysButton';
import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { MonthDialog } from '@/components/wall/MonthDialog';
import { WallList, type WallListHandle } from '@/components/wall/WallList';
import { createWallRows } from '@/domain/browsing/wallRows';
import { useAddPastDays } from '@/hooks/useAddPastDays';
import { useEntries } from '@/hooks/useEntries';

export function WallScreen(): ReactElement {
  const router = useRouter();
  const params: { month?: string } | undefined = useRoute().params;
  const entries = useEntries();
  const { isPicking, startPicking } = useAddPastDays();
  const list = useRef<WallListHandle>(null);
  const [isMonthDialogVisible, setIsMonthDialogVisible] = useState(false);
  const rows = useMemo(() => createWallRows(entries), [entries]);
  const hasEntries = entries.length > 0;

  // Each navigation gives a new `params` object, so a second link to the same month scrolls too.
  useEffect(() => {
    if (params?.month) list.current?.scrollToMonth(params.month);
  }, [params]);

  function jumpToMonth(month: string): void {
    setIsMonthDialogVisible(false);
    list.current?.scrollToMonth(month);
  }

  return (
    <Screen hasBottomInset={!hasEntries}>
      <ScreenHeader title="Year wall" leading={<BackButton />}>
        {hasEntries && (
          <>
            <AddPastDaysButton variant="icon" isLoading={isPicking} onPress={startPicking} />
            <IconButton
              icon="calendar-month-outline"
              label="Jump to a month"
              onPress={() => setIsMonthDialogVisible(true)}
            />
            <IconButton icon="magnify" label="Search" onPress={() => router.navigate('/search')} />
          </>
        )}
      </ScreenHeader>
      {hasEntries ? (
        <WallList ref={list} rows={rows} />
      ) : (
        <ScrollContent>
          <StatusMessage icon="view-grid-outline" title="Your wall fills as you log horizons.">
            <AddPastDaysButton variant="primary" isLoading={isPicking} onPress={startPicking} />
            <Button variant="text" label="Back to Home" onPress={() => router.dismissTo('/')} />
          </StatusMessage>
        </ScrollContent>
      )}
      <MonthDialog
        isVisible={isMonthDialogVisible}
        months={rows.flatMap((row) => (row.type === 'month' ? row.month : []))}
        onSelect={jumpToMonth}
        onDismiss={() => setIsMonthDialogVisible(false)}
      />
    </Screen>
  );
}
