import * as v from 'valibot';
import { entitlementSchema } from './records/schemas';
import { createFailure, createSuccess } from './result';
import { callWithTimeout } from './timeout';

/**
 * The interface that a store implements. A method rejects when the store cannot
 * be reached; `purchase` also rejects with `error.code` 'cancelled' or 'refused'.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 *
 * @typedef {object} Product
 * @property {string} id
 * @property {'lifetime'|'subscription'} kind
 * @property {string} title
 * @property {string} price Localized, with its currency symbol.
 * @property {string} [period] The billing period of a subscription: 'month'.
 *
 * @typedef {object} Entitlement
 * @property {boolean} active False if nothing was bought or it was refunded.
 * @property {string|null} productId
 * @property {string|null} expiresAt ISO timestamp; null for a lifetime purchase.
 */

export const STORE_TIMEOUT_MS = 10000;

const PURCHASE_ERROR_CODES = ['cancelled', 'refused'];

const getErrorCode = error =>
  PURCHASE_ERROR_CODES.includes(error?.code) ? error.code : 'store_unavailable';

/** Wraps an optional Billing `store` in results and a timeout. */
export const createBillingService = store => {
  const listeners = new Set();
  let grantCount = 0;

  const callStore = async request => {
    if (!store) {
      return createFailure('store_unavailable');
    }
    try {
      return createSuccess(await callWithTimeout(request, STORE_TIMEOUT_MS));
    } catch (error) {
      return createFailure(getErrorCode(error));
    }
  };

  const publishEntitlement = entitlement =>
    listeners.forEach(listener => listener(entitlement));

  const grantEntitlement = response => {
    const entitlement = v.parse(entitlementSchema, response);
    if (entitlement.active) {
      grantCount += 1;
      publishEntitlement(entitlement);
    }
    return entitlement;
  };

  const checkEntitlement = async () => {
    const initialGrantCount = grantCount;
    const entitlement = v.parse(
      entitlementSchema,
      await store.getEntitlement(),
    );
    // A response is stale if a purchase or restore completed in the meantime.
    if (grantCount === initialGrantCount) {
      publishEntitlement(entitlement);
    }
    return entitlement;
  };

  return {
    getProducts: () => callStore(() => store.getProducts()),
    purchase: productId =>
      callStore(() => store.purchase(productId).then(grantEntitlement)),
    restore: () => callStore(() => store.restore().then(grantEntitlement)),
    getEntitlement: () => callStore(checkEntitlement),
    /** `listener` receives each entitlement to cache, even after a timeout. */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
