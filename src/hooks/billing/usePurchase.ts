import { useState } from 'react';

import { usePlan } from './usePlan';
import { useAccountMutation } from '../useAccountMutation';

import { hasActiveSubscription } from '@/domain/planRules';
import type { ProductId } from '@/platform/billing';
import {
  purchaseProduct,
  restorePurchases,
  retryVerification,
  type PurchaseOutcome,
} from '@/services/billing/purchaseService';

export type PurchaseNotice = Exclude<PurchaseOutcome, 'activated'>;

export interface Purchase {
  /** Also true when a pending or delayed purchase completes in the background. */
  isComplete: boolean;
  /** The sitter had the yearly plan on arrival, so only the lifetime plan is for sale. */
  isUpgrade: boolean;
  /** The store renews the yearly plan even after the lifetime plan is bought. */
  hasRenewingSubscription: boolean;
  isBusy: boolean;
  isRestoring: boolean;
  notice: PurchaseNotice | null;
  buyProduct: (productId: ProductId) => Promise<unknown>;
  restoreProducts: () => Promise<unknown>;
  verifyAgain: () => Promise<unknown>;
}

export function usePurchase(): Purchase {
  const plan = usePlan();
  const [initialPlan] = useState(plan);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const options = {
    onMutate: () => setOutcome(null),
    onSuccess: (result: PurchaseOutcome) => setOutcome(result),
  };
  const purchase = useAccountMutation(purchaseProduct, options);
  const restoration = useAccountMutation(restorePurchases, options);
  const verification = useAccountMutation(retryVerification, options);

  function getNotice(): PurchaseNotice | null {
    if (outcome === 'pending') return outcome;
    // The receipt queue decides this state, so that it outlasts the screen and a restart.
    if (plan.isAwaitingVerification && !purchase.isPending) return 'verification_delayed';
    return outcome === 'activated' || outcome === 'verification_delayed' ? null : outcome;
  }

  return {
    isComplete:
      plan.status === 'lifetime' || (plan.isPro && (outcome === 'activated' || !initialPlan.isPro)),
    isUpgrade: hasActiveSubscription(initialPlan),
    hasRenewingSubscription: initialPlan.status === 'renewing',
    isBusy: purchase.isPending || restoration.isPending || verification.isPending,
    isRestoring: restoration.isPending,
    notice: getNotice(),
    buyProduct: purchase.mutateAsync,
    restoreProducts: restoration.mutateAsync,
    verifyAgain: verification.mutateAsync,
  };
}
