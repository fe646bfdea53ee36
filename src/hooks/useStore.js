import { useCallback, useEffect, useState } from 'react';
import { useAccess } from '../context/AccessContext';

export const RESTORE_ID = 'restore';

/**
 * Paywall state. `pendingId` is the product id or RESTORE_ID of the request in
 * progress, and `error` is the error code of the last request.
 */
export const useStore = () => {
  const { loadProducts, purchaseProduct, restorePurchase } = useAccess();
  const [catalog, setCatalog] = useState(null);
  const [pendingId, setPendingId] = useState(null);
  const [error, setError] = useState(null);

  const loadCatalog = useCallback(async () => {
    setCatalog(null);
    setError(null);
    setCatalog(await loadProducts());
  }, [loadProducts]);

  useEffect(() => {
    loadCatalog();
  }, [loadCatalog]);

  const trackRequest = async (id, request) => {
    setPendingId(id);
    setError(null);
    setError((await request).error);
    setPendingId(null);
  };

  return {
    catalog,
    pendingId,
    error,
    loadCatalog,
    requestPurchase: id => trackRequest(id, purchaseProduct(id)),
    requestRestore: () => trackRequest(RESTORE_ID, restorePurchase()),
  };
};
