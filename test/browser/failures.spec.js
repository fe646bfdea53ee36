import { expectAccessible } from './accessibility';
import { getButton, setPanelField, speakLine, startMode } from './actions';
import { expect, openApp, test } from './fixtures';

const expectAccessibleNotice = async (page, title) => {
  await expect(page.getByText(title).filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
};

test('each obstacle to speech has an accessible banner', async ({ page }) => {
  await openApp(page);
  await setPanelField(page, 'Microphone permission', 'Not asked yet');
  await expectAccessibleNotice(page, 'Niner needs the microphone');

  await getButton(page, 'Allow microphone').click();
  await setPanelField(page, 'On-device recognition', 'Unavailable');
  await expectAccessibleNotice(page, 'No on-device speech recognition');

  await setPanelField(page, 'On-device recognition', 'Needs a download');
  await setPanelField(page, 'Storage', 'Full');
  await getButton(page, 'Download').click();
  await expectAccessibleNotice(page, 'Download failed');
});

test('a damaged record shows a notice that can be dismissed', async ({
  page,
}) => {
  await page.addInitScript(() => localStorage.setItem('@attempts', '{'));
  await openApp(page);
  await expectAccessibleNotice(page, 'Saved data was damaged');

  await getButton(page, 'Dismiss').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a drill shows a failed save until the storage works', async ({
  page,
}) => {
  await openApp(page);
  await startMode(page, 'Phonetic alphabet');
  await setPanelField(page, 'Storage', 'Full');
  await speakLine(page, 'Peter');
  await expectAccessibleNotice(page, 'Couldn’t save');

  await setPanelField(page, 'Storage', 'Working');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an unreachable store can be tried again', async ({ page }) => {
  await openApp(page);
  await setPanelField(page, 'Store outcome', 'Unreachable');
  await getButton(page, 'Callsigns, Locked').click();
  await expectAccessibleNotice(page, 'Store unavailable, try later');

  await setPanelField(page, 'Store outcome', 'Slow');
  await getButton(page, 'Try again').click();
  await expectAccessibleNotice(page, 'Contacting the store…');
});

test.describe('with a drill that throws', () => {
  test.use({ expectedError: /drills are crashing/ });

  test('the crash screen leads back to Home', async ({ page }) => {
    await openApp(page);
    await setPanelField(page, 'Drills', 'Crashing');
    await startMode(page, 'Phonetic alphabet');
    await expectAccessibleNotice(page, 'Something went wrong');

    await getButton(page, 'Back to Home').click();
    await expect(page.getByText('Training ladder')).toBeVisible();
  });
});
