import { redeemQueuedReceipts, redeemReceipt, type ReceiptOutcome } from './receiptService';
import type { AccountScope } from '../accountScope';
import { runWithTimeout } from '../runWithTimeout';

import { REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import type { Product, ProductId } from '@/platform/billing';

export type PurchaseOutcome = ReceiptOutcome | 'cancelled' | 'store_failed' | 'nothing_to_restore';

/** With several receipts, the first of these outcomes that occurred is reported. */
const OUTCOME_PRIORITY: ReceiptOutcome[] = [
  'activated',
  'verification_delayed',
  'pending',
  'other_account',
  'inactive',
  'invalid',
];

function selectOutcome(outcomes: ReceiptOutcome[]): PurchaseOutcome {
  return OUTCOME_PRIORITY.find((outcome) => outcomes.includes(outcome)) ?? 'nothing_to_restore';
}

function logStoreFailure(error: unknown): null {
  console.warn('The store request failed', error);
  return null;
}

/** Rejects when the store is unreachable. */
export function fetchProducts({ billing }: AccountScope): Promise<Product[]> {
  return runWithTimeout(billing.getProducts(), REQUEST_TIMEOUT_MS);
}

export async function purchaseProduct(
  scope: AccountScope,
  productId: ProductId
): Promise<PurchaseOutcome> {
  const result = await scope.billing.purchase(productId, scope.sitterId).catch(logStoreFailure);
  if (!result) return 'store_failed';
  return result.status === 'purchased' ? await redeemReceipt(scope, result.receipt) : result.status;
}

export async function restorePurchases(scope: AccountScope): Promise<PurchaseOutcome> {
  const receipts = await scope.billing.restore().catch(logStoreFailure);
  if (!receipts) return 'store_failed';
  return selectOutcome(await Promise.all(receipts.map((receipt) => redeemReceipt(scope, receipt))));
}

export async function retryVerification(scope: AccountScope): Promise<PurchaseOutcome> {
  return selectOutcome(await redeemQueuedReceipts(scope));
}
