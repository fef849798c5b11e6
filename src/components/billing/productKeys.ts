import type { ProductId } from '@/platform/billing';

/** Each product's key below `billing.products` in the string tables. */
export const PRODUCT_KEYS: Record<ProductId, 'yearly' | 'lifetime'> = {
  'visitail.pro.yearly': 'yearly',
  'visitail.pro.lifetime': 'lifetime',
};
