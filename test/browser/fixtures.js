import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { Metrics } from '../../src/theme/Metrics';

const LOOPBACK_URL = /^(data:|blob:|(http|ws):\/\/127\.0\.0\.1[:/])/;
const SERIOUS_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  ':is(button, a, input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]):not(#panel *, [aria-hidden=true], [aria-hidden=true] *)';

const LIFETIME_PURCHASE = {
  active: true,
  productId: 'niner_lifetime',
  expiresAt: null,
};

const createRecord = data => ({ version: 1, data });

const getInitialStorage = ({ onboarded, access, preferences, panel }) => ({
  niner_test_panel: { ...(onboarded && { permission: 'granted' }), ...panel },
  ...(onboarded && {
    '@settings': createRecord({
      haptics: true,
      pilotVoice: true,
      strictness: 'lenient',
      onboarded,
      ...preferences,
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
 * Launches the app. `panel` holds test panel values, and `seed` fixes the drill
 * items and the traffic. A reload keeps what the app has stored since.
 */
export const openApp = async (
  page,
  { onboarded = true, seed = 1, ...options } = {},
) => {
  await page.addInitScript(entries => {
    if (!sessionStorage.getItem('is_seeded')) {
      sessionStorage.setItem('is_seeded', 'true');
      entries.forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }
  }, Object.entries(getInitialStorage({ onboarded, ...options })));
  await page.goto(`/?fullscreen&seed=${seed}`);
  await expect(page.locator('#app').getByRole('button').first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
};

/** Says `text` through the test panel, and resolves after the release. */
export const speakLine = async (page, text) => {
  const form = page.locator('#panel form');
  await form.getByRole('textbox').fill(text);
  await form.getByRole('textbox').press('Enter');
  await page.evaluate(() => window.scrollTo(0, 0));
  await page.waitForFunction(
    () => document.querySelector('#panel form').ariaBusy === 'false',
  );
};

/** Chooses `optionLabel` in a field of the test panel, even while it is folded. */
export const setPanelField = (page, label, optionLabel) =>
  page
    .locator('#panel')
    .getByLabel(label)
    .selectOption({ label: optionLabel }, { force: true });

const findSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
};

const findSmallTargets = page =>
  page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => control.checkVisibility())
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    Metrics.touchTarget,
  );

/** Asserts no serious axe violation and no control under 44 points. */
export const expectAccessible = async page => {
  expect(await findSeriousViolations(page)).toEqual([]);
  expect(await findSmallTargets(page), 'Controls under 44 points').toEqual([]);
};

/** Fails a test on a console error, an exception or a request off loopback. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const failures = [];
    const checkUrl = source =>
      LOOPBACK_URL.test(source.url()) || failures.push(source.url());
    page.on('request', checkUrl);
    page.on('websocket', checkUrl);
    page.on('pageerror', error => failures.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        failures.push(`${message.text()} (${message.location().url})`);
      }
    });
    await runTest(page);
    expect(failures, 'Console errors and remote requests').toEqual([]);
  },
});

export { expect };
