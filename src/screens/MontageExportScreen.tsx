import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedTabs } from '@/components/browsing/SegmentedTabs';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatusMessage } from '@/components/common/StatusMessage';
import { ExportImage } from '@/components/montage/export/ExportImage';
import { ExportProgress } from '@/components/montage/export/ExportProgress';
import { useMontageExport } from '@/components/montage/export/useMontageExport';
import { formatMonthAndYear } from '@/domain/calendar/dateFormat';
import { selectDailyEntries } from '@/domain/montage/days';
import {
  getExportPeriod,
  MONTAGE_FORMATS,
  MONTAGE_SIZES,
  type MontageFormat,
} from '@/domain/montage/exportFormats';
import { parseMonth } from '@/domain/montage/navigation';
import { useEntries } from '@/hooks/useEntries';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsPaid } from '@/hooks/useIsPaid';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useToday } from '@/hooks/useToday';
import { useViewport } from '@/hooks/useViewport';
import { LOCKED_HINT } from '@/messages/billingMessages';

const FORMAT_LABELS: Record<MontageFormat, string> = {
  poster: 'Poster',
  panorama: 'Panorama',
  wallpaper: 'Wallpaper',
};
const TABS = MONTAGE_FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] }));

export function MontageExportScreen(): ReactElement {
  const router = useRouter();
  const parameters = useLocalSearchParams();
  const entries = useEntries();
  const today = useToday();
  const isPaid = useIsPaid();
  const goBack = useGoBack();
  const { isLandscape } = useViewport();
  const [bounds, handleLayout] = useLayoutSize();
  const { progress, startExport, cancelExport } = useMontageExport();

  const month = parseMonth(parameters.month, entries, today);
  const format = MONTAGE_FORMATS.find((value) => value === parameters.format) ?? 'poster';
  const period = getExportPeriod(format, month);
  const periodText = format === 'poster' ? period : formatMonthAndYear(month);
  const hasEntries = selectDailyEntries(entries, period).length > 0;
  const { width, height } = MONTAGE_SIZES[format];
  const formatName = FORMAT_LABELS[format].toLowerCase();

  function selectFormat(selectedFormat: MontageFormat): void {
    cancelExport();
    router.setParams({ format: selectedFormat });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Export"
        leading={<IconButton icon="close" label="Close" onPress={goBack} />}
      />
      <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        <View testID="export-image-area" className="mx-4 mb-4 flex-1" onLayout={handleLayout}>
          <View className="absolute inset-0 items-center justify-center">
            {!hasEntries && (
              <StatusMessage
                icon="calendar-blank-outline"
                title={`No horizons in ${periodText}`}
                description="Close this screen and choose a month with photos."
              />
            )}
            {hasEntries && bounds && (
              <ExportImage
                key={format}
                format={format}
                subject={{ entries, month, today }}
                bounds={bounds}
                isExporting={progress !== null}
                label={`${FORMAT_LABELS[format]} of ${periodText}`}
              />
            )}
          </View>
        </View>
        <View className={isLandscape ? 'w-96 justify-end' : undefined}>
          <ScreenFooter>
            <AppText variant="caption" tone="secondary" className="text-center">
              {periodText} · {width}&nbsp;×&nbsp;{height}&nbsp;px
            </AppText>
            <View className="mb-1">
              <SegmentedTabs tabs={TABS} selectedValue={format} onSelect={selectFormat} />
            </View>
            {progress === null ? (
              <Button
                icon={isPaid ? 'export-variant' : 'lock-outline'}
                label={`Share ${formatName}`}
                hint={isPaid ? undefined : LOCKED_HINT}
                isDisabled={!hasEntries}
                onPress={() => startExport(format, month)}
              />
            ) : (
              <ExportProgress
                title={`Drawing your ${formatName}…`}
                fraction={progress}
                onCancel={cancelExport}
              />
            )}
          </ScreenFooter>
        </View>
      </View>
    </Screen>
  );
}
