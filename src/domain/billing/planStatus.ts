import { formatFullDate } from '../calendar/dateFormat';
import { toEntryDate } from '../calendar/entryDate';
import type { Entitlement } from './entitlement';
import { findPlan, type Plan, PLAN_NAMES } from './product';
import { FREE_ENTRY_LIMIT } from './quota';

export interface PlanStatus {
  title: string;
  description: string;
  /** Something that the user is waiting for or must act on. */
  notice: string | null;
}

function getTitle({ tier }: Entitlement): string {
  if (tier === 'free') return 'Free';
  return `${tier === 'trial' ? 'Free trial' : PLAN_NAMES[tier]}, active`;
}

function getFreeDescription({ productId, isUnconfirmed }: Entitlement): string {
  const lapsedPlan = findPlan(productId);
  if (!lapsedPlan) return `Up to ${FREE_ENTRY_LIMIT} entries, for as long as you like`;
  return isUnconfirmed
    ? `Your ${lapsedPlan} plan could not be confirmed. Go online to unlock it. Every entry is kept.`
    : `Your ${lapsedPlan} plan has ended. Every entry is kept.`;
}

function formatExpiry({ expiresAt, hasExactExpiry }: Entitlement): string | null {
  if (expiresAt === null || !hasExactExpiry) return null;
  return formatFullDate(toEntryDate(new Date(expiresAt)));
}

function getDescription(entitlement: Entitlement): string {
  const { tier, productId, willRenew } = entitlement;
  if (tier === 'free') return getFreeDescription(entitlement);

  const endDate = formatExpiry(entitlement);
  if (tier !== 'lifetime' && !willRenew) {
    return `Won't renew. Everything stays unlocked until ${endDate ?? 'this period ends'}.`;
  }
  if (tier === 'trial') {
    const ending = endDate ? `ends on ${endDate}` : 'ends';
    return `Your ${findPlan(productId)} plan starts when the trial ${ending}.`;
  }
  return 'Unlimited entries, widget, sharing and exports';
}

function getNotice({ tier, willRenew }: Entitlement, pendingPlan: Plan | null): string | null {
  if (pendingPlan) {
    return `${PLAN_NAMES[pendingPlan]} purchase pending. It starts once it is approved or paid.`;
  }
  return tier === 'lifetime' && willRenew
    ? 'Your subscription still renews. Cancel it under Manage subscription.'
    : null;
}

export function getPlanStatus(
  entitlement: Entitlement,
  pendingPlan: Plan | null = null,
): PlanStatus {
  return {
    title: getTitle(entitlement),
    description: getDescription(entitlement),
    notice: getNotice(entitlement, pendingPlan),
  };
}
