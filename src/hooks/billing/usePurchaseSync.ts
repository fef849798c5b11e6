import { useEffect } from 'react';

import { useBackgroundMutation } from '../useBackgroundMutation';
import { useResumeEffect } from '../useResumeEffect';

import { useDependencies } from '@/providers/DependenciesContext';
import { redeemReceipt, syncPurchases } from '@/services/billing/receiptService';

/** Completes interrupted purchases, and those that the store approves or renews later. */
export function usePurchaseSync(): void {
  const { billing } = useDependencies();
  const startRedemption = useBackgroundMutation(redeemReceipt);

  useResumeEffect(useBackgroundMutation(syncPurchases));
  useEffect(() => billing.addReceiptListener(startRedemption), [billing, startRedemption]);
}
