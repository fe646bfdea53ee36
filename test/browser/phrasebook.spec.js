import { expectAccessible } from './accessibility';
import { getButton, openTab } from './actions';
import { expect, openApp, test } from './fixtures';

const openPhrasebook = async (page, options) => {
  await openApp(page, options);
  await openTab(page, 'Phrasebook');
  await expect(page.getByText('AL-fah')).toBeVisible();
};

test('the list follows the search text', async ({ page }) => {
  await openPhrasebook(page, { access: true });
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('Wake Turbulance!');

  await expect(
    page.getByRole('heading', { name: 'Caution wake turbulence' }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('helicopter');
  await expect(page.getByRole('heading', { name: 'No match' })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Clear search').click();
  await expect(page.getByText('AL-fah')).toBeVisible();
});

test('without access, only the alphabet opens', async ({ page }) => {
  await openPhrasebook(page);
  const lockedArticle = page.getByRole('heading', { name: 'Hold short' });

  const chip = page.getByRole('radio', { name: 'Ground' });
  const firstChipBox = await page.getByRole('radio').first().boundingBox();
  expect((await chip.boundingBox()).y, 'Chips in one row').toBe(firstChipBox.y);

  await chip.click();
  await expect(page.getByText('This section is locked')).toBeVisible();
  await expect(lockedArticle).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('hold short');
  await expect(page.getByText('No match in the alphabet')).toBeVisible();
  await expect(lockedArticle).toHaveCount(0);

  await getButton(page, 'See plans').click();
  await expect(getButton(page, 'Buy lifetime access')).toBeVisible();
});
