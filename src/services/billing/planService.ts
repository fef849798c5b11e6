import type { AccountScope } from '../accountScope';

import { findEntitlement, hasUnverifiedReceipt } from '@/database/queries/entitlementQueries';
import { getSitter } from '@/database/queries/sitterQueries';
import type { Sitter } from '@/domain/types';

interface PlanDetails extends Pick<Sitter, 'plan' | 'planExpiresAt'> {
  willRenew: boolean;
  isAwaitingVerification: boolean;
}

export function readPlanDetails({ database }: AccountScope): PlanDetails {
  const { plan, planExpiresAt } = getSitter(database);
  return {
    plan,
    planExpiresAt,
    willRenew: findEntitlement(database)?.willRenew ?? false,
    isAwaitingVerification: hasUnverifiedReceipt(database),
  };
}
