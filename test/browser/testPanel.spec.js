import { LETTERS } from '../../src/atc/radio/alphabet';
import { installFakeWebSpeech } from '../fakes/fakeWebSpeech';
import { expectAccessible } from './accessibility';
import { getButton, setPanelField, speakLine, startMode } from './actions';
import { expect, openApp, test } from './fixtures';

const WIDE_VIEWPORT = { width: 1280, height: 800 };
const HOLD_OPTIONS = { delay: 600 };

/** Opens the alphabet in Learn, and returns the first answer. */
const startAlphabet = async page => {
  await openApp(page);
  await startMode(page, 'Phonetic alphabet');
  return LETTERS[await page.getByTestId('drill-prompt').textContent()].word;
};

test('a visitor who holds the button is shown how to answer', async ({
  page,
}) => {
  const answer = await startAlphabet(page);
  await getButton(page, 'Hold to talk').click(HOLD_OPTIONS);
  await expect(page.getByText(/Type your answer in this box/)).toBeInViewport();

  await speakLine(page, answer);
  await expect(page.getByText('Correct', { exact: true })).toBeVisible();
});

test('the Space key holds the talk button for one transmission', async ({
  page,
}) => {
  const answer = await startAlphabet(page);
  await page.getByLabel('What you say').fill(answer);
  const talkButton = getButton(page, 'Hold to talk');
  await talkButton.press('Space', HOLD_OPTIONS);

  await expect(page.getByText('Correct', { exact: true })).toBeVisible();
  await expect(talkButton).toHaveText('Hold to talk', { timeout: 5000 });
});

test('a hold that starts on the icon and slides off ends on release', async ({
  page,
}) => {
  const answer = await startAlphabet(page);
  await page.getByLabel('What you say').fill(answer);
  await getButton(page, 'Hold to talk').locator('svg').hover({ force: true });
  await page.mouse.down();
  await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();
  await page.mouse.move(100, 100);
  await page.mouse.up();

  // The timeout is shorter than the 15-second limit, which also ends a hold.
  await expect(page.getByText('Correct', { exact: true })).toBeVisible({
    timeout: 5000,
  });
});

test('"Open settings" unfolds the panel at the permission', async ({
  page,
}) => {
  await startAlphabet(page);
  await setPanelField(page, 'Microphone permission', 'Denied');
  await expect(getButton(page, 'Hold to talk')).toBeDisabled();
  await getButton(page, 'Open settings').click();
  await expect(page.getByLabel('Microphone permission')).toBeInViewport();
  await expectAccessible(page);

  await setPanelField(page, 'Microphone permission', 'Granted');
  await expect(getButton(page, 'Hold to talk')).toBeEnabled();
});

test.describe('with the Web Speech API', () => {
  test.use({ viewport: WIDE_VIEWPORT });

  test('recognition and voices are local', async ({ page }) => {
    await page.addInitScript(installFakeWebSpeech, {
      transcript: 'Peter',
      canProcessLocally: true,
    });
    await startAlphabet(page);
    await getButton(page, /^Install the language pack/).click();
    await getButton(page, 'Listen').click();
    await getButton(page, 'Hold to talk').click(HOLD_OPTIONS);

    await expect(
      page.getByText('Peter', { exact: true }).first(),
    ).toBeVisible();
    expect(await page.evaluate(() => window.speechLog)).toEqual({
      recognitions: [{ processLocally: true }],
      voiceNames: ['Local'],
    });
  });

  test('a network recognizer is never started', async ({ page }) => {
    await page.addInitScript(installFakeWebSpeech, {
      canProcessLocally: false,
    });
    await startAlphabet(page);
    await getButton(page, 'Hold to talk').click(HOLD_OPTIONS);

    await expect(page.getByText(/no on-device recogniser/)).toBeVisible();
    expect(await page.evaluate(() => window.speechLog.recognitions)).toEqual(
      [],
    );
  });
});
