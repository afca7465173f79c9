import type { Entitlement } from './entitlement';
import { findPlan, PLAN_NAMES } from './product';
import { FREE_ENTRY_LIMIT } from './quota';

export interface PlanStatus {
  title: string;
  description: string;
}

export function getPlanStatus({ tier, productId, willRenew }: Entitlement): PlanStatus {
  if (tier === 'free') {
    const lapsedPlan = findPlan(productId);
    return {
      title: 'Free',
      description: lapsedPlan
        ? `Your ${lapsedPlan} plan has ended. Every entry is kept.`
        : `Up to ${FREE_ENTRY_LIMIT} entries, for as long as you like`,
    };
  }

  const isCancelled = tier !== 'lifetime' && !willRenew;
  return {
    title: `${tier === 'trial' ? 'Free trial' : PLAN_NAMES[tier]}, active`,
    description: isCancelled
      ? "Won't renew. Everything stays unlocked until this period ends."
      : 'Unlimited entries, widget and sharing',
  };
}
