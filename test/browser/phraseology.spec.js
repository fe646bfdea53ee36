import { expectAccessible } from './accessibility';
import {
  advanceDrill,
  speakLine,
  speakModelAnswer,
  startMode,
} from './actions';
import { expect, openApp, test } from './fixtures';

const startPhraseology = async (page, choices) => {
  await openApp(page, { access: true });
  await startMode(page, 'Phraseology', choices);
};

const completeSession = async (page, itemCount, checkItem) => {
  for (let itemNumber = 1; itemNumber <= itemCount; itemNumber += 1) {
    await expect(page.getByText(`${itemNumber}/${itemCount}`)).toBeVisible();
    await checkItem(itemNumber);
    await speakModelAnswer(page);
    await advanceDrill(page);
  }
  await expect(
    page.getByRole('heading', { name: /Session complete/ }),
  ).toBeVisible();
};

test('an arrival runs from the ATIS to the taxi to parking', async ({
  page,
}) => {
  const expectedLocations = [
    /miles northwest/,
    /miles northwest/,
    /midfield right downwind/,
    /on right downwind/,
    /one mile final/,
    /after landing on 27R/,
    /between the runways/,
    /just off 27L/,
    /just off 27L/,
  ];
  await page.setViewportSize({ width: 430, height: 932 });
  await startPhraseology(page, ['Learn', 'Whole flight', 'Arrival']);
  await expect(page.getByText(/^Niner Airport information/)).toBeVisible();
  await expectAccessible(page);
  await completeSession(page, expectedLocations.length, itemNumber =>
    expect(
      page.getByRole('img', { name: expectedLocations[itemNumber - 1] }),
    ).toBeAttached(),
  );
});

test('an incomplete first call shows what is missing', async ({ page }) => {
  await startPhraseology(page, ['Practice', 'Whole flight']);
  await speakLine(page, 'Niner Ground, ready to taxi');

  await expect(page.getByLabel(/^Who you call: correct/)).toBeVisible();
  await expect(page.getByLabel(/^ATIS letter: missing/)).toBeVisible();
  await expectAccessible(page);
});
