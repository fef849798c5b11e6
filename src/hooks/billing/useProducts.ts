import { useState } from 'react';

import { useAccountMutation } from '../useAccountMutation';
import { useResumeEffect } from '../useResumeEffect';

import type { Product } from '@/platform/billing';
import { fetchProducts } from '@/services/billing/purchaseService';

interface Products {
  /** Empty until the store has answered. A later failure keeps the last prices. */
  products: Product[];
  isLoading: boolean;
  loadProducts: () => void;
}

/** Not a query: every mutation invalidates every query, which would call the store each time. */
export function useProducts(): Products {
  const [products, setProducts] = useState<Product[]>([]);
  const request = useAccountMutation(fetchProducts, {
    meta: { handlesError: true },
    onSuccess: (fetchedProducts) => setProducts(fetchedProducts),
  });
  useResumeEffect(request.mutate);

  return { products, isLoading: request.isIdle || request.isPending, loadProducts: request.mutate };
}
