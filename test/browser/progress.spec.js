import { expectAccessible } from './accessibility';
import { getButton, loadSampleHistory, openTab } from './actions';
import { expect, openApp, test } from './fixtures';

test('the empty Progress tab leads to the alphabet', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Progress');
  await expect(page.getByText('Complete a session to see stats')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Start with the alphabet').click();
  await expect(page.getByRole('radio', { name: 'Learn' })).toBeChecked();
});

test('Progress shows letters, charts, weakest elements and achievements', async ({
  page,
}) => {
  await openApp(page, { access: true });
  await loadSampleHistory(page);
  await openTab(page, 'Progress');

  await expect(
    page.getByRole('img', { name: /^Quebec: \d+ of \d+ right$/ }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /accuracy over/ })).toHaveCount(5);
  await expect(
    page.getByText('Weakest', { exact: true }).first(),
  ).toBeVisible();
  await expect(page.getByText('6/7 days')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);

  await getButton(page, /^Callsigns Session bests/).click();
  await expect(page.getByText('Your results')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /accuracy over/ }),
  ).toHaveAccessibleName(/^Callsigns/);
});
