import { act, renderHook } from '@testing-library/react-native';
import { AccessProvider, useAccess } from '../../src/context/AccessContext';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { createServices } from '../../src/services/createServices';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { advanceTime } from '../fakes/talkButton';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

jest.useFakeTimers();

let dependencies;

beforeEach(() => {
  dependencies = createFakeDependencies();
});

const renderAccess = async () => {
  const services = createServices(dependencies);
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <AccessProvider>{children}</AccessProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(useAccess, { wrapper });
  await advanceTime(0);
  return result;
};

const renderWithPurchase = async productId => {
  const access = await renderAccess();
  await act(() => access.current.purchaseProduct(productId));
  return access;
};

test.each(['unreachable', 'slow'])(
  'a purchase survives a launch with the store %s',
  async outcome => {
    await renderWithPurchase('niner_lifetime');
    dependencies.billing.setOutcome(outcome);
    const access = await renderAccess();
    await advanceTime(60000);

    expect(access.current.hasAccess).toBe(true);
  },
);

test('access ends three days after expiry while the app is open', async () => {
  const access = await renderWithPurchase('niner_monthly');
  const { expiresAt } = access.current.entitlement;

  await advanceTime(Date.parse(expiresAt) + THREE_DAYS_MS - Date.now());
  expect(access.current.hasAccess).toBe(true);

  await advanceTime(1);
  expect(access.current.hasAccess).toBe(false);
});

test('a return to the foreground checks the store', async () => {
  const access = await renderWithPurchase('niner_monthly');
  dependencies.billing.setOutcome('expire');
  await act(async () => dependencies.appState.emit('change', 'active'));

  expect(access.current.hasAccess).toBe(false);
});

test('restore grants a purchase that was made on another device', async () => {
  const access = await renderAccess();
  await dependencies.billing.purchase('niner_lifetime');
  await act(access.current.restorePurchase);

  expect(access.current.hasAccess).toBe(true);
});

test('restore fails when the subscription has lapsed', async () => {
  dependencies.billing.setOutcome('expire');
  const access = await renderWithPurchase('niner_monthly');

  expect((await act(access.current.restorePurchase)).error).toBe(
    'nothing_to_restore',
  );
});
