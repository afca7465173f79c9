import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { BatchReport } from '@/actions/pastDays/saveBatch';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, CARD_CLASSES } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScrollContent } from '@/components/common/ScrollContent';
import { ThumbnailStrip } from '@/components/photo/ThumbnailStrip';
import { formatMonthAndYear } from '@/domain/calendar/dateFormat';
import { getEntryMonth } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatSaveFailure } from '@/messages/batchMessages';
import { colors } from '@/theme/tokens';
import { groupBy } from '@/utils/groupBy';
import { formatCount } from '@/utils/plural';

interface MonthCardProps {
  month: string;
  entries: Entry[];
  onPress: () => void;
}

function MonthCard({ month, entries, onPress }: MonthCardProps): ReactElement {
  const monthText = formatMonthAndYear(month);
  const countText = formatCount(entries.length, 'horizon');
  return (
    <Pressable
      role="button"
      aria-label={`${monthText}, ${countText}`}
      className={`${CARD_CLASSES} active:opacity-70`}
      onPress={onPress}
    >
      <ThumbnailStrip entries={entries} />
      <View className="min-h-12 flex-row items-center gap-1 py-2 pl-4 pr-2">
        <AppText variant="bodyStrong" className="flex-1">
          {monthText}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {countText}
        </AppText>
        <Icon name="chevron-right" size={20} color={colors.secondary} />
      </View>
    </Pressable>
  );
}

interface BatchResultProps {
  /** Has at least one saved entry. */
  report: BatchReport;
  /** Rows that are still in the batch. */
  remainingCount: number;
  onReview: () => void;
}

/** Shows the months in which the saved entries landed, and what was not saved. */
export function BatchResult({ report, remainingCount, onReview }: BatchResultProps): ReactElement {
  const router = useRouter();
  const months = [...groupBy(report.savedEntries, ({ entryDate }) => getEntryMonth(entryDate))];
  const title = `${formatCount(report.savedEntries.length, 'horizon')} saved`;
  const failure = report.errors.length > 0 ? formatSaveFailure(report) : null;
  useAnnouncement(title);

  function openWall(month: string | undefined): void {
    // Replaces this screen when the wall is not beneath it.
    router.dismissTo({ pathname: '/wall', params: { month } });
  }

  return (
    <>
      <ScrollContent>
        <View className="flex-row items-center gap-2 pb-1">
          <Icon name="check-circle" size={28} color={colors.level} />
          <AppText variant="headline" role="heading" className="flex-1">
            {title}
          </AppText>
        </View>
        {remainingCount > 0 && (
          <Card className="flex-row flex-wrap items-center py-1 pl-4 pr-1">
            <View className="min-w-40 flex-1 py-2">
              <AppText tone={failure ? 'destructive' : 'foreground'}>
                {failure?.title ?? `${formatCount(remainingCount, 'photo')} left out`}
              </AppText>
              {failure && (
                <AppText variant="caption" tone="secondary">
                  {failure.description}
                </AppText>
              )}
            </View>
            <Button variant="accent" label="Review" onPress={onReview} />
          </Card>
        )}
        {months.map(([month, entries]) => (
          <MonthCard key={month} month={month} entries={entries} onPress={() => openWall(month)} />
        ))}
      </ScrollContent>
      <ScreenFooter>
        <Button label="Show on the wall" onPress={() => openWall(months.at(-1)?.[0])} />
      </ScreenFooter>
    </>
  );
}
