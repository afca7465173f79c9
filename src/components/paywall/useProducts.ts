import { useEffect, useState } from 'react';

import { fetchProducts } from '@/actions/billing/purchases';
import type { Product } from '@/domain/billing/product';
import { useAppContext } from '@/hooks/useAppContext';

type ProductQuery =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'loaded'; products: Product[] };

/** Loads the products on mount. Returns the query and a function that retries it. */
export function useProducts(): [ProductQuery, () => void] {
  const context = useAppContext();
  const [query, setQuery] = useState<ProductQuery>({ status: 'loading' });

  useEffect(() => {
    if (query.status !== 'loading') return;
    void fetchProducts(context).then((products) =>
      setQuery(products ? { status: 'loaded', products } : { status: 'unavailable' }),
    );
  }, [context, query.status]);

  return [query, () => setQuery({ status: 'loading' })];
}
