import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { Metrics } from '../../src/theme/Metrics';

const EMPTY_SCRIPT = ';';
const SERIOUS_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  ':is(button, a, input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]):not(#panel *, [aria-hidden=true], [aria-hidden=true] *)';

const findSeriousViolations = async page => {
  // AxeBuilder evaluates its source on every run, which takes most of the time.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? EMPTY_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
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
