import { LETTERS } from '../../src/atc/radio/alphabet';
import {
  advanceDrill,
  getButton,
  openTab,
  speakLine,
  speakModelAnswer,
  startMode,
} from './actions';
import { expect, openApp, test } from './fixtures';

const SESSION_LENGTH = 10;

const speakLetter = async page => {
  const letter = await page.getByTestId('drill-prompt').textContent();
  await speakLine(page, LETTERS[letter].word);
};

const completeDrill = async (page, title, speakAnswer) => {
  await startMode(page, title);
  for (let index = 0; index < SESSION_LENGTH; index += 1) {
    await speakAnswer(page);
    await advanceDrill(page);
  }
  await expect(page.getByText('10 of 10')).toBeVisible();
  await getButton(page, 'Home').click();
};

const completeShift = async page => {
  await startMode(page, 'Tower simulator');
  await speakLine(page, await page.getByTestId('next-call').textContent());
  await getButton(page, 'End').click();
  await expect(page.getByText('1 of 1')).toBeVisible();
  await getButton(page, 'Home').click();
};

test('the results of all five modes are in Progress after a reload', async ({
  page,
}) => {
  test.slow();
  await openApp(page, { onboarded: false });
  for (const name of [
    'Next',
    'Next',
    'Next',
    'Allow microphone',
    'Callsigns, Locked',
    'Buy lifetime access',
    'Continue',
  ]) {
    await getButton(page, name).click();
  }
  await completeDrill(page, 'Phonetic alphabet', speakLetter);
  await completeDrill(page, 'Callsigns', speakModelAnswer);
  await completeDrill(page, 'Traffic calls', speakModelAnswer);
  await completeDrill(page, 'Phraseology', speakModelAnswer);
  await completeShift(page);

  await page.reload();
  await openTab(page, 'Progress');
  await expect(page.getByRole('img', { name: /accuracy over/ })).toHaveCount(5);
});
