import type { DeviceState } from './deviceState';

import { HOUR_MS } from '@/domain/time';
import type { Billing, Product, ProductId, Receipt } from '@/platform/billing';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

interface FakeBillingOptions {
  getCurrentTime: () => number;
  createUuid: () => string;
  storage: KeyValueStorage;
}

const RECEIPTS_KEY = 'fakeBilling.receipts';
const SLOW_STORE_DELAY_MS = 3000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const PRODUCTS: Product[] = [
  { productId: 'visitail.pro.yearly', displayPrice: '$39.99' },
  { productId: 'visitail.pro.lifetime', displayPrice: '$99.99' },
];

/** A store account. Its purchase tokens are the ones that the development server verifies. */
export function createFakeBilling(
  device: DeviceState,
  { getCurrentTime, createUuid, storage }: FakeBillingOptions
): Billing {
  const listeners = new Set<(receipt: Receipt) => void>();

  function assertStoreReachable(): void {
    const { purchase, network } = device.getOutcomes();
    if (purchase === 'offline' || network === 'offline')
      throw new Error(`Scripted outcome: purchase=${purchase}, network=${network}`);
  }

  async function listReceipts(): Promise<Receipt[]> {
    assertStoreReachable();
    return JSON.parse((await storage.getItem(RECEIPTS_KEY)) ?? '[]');
  }

  async function createReceipt(productId: ProductId): Promise<Receipt> {
    const expiry = productId === 'visitail.pro.yearly' ? `:${getCurrentTime() + YEAR_MS}` : '';
    const purchaseToken = `dev:active:${createUuid()}${expiry}`;
    const receipt: Receipt = {
      store: 'google_play',
      productId,
      purchaseToken,
      transactionId: null,
    };
    await storage.setItem(RECEIPTS_KEY, JSON.stringify([...(await listReceipts()), receipt]));
    return receipt;
  }

  /** A pending purchase completes when the scripted outcome changes to `success`. */
  function completeAfterApproval(productId: ProductId): void {
    const unsubscribe = device.store.subscribe(async ({ outcomes }) => {
      if (outcomes.purchase !== 'success') return;
      unsubscribe();
      const receipt = await createReceipt(productId);
      listeners.forEach((listener) => listener(receipt));
    });
  }

  return {
    async getProducts() {
      assertStoreReachable();
      if (device.getOutcomes().network === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS));
      }
      return PRODUCTS;
    },
    async purchase(productId) {
      assertStoreReachable();
      const outcome = device.getOutcomes().purchase;
      if (outcome === 'cancelled') return { status: 'cancelled' };
      if (outcome === 'pending') {
        completeAfterApproval(productId);
        return { status: 'pending' };
      }
      return { status: 'purchased', receipt: await createReceipt(productId) };
    },
    restore: listReceipts,
    async currentEntitlement() {
      const receipts = await listReceipts();
      return (
        receipts.find(({ productId }) => productId === 'visitail.pro.lifetime') ??
        receipts.at(-1) ??
        null
      );
    },
    finishTransaction: async (receipt) =>
      device.recordEvent({ type: 'transaction_finished', receipt }),
    addReceiptListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionSettings: async () =>
      device.recordEvent({ type: 'subscription_settings_opened' }),
  };
}
