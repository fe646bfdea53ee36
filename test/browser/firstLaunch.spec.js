import { expectAccessible } from './accessibility';
import { getButton, openTab, setPanelField, speakLine } from './actions';
import { expect, openApp, test } from './fixtures';

test('onboarding leads to Home and a radio check', async ({ page }) => {
  await openApp(page, { onboarded: false });
  for (const label of ['Next', 'Next', 'Next', 'Allow microphone']) {
    await expectAccessible(page);
    await getButton(page, label).click();
  }
  await expect(page.getByText('Training ladder')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Try a radio check/).click();
  await speakLine(page, 'November 479 Charlie Papa');
  await expect(page.getByText('Loud and clear')).toBeVisible();
  await expectAccessible(page);
});

test('a preview from the drawer leads to a purchase that persists', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Open menu').click();
  await expect(getButton(page, 'Unlock Callsigns')).toBeInViewport({
    ratio: 1,
  });
  await expectAccessible(page);

  await getButton(page, 'Unlock Callsigns').click();
  await getButton(page, 'Preview Callsigns').click();
  await getButton(page, 'Unlock to start').click();
  await setPanelField(page, 'Store outcome', 'Refuse');
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText(/^The store refused/)).toBeVisible();
  await expectAccessible(page);

  await setPanelField(page, 'Store outcome', 'Succeed');
  await getButton(page, 'Subscribe').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByLabel('Tower simulator, Not tried yet')).toBeVisible();
});

test('Settings resets progress after a confirmation', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expectAccessible(page);
  await getButton(page, /^Reset progress/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Reset').click();
  await expect(page.getByText('Progress reset')).toBeVisible();
});

test('About shows the font license', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, /^About/).click();
  await getButton(page, 'Read the licence').click();
  await expect(page.getByText('PREAMBLE')).toBeVisible();
  await expectAccessible(page);
});

test('the intro of every mode is accessible', async ({ page }) => {
  await openApp(page, { access: true });
  const tiles = getButton(page, /, Not tried yet$/);
  await expect(tiles).toHaveCount(5);
  for (const tile of await tiles.all()) {
    await tile.click();
    await expectAccessible(page);
    await getButton(page, 'Back').click();
  }
});
