import { storeEntitlement } from '../account/accountRecords';
import { runAccountTask } from '../account/runAccountTask';
import type { AccountScope } from '../accountScope';

import { ApiError } from '@/api/apiError';
import { verifyEntitlement, type ErrorCode } from '@/api/generated';
import {
  dequeueReceipt,
  enqueueReceipt,
  listQueuedReceipts,
  markReceiptVerified,
} from '@/database/queries/entitlementQueries';
import type { Receipt } from '@/platform/billing';
import { isActiveScope } from '@/store/sessionStore';

/** `inactive` is a real purchase that has expired or was refunded. */
export type ReceiptOutcome =
  'activated' | 'inactive' | 'pending' | 'verification_delayed' | 'other_account' | 'invalid';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, ReceiptOutcome>> = {
  purchase_pending: 'pending',
  purchase_expired: 'inactive',
  purchase_refunded: 'inactive',
  purchase_owned_by_other_account: 'other_account',
  invalid_receipt: 'invalid',
  invalid_request: 'invalid',
};

/** The purchase that each session last took from `currentEntitlement`. */
const checkedPurchaseIds = new WeakMap<AccountScope, string>();

async function verifyReceipt(
  scope: AccountScope,
  { store, productId, purchaseToken }: Receipt
): Promise<ReceiptOutcome> {
  try {
    const body = { store, productId, purchaseToken };
    const { data: entitlement } = await verifyEntitlement({ client: scope.apiClient, body });
    if (isActiveScope(scope)) storeEntitlement(scope.database, entitlement);
    return 'activated';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return (error.code && OUTCOMES_BY_ERROR_CODE[error.code]) ?? 'verification_delayed';
  }
}

/** The receipt stays queued on a failure: Google Play refunds a purchase left unfinished. */
async function finishReceipt(scope: AccountScope, receipt: Receipt): Promise<void> {
  markReceiptVerified(scope.database, receipt);
  try {
    await scope.billing.finishTransaction(receipt);
  } catch (error) {
    console.warn(`finishTransaction failed for productId=${receipt.productId}`, error);
    return;
  }
  if (isActiveScope(scope)) dequeueReceipt(scope.database, receipt);
}

/** Queues the receipt, then verifies it. Without a final answer it stays for `syncPurchases`. */
export async function redeemReceipt(
  scope: AccountScope,
  receipt: Receipt
): Promise<ReceiptOutcome> {
  // The store reports an unfinished transaction again in the next session.
  if (!isActiveScope(scope)) return 'verification_delayed';
  enqueueReceipt(scope.database, receipt);

  const outcome = await runAccountTask(scope, () => verifyReceipt(scope, receipt));
  if (!isActiveScope(scope)) return outcome;
  if (outcome === 'activated' || outcome === 'inactive') await finishReceipt(scope, receipt);
  if (outcome === 'other_account' || outcome === 'invalid') dequeueReceipt(scope.database, receipt);
  return outcome;
}

export function redeemQueuedReceipts(scope: AccountScope): Promise<ReceiptOutcome[]> {
  return Promise.all(
    listQueuedReceipts(scope.database).map((receipt) => redeemReceipt(scope, receipt))
  );
}

/**
 * Completes the queued receipts, then a purchase that the store completed while the app was not
 * running. That one is verified once a session, since verifications are rate-limited.
 */
export async function syncPurchases(scope: AccountScope): Promise<void> {
  await redeemQueuedReceipts(scope);

  // The store is unreachable whenever the phone is offline; the next sync asks again.
  const receipt = await scope.billing.currentEntitlement().catch(() => null);
  if (!receipt) return;
  const purchaseId = receipt.transactionId ?? receipt.purchaseToken;
  if (checkedPurchaseIds.get(scope) === purchaseId) return;
  await redeemReceipt(scope, receipt);
  checkedPurchaseIds.set(scope, purchaseId);
}
