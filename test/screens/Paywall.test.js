import { screen } from '@testing-library/react-native';
import { STORE_TIMEOUT_MS } from '../../src/services/billing';
import { pressButton, pressControl, renderApp } from '../app/renderApp';
import { advanceTime } from '../fakes/talkButton';

jest.useFakeTimers();

const openPaywall = async options => {
  const { dependencies } = await renderApp({ access: false, ...options });
  await pressButton('Callsigns, Locked');
  return dependencies.billing;
};

test.each([
  ['cancel', /^Purchase cancelled/],
  ['refuse', /^The store refused/],
  ['unreachable', 'Store unavailable, try later'],
  ['slow', 'Store unavailable, try later'],
])(
  'the store outcome "%s" is explained and grants nothing',
  async (outcome, expectedText) => {
    const billing = await openPaywall();
    billing.setOutcome(outcome);
    await pressButton('Buy lifetime access');
    await advanceTime(STORE_TIMEOUT_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Free access')).toBeOnTheScreen();
  },
);

test('without a Billing implementation the store is unavailable', async () => {
  await openPaywall({ billing: undefined });

  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
});

test('a restore with no purchase is explained', async () => {
  await openPaywall();
  await pressButton('Restore purchase');

  expect(screen.getByText(/^No purchase to restore/)).toBeOnTheScreen();
});

test('a restore grants the purchase that the store holds', async () => {
  const billing = await openPaywall();
  await billing.purchase('niner_lifetime');
  await pressButton('Restore purchase');

  expect(screen.getByText('Full access')).toBeOnTheScreen();
});

test('a phone without on-device recognition is warned before a purchase', async () => {
  await openPaywall({ modelStatus: 'unsupported' });

  expect(
    screen.getByText('Voice practice will not work on this phone'),
  ).toBeOnTheScreen();
});

test('a preview returns to the paywall instead of starting', async () => {
  await openPaywall();
  await pressButton('Preview Traffic calls');
  await pressButton('Unlock to start');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('without access, alphabet Practice is locked', async () => {
  await renderApp({ access: false });
  await pressButton(/^Phonetic alphabet,/);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();

  await pressControl('radio', 'Practice');
  expect(
    screen.getByRole('button', { name: 'Unlock to start' }),
  ).toBeOnTheScreen();
});
