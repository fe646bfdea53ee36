import { NO_ENTITLEMENT } from '../../src/atc/progress/access';
import {
  createBillingService,
  STORE_TIMEOUT_MS,
} from '../../src/services/billing';
import { createFakeBilling } from '../fakes/fakeBilling';
import { LIFETIME_ENTITLEMENT } from './records/recordsFixture';

const METHODS = ['getProducts', 'purchase', 'restore', 'getEntitlement'];

jest.useFakeTimers();

const createBilling = (storeOverrides = {}) => {
  const store = { ...createFakeBilling(), ...storeOverrides };
  const billing = createBillingService(store);
  const listener = jest.fn();
  billing.subscribe(listener);
  return { store, billing, listener };
};

const resolveAfter = (delayMs, value) =>
  new Promise(resolve => setTimeout(resolve, delayMs, value));

test.each(METHODS)('%s fails when there is no store', async method => {
  expect((await createBillingService()[method]()).error).toBe(
    'store_unavailable',
  );
});

test.each(METHODS)('%s times out when the store is slow', async method => {
  const { store, billing } = createBilling();
  store.setOutcome('slow');
  const request = billing[method]();
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  expect((await request).error).toBe('store_unavailable');
});

test.each([
  ['cancel', 'cancelled'],
  ['refuse', 'refused'],
  ['unreachable', 'store_unavailable'],
])(
  'a purchase with outcome %s fails with %s and grants nothing',
  async (outcome, expectedError) => {
    const { store, billing, listener } = createBilling();
    store.setOutcome(outcome);

    expect((await billing.purchase('niner_lifetime')).error).toBe(
      expectedError,
    );
    expect(listener).not.toHaveBeenCalled();
  },
);

test('a purchase that completes after the timeout is granted', async () => {
  const { billing, listener } = createBilling({
    purchase: () => resolveAfter(6 * STORE_TIMEOUT_MS, LIFETIME_ENTITLEMENT),
  });
  billing.purchase('niner_lifetime');
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledWith(LIFETIME_ENTITLEMENT);
});

test('a check that started before a purchase does not revoke it', async () => {
  const { billing, listener } = createBilling({
    purchase: async () => LIFETIME_ENTITLEMENT,
    getEntitlement: () => resolveAfter(1000, NO_ENTITLEMENT),
  });
  billing.getEntitlement();
  billing.purchase('niner_lifetime');
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[LIFETIME_ENTITLEMENT]]);
});

test('a malformed response to a check revokes nothing', async () => {
  const { billing, listener } = createBilling({
    getEntitlement: async () => ({}),
  });
  await billing.getEntitlement();

  expect(listener).not.toHaveBeenCalled();
});

test('a restore that finds no purchase revokes nothing', async () => {
  const { billing, listener } = createBilling();
  await billing.restore();

  expect(listener).not.toHaveBeenCalled();
});
