import { useEffect } from 'react';
import { useStore } from 'zustand';

import { startEntryAnalysis } from '@/actions/analyzeEntries';
import { startEntitlementSync } from '@/actions/billing/entitlementSync';
import type { AppContext } from '@/actions/context';
import { launchApp, runMaintenance } from '@/actions/launch/launchApp';
import { startWidgetSync } from '@/actions/publishWidget';
import { startReminderSync } from '@/actions/reminder';

/** Maintenance lists every stored file synchronously, so it waits for the first screen. */
const MAINTENANCE_DELAY_MS = 500;

/** Loads the journal, and keeps the entitlement, the widget and the reminder up to date. */
export function useLaunch(context: AppContext): void {
  const isReady = useStore(context.stores.launch, (state) => state.status === 'ready');

  useEffect(() => {
    void launchApp(context);
    // When Android recreates the activity, the next `App` resumes these from their persisted state.
    return () => {
      context.stores.batch.getState().abortMeasuring();
      context.stores.draft.getState().analysisController?.abort();
    };
  }, [context]);

  useEffect(() => {
    if (!isReady) return undefined;
    const stopEntitlementSync = startEntitlementSync(context);
    const stopWidgetSync = startWidgetSync(context);
    const stopReminderSync = startReminderSync(context);
    const stopEntryAnalysis = startEntryAnalysis(context);
    const timer = setTimeout(() => void runMaintenance(context), MAINTENANCE_DELAY_MS);
    return () => {
      stopEntitlementSync();
      stopWidgetSync();
      stopReminderSync();
      stopEntryAnalysis();
      clearTimeout(timer);
    };
  }, [context, isReady]);
}
