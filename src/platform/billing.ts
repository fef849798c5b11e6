export const PRODUCT_IDS = ['visitail.pro.yearly', 'visitail.pro.lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  productId: ProductId;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
}

export interface Receipt {
  store: 'app_store' | 'google_play';
  productId: ProductId;
  purchaseToken: string;
  transactionId: string | null;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' } | { status: 'cancelled' };

/** The asynchronous methods reject when the store is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId, sitterId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which can prompt for its password. */
  restore(): Promise<Receipt[]>;
  /** Returns the receipt of the best product that the store account owns, without a prompt. */
  currentEntitlement(): Promise<Receipt | null>;
  /** Call only after the server has verified the receipt. */
  finishTransaction(receipt: Receipt): Promise<void>;
  /** Reports purchases that complete outside `purchase`. Returns the unsubscribe function. */
  addReceiptListener(listener: (receipt: Receipt) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
