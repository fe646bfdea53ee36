import {
  fastForwardUntil,
  getAnswerParts,
  getButton,
  loadSampleHistory,
  openTab,
  speakLine,
  speakModelAnswer,
  startMode,
} from '../../test/browser/actions';
import { openApp, test } from '../../test/browser/fixtures';

const OPENING_CALL_COUNT = 4;

const saveScreenshot = (page, name) =>
  page.screenshot({ path: `docs/screenshots/${name}.png` });

test.beforeEach(({ page }) => openApp(page, { access: true, seed: 3 }));

test('tabs', async ({ page }) => {
  await loadSampleHistory(page);
  for (const [tab, visibleText] of [
    ['Home', 'Training ladder'],
    ['Progress', 'Last 30 sessions'],
    ['Phrasebook', 'AL-fah'],
  ]) {
    await openTab(page, tab);
    await page.getByText(visibleText).waitFor();
    await saveScreenshot(page, tab.toLowerCase());
  }
});

test('callsigns', async ({ page }) => {
  await startMode(page, 'Callsigns');
  const parts = await getAnswerParts(page);
  await speakLine(page, [...parts.slice(0, -1), 'Peter'].join(' '));
  await getButton(page, 'Listen').waitFor();
  await saveScreenshot(page, 'callsigns');
});

test('traffic', async ({ page }) => {
  await startMode(page, 'Traffic calls');
  await speakModelAnswer(page);
  await getButton(page, 'Listen').waitFor();
  await saveScreenshot(page, 'traffic');
});

test('phraseology', async ({ page }) => {
  await startMode(page, 'Phraseology', ['Landing', 'Controller']);
  await getAnswerParts(page);
  await saveScreenshot(page, 'phraseology');
});

test('tower and debrief', async ({ page }) => {
  await startMode(page, 'Tower simulator', ['Full tower', /^Rush/]);
  const nextCall = page.getByTestId('next-call');
  for (let index = 0; index < OPENING_CALL_COUNT; index += 1) {
    await fastForwardUntil(page, nextCall);
    await speakLine(page, await nextCall.textContent());
  }
  await fastForwardUntil(page, getButton(page, /^N\d/).nth(5));
  await saveScreenshot(page, 'tower');

  await fastForwardUntil(page, getButton(page, /going around/i).first());
  await getButton(page, 'End').click();
  await getButton(page, 'Debrief').click();
  await getButton(page, /Late clearance/)
    .first()
    .click();
  await saveScreenshot(page, 'debrief');
});
