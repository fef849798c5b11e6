import { fetchProducts, requestPurchase, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';

import { PRODUCT_IDS, type ProductId, type Receipt } from '@/platform/billing';

export const YEARLY_PRODUCT_ID: ProductId = 'visitail.pro.yearly';
export const LIFETIME_PRODUCT_ID: ProductId = 'visitail.pro.lifetime';

/** Returns null unless `purchase` is a completed purchase of one of `PRODUCT_IDS`. */
export function createReceipt(purchase: Purchase): Receipt | null {
  const { purchaseState, purchaseToken } = purchase;
  const productId = PRODUCT_IDS.find((id) => id === purchase.productId);
  if (!productId || !purchaseToken || purchaseState !== 'purchased') return null;
  if (Platform.OS === 'android') {
    return { store: 'google_play', productId, purchaseToken, transactionId: null };
  }
  return { store: 'app_store', productId, purchaseToken, transactionId: purchase.id };
}

/** Selects the base plan, whose price the paywall shows, rather than a promotional offer. */
async function fetchBasePlanOfferToken(sku: ProductId): Promise<string> {
  const products = await fetchProducts({ skus: [sku], type: 'subs' });
  const offerToken = products?.[0]?.subscriptionOffers?.find(
    (offer) => offer.id === offer.basePlanIdAndroid
  )?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play returned no base plan for sku=${sku}`);
  return offerToken;
}

/** Opens the store's payment sheet. The outcome arrives through expo-iap's listeners. */
export async function startPurchase(sku: ProductId, sitterId: string): Promise<void> {
  const apple = { sku, appAccountToken: sitterId };
  const google = { skus: [sku], obfuscatedAccountId: sitterId };
  if (sku === LIFETIME_PRODUCT_ID) {
    await requestPurchase({ type: 'in-app', request: { apple, google } });
  } else if (Platform.OS === 'android') {
    const subscriptionOffers = [{ sku, offerToken: await fetchBasePlanOfferToken(sku) }];
    await requestPurchase({ type: 'subs', request: { google: { ...google, subscriptionOffers } } });
  } else {
    await requestPurchase({ type: 'subs', request: { apple } });
  }
}
