import { test as baseTest, expect } from '@playwright/test';

const LOOPBACK_URL = /^(data:|blob:|(http|ws):\/\/127\.0\.0\.1[:/])/;

const LIFETIME_PURCHASE = {
  active: true,
  productId: 'niner_lifetime',
  expiresAt: null,
};

const createRecord = data => ({ version: 1, data });

const getInitialStorage = ({ onboarded, access }) => ({
  niner_test_panel: { permission: onboarded ? 'granted' : 'denied' },
  ...(onboarded && {
    '@settings': createRecord({
      haptics: true,
      pilotVoice: true,
      strictness: 'lenient',
      onboarded,
    }),
  }),
  ...(access && {
    '@local_store_purchase': LIFETIME_PURCHASE,
    '@entitlement': createRecord({
      ...LIFETIME_PURCHASE,
      lastCheckedAt: new Date().toISOString(),
    }),
  }),
});

/**
 * Launches the app. `seed` fixes the drill items and the traffic. A reload
 * keeps what the app has stored since.
 */
export const openApp = async (
  page,
  { onboarded = true, access = false, seed = 1 } = {},
) => {
  await page.addInitScript(entries => {
    if (!sessionStorage.getItem('is_seeded')) {
      sessionStorage.setItem('is_seeded', 'true');
      entries.forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }
  }, Object.entries(getInitialStorage({ onboarded, access })));
  await page.goto(`/?fullscreen&seed=${seed}`);
  await expect(page.locator('#app').getByRole('button').first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
};

/**
 * Fails a test on an exception, a request off loopback, or a console error that
 * does not match the `expectedError` option.
 */
export const test = baseTest.extend({
  expectedError: [null, { option: true }],
  page: async ({ page, expectedError }, runTest) => {
    const failures = [];
    const checkUrl = source =>
      LOOPBACK_URL.test(source.url()) || failures.push(source.url());
    page.on('request', checkUrl);
    page.on('websocket', checkUrl);
    page.on('pageerror', error => failures.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !expectedError?.test(message.text())) {
        failures.push(`${message.text()} (${message.location().url})`);
      }
    });
    await runTest(page);
    expect(failures, 'Console errors and remote requests').toEqual([]);
  },
});

export { expect };
