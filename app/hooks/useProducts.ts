import { useEffect, useState } from 'react';

import type { Product } from '@/interfaces/billing.interface';
import { useStores } from '@/providers/DataContext';

export type ProductsState = { status: 'loading' | 'unavailable' } | { status: 'loaded'; products: Product[] };

/** Returns the store's products and a function that loads them again. Each load also verifies the entitlement. */
export function useProducts(): [ProductsState, () => void] {
  const { entitlement } = useStores();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    void entitlement.verifyEntitlement();
    entitlement.loadProducts().then(
      (products) =>
        setState(products.length > 0 ? { status: 'loaded', products } : { status: 'unavailable' }),
      () => setState({ status: 'unavailable' }),
    );
  }, [entitlement, isLoading]);

  return [state, () => setState({ status: 'loading' })];
}
