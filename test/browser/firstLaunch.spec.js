import { getButton, openTab } from './actions';
import {
  expect,
  expectAccessible,
  openApp,
  setPanelField,
  speakLine,
  test,
} from './fixtures';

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

test('a purchase after a refusal unlocks the modes across a reload', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Tower simulator, Locked').click();
  await setPanelField(page, 'Store outcome', 'Refuse');
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText(/^The store refused/)).toBeVisible();
  await expectAccessible(page);

  await setPanelField(page, 'Store outcome', 'Succeed');
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByLabel('Tower simulator, Not tried yet')).toBeVisible();
});

test('the drawer leads through the paywall to a preview', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Open menu').click();
  await expect(page.getByLabel('Unlock Callsigns')).toBeInViewport({
    ratio: 1,
  });
  await expectAccessible(page);

  await getButton(page, 'Unlock Callsigns').click();
  await getButton(page, 'Preview Callsigns').click();
  await expect(page.getByText('Unlock to start')).toBeVisible();
  await expectAccessible(page);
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
