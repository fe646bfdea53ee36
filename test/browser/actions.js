import { expect } from './fixtures';

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Says `text` through the test panel, and resolves after the release. */
export const speakLine = async (page, text) => {
  const form = page.locator('#panel form');
  await form.getByRole('textbox').fill(text);
  await form.getByRole('textbox').press('Enter');
  await page.evaluate(() => window.scrollTo(0, 0));
  await page.waitForFunction(
    () => document.querySelector('#panel form').ariaBusy === 'false',
  );
};

/** Chooses `optionLabel` in a field of the test panel, even while it is folded. */
export const setPanelField = (page, label, optionLabel) =>
  page
    .locator('#panel')
    .getByLabel(label)
    .selectOption({ label: optionLabel }, { force: true });

/** From Home, opens the mode titled `title`, selects `choices` and starts. */
export const startMode = async (page, title, choices = []) => {
  await getButton(page, new RegExp(`^${title},`)).click();
  for (const name of choices) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await getButton(page, 'Start').click();
};

/** Returns the parts of the model answer that Learn displays. */
export const getAnswerParts = async page => {
  const parts = page.getByTestId('drill-content').getByTestId('answer-part');
  await expect(parts.first()).toBeVisible();
  return parts.allTextContents();
};

export const speakModelAnswer = async page => {
  await speakLine(page, (await getAnswerParts(page)).join(', '));
  await expect(page.getByText('Correct', { exact: true })).toBeVisible();
};

export const advanceDrill = page => getButton(page, /^(Next|Finish)$/).click();

/** Runs the simulator at 30 times real time until `locator` is visible. */
export const fastForwardUntil = async (page, locator) => {
  await setPanelField(page, 'Simulator speed', '30×');
  await expect.poll(() => locator.isVisible(), { intervals: [50] }).toBe(true);
  await setPanelField(page, 'Simulator speed', '1×');
};

export const loadSampleHistory = async page => {
  const reload = page.waitForEvent('load');
  await page.getByText('Load sample history').dispatchEvent('click');
  await reload;
};
