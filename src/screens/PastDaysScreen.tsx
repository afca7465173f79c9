import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { discardBatch } from '@/actions/pastDays/writeBatch';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { KeyboardAvoidingContent } from '@/components/common/KeyboardAvoidingContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { BatchResult } from '@/components/pastDays/BatchResult';
import { BatchReview } from '@/components/pastDays/BatchReview';
import { useSaveBatch } from '@/components/pastDays/useSaveBatch';
import { hasUnsavedWork, isMeasuring } from '@/domain/pastDays/batch';
import { useAppContext } from '@/hooks/useAppContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompactEditor } from '@/hooks/useIsCompactEditor';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { formatCount } from '@/utils/plural';

/** The count shares the header with the title. */
const MAX_COUNT_FONT_SCALE = 1.3;

export function PastDaysScreen(): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isCompactEditor = useIsCompactEditor();
  const rows = useStore(context.stores.batch, (state) => state.rows);
  const { isSaving, report, startSave, clearReport } = useSaveBatch();
  // The result names the rows that were left out, so leaving it asks only if one has more to lose.
  const shouldConfirmLeave = report ? rows.some(hasUnsavedWork) : rows.length > 0;
  const leaveGuard = useLeaveGuard(shouldConfirmLeave, { isSaving });
  const measuredCount = rows.filter((row) => !isMeasuring(row)).length;

  useEffect(() => {
    if (shouldConfirmLeave) return undefined;
    return navigation.addListener('beforeRemove', () => void discardBatch(context));
  }, [context, navigation, shouldConfirmLeave]);

  function discardAndLeave(): void {
    void discardBatch(context);
    leaveGuard.onConfirm();
  }

  return (
    <Screen>
      <KeyboardAvoidingContent>
        {!isCompactEditor && (
          <ScreenHeader
            title="Add past days"
            leading={
              <IconButton icon="close" label="Close" onPress={isSaving ? undefined : goBack} />
            }
          >
            {measuredCount < rows.length && (
              <AppText
                variant="caption"
                tone="secondary"
                isTabular
                maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
                className="max-w-[38%] pr-3 text-right"
              >
                {measuredCount} of {rows.length} measured
              </AppText>
            )}
          </ScreenHeader>
        )}
        {report && (
          <BatchResult report={report} remainingCount={rows.length} onReview={clearReport} />
        )}
        {!report && <BatchReview rows={rows} isSaving={isSaving} onSave={startSave} />}
      </KeyboardAvoidingContent>
      <ConfirmDialog
        {...leaveGuard}
        title={`Discard ${formatCount(rows.length, 'photo')}?`}
        message="They haven't been added to your journal. Your photo library stays as it is."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={discardAndLeave}
      />
    </Screen>
  );
}
