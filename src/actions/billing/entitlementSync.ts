import { getNextDeadline } from '@/domain/billing/entitlement';
import { addForegroundListener } from '@/services/addForegroundListener';

import type { AppContext } from '../context';
import { reconcileEntitlement } from './reconcileEntitlement';

/** A longer delay overflows `setTimeout`, and a month is longer. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * Reconciles now, on every foreground, on every billing event, at the expiry and at the end of the
 * grace period, until the result is called.
 */
export function startEntitlementSync(context: AppContext): () => void {
  const { services, stores } = context;
  const reconcileInBackground = (): void => void reconcileEntitlement(context);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextDeadline(): void {
    clearTimeout(timer);
    const deadline = getNextDeadline(stores.entitlement.getState().entitlement, Date.now());
    if (deadline === null) return;
    timer = setTimeout(reconcileInBackground, Math.min(deadline - Date.now(), MAX_TIMER_DELAY_MS));
  }

  // Every reconciliation notifies the subscribers, even if the entitlement is unchanged.
  const unsubscribe = stores.entitlement.subscribe(scheduleNextDeadline);
  const removeChangeListener = services.billing.addChangeListener(reconcileInBackground);
  const removeForegroundListener = addForegroundListener(reconcileInBackground);
  reconcileInBackground();

  return () => {
    unsubscribe();
    removeChangeListener();
    removeForegroundListener();
    clearTimeout(timer);
  };
}
