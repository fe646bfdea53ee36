import { getButton, startMode } from './actions';
import { expect, openApp, test } from './fixtures';

const countAnimationsWhileTalking = async page => {
  await startMode(page, 'Tower simulator');
  await getButton(page, 'Hold to talk').hover();
  await page.mouse.down();
  await expect(page.getByText('Transmitting')).toBeVisible();
  const count = await page.evaluate(() => document.getAnimations().length);
  await page.mouse.up();
  return count;
};

test('the sweep and the pulse run unless motion is reduced', async ({
  page,
}) => {
  await openApp(page, { access: true });
  expect(await countAnimationsWhileTalking(page)).toBe(0);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  expect(await countAnimationsWhileTalking(page)).toBe(2);
});
