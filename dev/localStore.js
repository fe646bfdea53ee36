import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { NO_ENTITLEMENT } from '../src/atc/progress/access';
import { STORE_TIMEOUT_MS } from '../src/services/billing';
import { SYSTEM_CLOCK } from '../src/services/clock';

const PURCHASE_KEY = '@local_store_purchase';
const SLOW_RESPONSE_MS = STORE_TIMEOUT_MS + 5000;
// One day more than the grace period.
const EXPIRED_DAYS_AGO = 4;

const LIFETIME_PRODUCT = {
  id: 'niner_lifetime',
  kind: 'lifetime',
  title: 'Lifetime',
  price: '$39.99',
};
const MONTHLY_PRODUCT = {
  id: 'niner_monthly',
  kind: 'subscription',
  title: 'Monthly',
  price: '$4.99',
  period: 'month',
};
const PRODUCTS = [LIFETIME_PRODUCT, MONTHLY_PRODUCT];

export const STORE_OUTCOMES = [
  'succeed',
  'cancel',
  'refuse',
  'slow',
  'unreachable',
  'expire',
];

const createStoreError = code =>
  Object.assign(new Error(`Local store request failed: ${code}`), { code });

/**
 * A Billing implementation that charges nothing and keeps its purchase in
 * `storage`. An outcome applies to every request until another is set.
 */
export const createLocalStore = ({ storage, clock = SYSTEM_CLOCK }) => {
  let outcome = 'succeed';

  const simulateNetwork = async () => {
    if (outcome === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
      throw createStoreError('timeout');
    }
    if (outcome === 'unreachable') {
      throw createStoreError('unreachable');
    }
  };

  const savePurchase = (product, expiresAt) =>
    storage.setItem(
      PURCHASE_KEY,
      JSON.stringify({ active: true, productId: product.id, expiresAt }),
    );

  const readPurchase = async () =>
    JSON.parse(await storage.getItem(PURCHASE_KEY)) ?? NO_ENTITLEMENT;

  const getEntitlement = async () => {
    await simulateNetwork();
    if (outcome === 'expire' && (await readPurchase()).active) {
      const expiresAt = addDays(clock.getNow(), -EXPIRED_DAYS_AGO);
      await savePurchase(MONTHLY_PRODUCT, expiresAt);
    }
    return readPurchase();
  };

  const purchase = async productId => {
    await simulateNetwork();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (outcome === 'cancel') {
      throw createStoreError('cancelled');
    }
    if (outcome === 'refuse' || !product) {
      throw createStoreError('refused');
    }
    const expiresAt =
      product.kind === 'lifetime' ? null : addMonths(clock.getNow(), 1);
    await savePurchase(product, expiresAt);
    return getEntitlement();
  };

  return {
    getProducts: () => simulateNetwork().then(() => PRODUCTS),
    purchase,
    restore: getEntitlement,
    getEntitlement,
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
    },
  };
};
