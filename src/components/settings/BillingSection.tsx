import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { openManageSubscriptions } from '@/actions/billing/purchases';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePendingPlan } from '@/hooks/usePendingPlan';
import { usePurchases } from '@/hooks/usePurchases';

import { PlanCard } from './PlanCard';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function BillingSection(): ReactElement {
  const context = useAppContext();
  const router = useRouter();
  const entitlement = useEntitlement();
  const pendingPlan = usePendingPlan();
  const { activeOperation, startRestore } = usePurchases();
  const manageTask = useAsyncTask(
    'openManageSubscriptions',
    "Your subscriptions couldn't be opened",
  );

  return (
    <>
      <PlanCard entitlement={entitlement} pendingPlan={pendingPlan} />
      <SettingsGroup>
        {entitlement.tier !== 'lifetime' && (
          <SettingsRow
            icon="arrow-up-circle-outline"
            label="Upgrade"
            onPress={() => router.navigate('/paywall')}
          />
        )}
        <SettingsRow
          icon="restore"
          label="Restore purchases"
          isLoading={activeOperation === 'restore'}
          isDisabled={activeOperation === 'purchase'}
          onPress={startRestore}
        />
        <SettingsRow
          icon="credit-card-outline"
          label="Manage subscription"
          isLoading={manageTask.isRunning}
          onPress={() => void manageTask.runTask(() => openManageSubscriptions(context))}
        />
      </SettingsGroup>
    </>
  );
}
