import {
  expect,
  expectAccessible,
  openApp,
  setPanelField,
  speakLine,
  test,
} from './fixtures';

const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

test('onboarding leads to Home and a radio check', async ({ page }) => {
  await openApp(page, { onboarded: false });
  for (const label of ['Next', 'Next', 'Next', 'Allow microphone']) {
    await expectAccessible(page);
    await clickButton(page, label);
  }
  await expect(page.getByText('Training ladder')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, /^Try a radio check/);
  await speakLine(page, 'November 479 Charlie Papa');
  await expect(page.getByText('Loud and clear')).toBeVisible();
  await expectAccessible(page);
});

test('a purchase after a refusal unlocks the modes across a reload', async ({
  page,
}) => {
  await openApp(page);
  await clickButton(page, 'Tower simulator, Locked');
  await setPanelField(page, 'Store outcome', 'Refuse');
  await clickButton(page, 'Subscribe');
  await expect(page.getByText(/^The store refused/)).toBeVisible();
  await expectAccessible(page);

  await setPanelField(page, 'Store outcome', 'Succeed');
  await clickButton(page, 'Subscribe');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByLabel('Tower simulator, Not tried yet')).toBeVisible();
});

test('the drawer leads through the paywall to a preview', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Open menu');
  await expect(page.getByLabel('Unlock Callsigns')).toBeInViewport({
    ratio: 1,
  });
  await expectAccessible(page);

  await clickButton(page, 'Unlock Callsigns');
  await clickButton(page, 'Preview Callsigns');
  await expect(page.getByText('Unlock to start')).toBeVisible();
  await expectAccessible(page);
});

test('Settings resets progress after a confirmation', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expectAccessible(page);
  await clickButton(page, /^Reset progress/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Reset');
  await expect(page.getByText('Progress reset')).toBeVisible();
});

test('About shows the font license', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^About/);
  await clickButton(page, 'Read the licence');
  await expect(page.getByText('PREAMBLE')).toBeVisible();
  await expectAccessible(page);
});
