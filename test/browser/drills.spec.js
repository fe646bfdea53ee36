import { LETTERS } from '../../src/atc/radio/alphabet';
import { expectAccessible } from './accessibility';
import {
  advanceDrill,
  getAnswerParts,
  getButton,
  setPanelField,
  speakLine,
  startMode,
} from './actions';
import { expect, openApp, test } from './fixtures';

const getTalkButtonBox = page => getButton(page, 'Hold to talk').boundingBox();

const expectNoOverflow = page =>
  expect
    .poll(() =>
      page
        .getByTestId('drill-content')
        .evaluate(element => element.scrollHeight - element.clientHeight),
    )
    .toBe(0);

test('"Practise these" replays the missed letters of a session', async ({
  page,
}) => {
  await openApp(page, { access: true });
  await startMode(page, 'Phonetic alphabet', ['Practice']);
  const prompt = page.getByTestId('drill-prompt');
  const missedLetters = [];
  for (let itemNumber = 1; itemNumber <= 10; itemNumber += 1) {
    const letter = await prompt.textContent();
    if (itemNumber % 4 === 0) {
      missedLetters.push(letter);
      await speakLine(page, 'Peter');
      await expectNoOverflow(page);
    } else {
      await speakLine(page, LETTERS[letter].word);
    }
    await advanceDrill(page);
  }
  await expect(page.getByText('2 missed')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Practise these').click();
  await expect(page.getByText('1/2')).toBeVisible();
  await expectAccessible(page);
  for (const letter of missedLetters) {
    await expect(prompt).toHaveText(letter);
    await speakLine(page, LETTERS[letter].word);
    await advanceDrill(page);
  }
  await getButton(page, 'Home').click();
  await expect(getButton(page, /^Phonetic alphabet,.*80%/)).toBeVisible();
});

test('a callsign result marks the wrong token, and the talk button stays in position', async ({
  page,
}) => {
  await openApp(page, { access: true });
  await startMode(page, 'Callsigns');
  const parts = await getAnswerParts(page);
  await expectAccessible(page);
  const initialBox = await getTalkButtonBox(page);

  await speakLine(page, [...parts.slice(0, -1), 'Peter'].join(' '));
  await expect(page.getByLabel(/: correct$/)).toHaveCount(parts.length - 1);
  await expect(page.getByLabel(`wrong, say ${parts.at(-1)}`)).toBeVisible();
  await expectNoOverflow(page);
  await expectAccessible(page);
  expect(await getTalkButtonBox(page)).toEqual(initialBox);
});

test('a full traffic call fits the screen in Learn, with a banner and with a result', async ({
  page,
}) => {
  await openApp(page, { access: true });
  await startMode(page, 'Traffic calls', [/^Full/]);
  const parts = await getAnswerParts(page);
  await expectNoOverflow(page);

  await speakLine(page, parts.slice(0, -1).join(' '));
  await expect(page.getByLabel(/: correct$/)).toHaveCount(5);
  await expect(page.getByLabel(/^Altitude: missing/)).toBeVisible();
  await expectNoOverflow(page);
  await expectAccessible(page);

  await getButton(page, 'Next').click();
  await setPanelField(page, 'Microphone permission', 'Denied');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expectNoOverflow(page);
  await expectAccessible(page);
});
