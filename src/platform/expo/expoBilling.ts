import Constants from 'expo-constants';
import * as Iap from 'expo-iap';

import { getErrorCode } from './getErrorCode';
import {
  createReceipt,
  LIFETIME_PRODUCT_ID,
  startPurchase,
  YEARLY_PRODUCT_ID,
} from './storePurchases';

import {
  PRODUCT_IDS,
  type Billing,
  type ProductId,
  type PurchaseResult,
  type Receipt,
} from '@/platform/billing';

/** Does nothing while connected. Google Play can drop the connection between any two calls. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
}

async function fetchOwnedPurchases(): Promise<Iap.Purchase[]> {
  await connectToStore();
  return await Iap.getAvailablePurchases();
}

async function fetchOwnedReceipts(): Promise<Receipt[]> {
  const purchases = await fetchOwnedPurchases();
  return purchases.flatMap((purchase) => createReceipt(purchase) ?? []);
}

/** The App Store can sign one transaction several times, so its token is not an identifier. */
function matchesReceipt(purchase: Iap.Purchase, receipt: Receipt): boolean {
  return receipt.store === 'app_store'
    ? purchase.id === receipt.transactionId
    : purchase.purchaseToken === receipt.purchaseToken;
}

function convertPurchase(purchase: Iap.Purchase): PurchaseResult {
  const receipt = createReceipt(purchase);
  return receipt ? { status: 'purchased', receipt } : { status: 'pending' };
}

async function convertPurchaseError(error: unknown, productId: ProductId): Promise<PurchaseResult> {
  const code = getErrorCode(error);
  if (code === Iap.ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) {
    return { status: 'pending' };
  }
  if (code === Iap.ErrorCode.AlreadyOwned) {
    const ownedPurchases = await fetchOwnedPurchases();
    const ownedPurchase = ownedPurchases.find((purchase) => purchase.productId === productId);
    if (ownedPurchase) return convertPurchase(ownedPurchase);
  }
  throw new Error(`Purchase of productId=${productId} failed with code=${code}`, { cause: error });
}

/** Call once, at startup: the App Store replays unfinished transactions on the first connection. */
export function createExpoBilling(): Billing {
  const receiptListeners = new Set<(receipt: Receipt) => void>();
  let unfinishedPurchases: Iap.Purchase[] = [];
  let activeRequest: {
    productId: ProductId;
    resolve: (purchase: Iap.Purchase) => void;
    reject: (error: unknown) => void;
  } | null = null;

  function handlePurchaseUpdate(purchase: Iap.Purchase): void {
    unfinishedPurchases = [...unfinishedPurchases.filter(({ id }) => id !== purchase.id), purchase];
    if (activeRequest?.productId === purchase.productId) {
      activeRequest.resolve(purchase);
      activeRequest = null;
      return;
    }
    const receipt = createReceipt(purchase);
    if (receipt) receiptListeners.forEach((listener) => listener(receipt));
  }

  // Buying an owned product on iOS repeats its transaction. With deduplication, that purchase
  // would never settle.
  Iap.purchaseUpdatedListener(handlePurchaseUpdate, { dedupeTransactionIOS: false });
  Iap.purchaseErrorListener((error) => activeRequest?.reject(error));

  return {
    async getProducts() {
      await connectToStore();
      const products = await Iap.fetchProducts({ skus: [...PRODUCT_IDS], type: 'all' });
      return PRODUCT_IDS.flatMap((productId) => {
        const displayPrice = products?.find(
          (product) => product.id === productId && product.displayPrice
        )?.displayPrice;
        return displayPrice ? { productId, displayPrice } : [];
      });
    },

    async purchase(productId, sitterId) {
      await connectToStore();
      if (activeRequest) {
        throw new Error(`A purchase of productId=${activeRequest.productId} is in progress`);
      }
      const outcome = new Promise<Iap.Purchase>((resolve, reject) => {
        activeRequest = { productId, resolve, reject };
        startPurchase(productId, sitterId).catch(reject);
      });
      try {
        return convertPurchase(await outcome);
      } catch (error) {
        activeRequest = null;
        return await convertPurchaseError(error, productId);
      }
    },

    async restore() {
      await connectToStore();
      await Iap.restorePurchases();
      return await fetchOwnedReceipts();
    },

    async currentEntitlement() {
      const receipts = await fetchOwnedReceipts();
      const lifetimeReceipt = receipts.find(({ productId }) => productId === LIFETIME_PRODUCT_ID);
      return lifetimeReceipt ?? receipts[0] ?? null;
    },

    async finishTransaction(receipt) {
      // The owned purchases omit an expired subscription, which iOS replays until it is finished.
      const candidates = [...(await fetchOwnedPurchases()), ...unfinishedPurchases];
      const purchase = candidates.find((candidate) => matchesReceipt(candidate, receipt));
      if (!purchase) return;
      const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
      if (!isAcknowledged) await Iap.finishTransaction({ purchase, isConsumable: false });
      unfinishedPurchases = unfinishedPurchases.filter((other) => !matchesReceipt(other, receipt));
    },

    addReceiptListener(listener) {
      receiptListeners.add(listener);
      // A transaction can arrive before an account is signed in to receive it.
      for (const purchase of unfinishedPurchases) {
        const receipt = createReceipt(purchase);
        if (receipt) listener(receipt);
      }
      return () => void receiptListeners.delete(listener);
    },

    async openSubscriptionSettings() {
      await Iap.deepLinkToSubscriptions({
        skuAndroid: YEARLY_PRODUCT_ID,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
