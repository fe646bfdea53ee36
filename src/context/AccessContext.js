import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useReducer,
} from 'react';
import { getAccessDeadline, hasAccessAt } from '../atc/progress/access';
import { createFailure } from '../services/result';
import { useServices } from './ServicesContext';
import { useRecordValue } from './useRecordValue';

// A longer setTimeout delay overflows its 32-bit argument.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const AccessContext = createContext(null);

const createAccessActions = ({ billing, clock }) => ({
  loadProducts: () => {
    // The paywall shows the entitlement beside the products.
    billing.getEntitlement();
    return billing.getProducts();
  },
  purchaseProduct: billing.purchase,
  restorePurchase: async () => {
    const result = await billing.restore();
    return result.success && !hasAccessAt(result.data, clock.getNow())
      ? createFailure('nothing_to_restore')
      : result;
  },
});

export const AccessProvider = ({ children }) => {
  const { appState, billing, clock, records } = useServices();
  const entitlement = useRecordValue(records.getEntitlement);
  const [clockReadCount, readClock] = useReducer(count => count + 1, 0);
  const hasAccess =
    entitlement !== null && hasAccessAt(entitlement, clock.getNow());

  useEffect(
    () => billing.subscribe(records.saveEntitlement),
    [billing, records],
  );

  useEffect(() => {
    billing.getEntitlement();
    return appState.subscribe(isActive => {
      if (isActive) {
        readClock();
        billing.getEntitlement();
      }
    });
  }, [appState, billing]);

  useEffect(() => {
    if (!hasAccess || entitlement.expiresAt === null) {
      return undefined;
    }
    const remainingMs =
      getAccessDeadline(entitlement) - clock.getNow().getTime();
    const timeoutId = setTimeout(
      readClock,
      Math.min(remainingMs + 1, MAX_TIMEOUT_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [clock, clockReadCount, entitlement, hasAccess]);

  const actions = useMemo(
    () => createAccessActions({ billing, clock }),
    [billing, clock],
  );
  const value = useMemo(
    () => ({ hasAccess, entitlement, ...actions }),
    [hasAccess, entitlement, actions],
  );
  return entitlement && <AccessContext value={value}>{children}</AccessContext>;
};

export const useAccess = () => useContext(AccessContext);
