import type { EpochMs, Sitter } from './types';

import { MAX_FREE_CLIENT_COUNT } from '@/config/limits';

type PlanState = Pick<Sitter, 'plan' | 'planExpiresAt'>;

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
