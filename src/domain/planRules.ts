import type { EpochMs, Sitter } from './types';

import { MAX_FREE_CLIENT_COUNT } from '@/config/limits';

type PlanState = Pick<Sitter, 'plan' | 'planExpiresAt'>;

/** `ending` is a subscription that is cancelled but paid until `expiresAt`. */
export type PlanSummary =
  | { status: 'free' | 'lifetime'; expiresAt: null }
  | { status: 'renewing' | 'ending' | 'expired'; expiresAt: EpochMs };

export function hasProAccess({ plan, planExpiresAt }: PlanState, currentTime: EpochMs): boolean {
  if (plan === 'pro_lifetime') return true;
  return plan === 'pro_yearly' && planExpiresAt !== null && currentTime < planExpiresAt;
}

export function canAddClient(
  planState: PlanState,
  clientCount: number,
  currentTime: EpochMs
): boolean {
  return clientCount < MAX_FREE_CLIENT_COUNT || hasProAccess(planState, currentTime);
}

export function summarizePlan(
  planState: PlanState & { willRenew: boolean },
  currentTime: EpochMs
): PlanSummary {
  const { plan, planExpiresAt: expiresAt, willRenew } = planState;
  if (plan === 'pro_lifetime') return { status: 'lifetime', expiresAt: null };
  if (plan === 'free' || expiresAt === null) return { status: 'free', expiresAt: null };
  if (!hasProAccess(planState, currentTime)) return { status: 'expired', expiresAt };
  return { status: willRenew ? 'renewing' : 'ending', expiresAt };
}

export function hasActiveSubscription({ status }: PlanSummary): boolean {
  return status === 'renewing' || status === 'ending';
}
