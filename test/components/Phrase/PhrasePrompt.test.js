import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFlightItems } from '../../../src/atc/drills/flights';
import { phraseDrill } from '../../../src/atc/drills/phraseDrill';
import { pressButton, renderApp, startMode } from '../../app/renderApp';
import { advanceTime, speakLine } from '../../fakes/talkButton';

jest.useFakeTimers();

const [ATIS_ITEM, ITEM] = createFlightItems('departure', 1);
const { cue: CUE } = ITEM;

const renderPhraseApp = options =>
  renderApp({ content: { createDrillItem: () => ITEM }, ...options });

const startByEar = async (speed = 'Normal') => {
  await startMode('Phraseology', ['Practice', speed]);
  await advanceTime(100);
};

test('by ear, the instruction is spoken and hidden until the answer', async () => {
  const { dependencies } = await renderPhraseApp();
  await startByEar();
  expect(dependencies.tts.spokenTexts).toHaveLength(1);
  expect(screen.queryByText(CUE.written)).toBeNull();

  await speakLine(dependencies.voice, phraseDrill.getModelAnswer(ITEM).spoken);
  expect(screen.getByText(CUE.written)).toBeOnTheScreen();
});

test.each([
  ['Slow', 0.4],
  ['Normal', 0.5],
  ['Fast', 0.56],
])('by ear, %s sets the speech rate to %d', async (speed, expectedRate) => {
  const { dependencies } = await renderPhraseApp();
  await startByEar(speed);
  expect(dependencies.tts.setDefaultRate).toHaveBeenLastCalledWith(
    expectedRate,
    true,
  );
});

describe('the ATIS step with a result', () => {
  const initialWindow = Dimensions.get('window');
  const setWindowHeight = height =>
    act(async () =>
      Dimensions.set({ window: { ...initialWindow, height, fontScale: 1 } }),
    );
  afterEach(() => act(async () => Dimensions.set({ window: initialWindow })));

  const answerAtisStep = async () => {
    const { dependencies } = await renderApp({
      content: { createDrillItem: () => ATIS_ITEM },
    });
    await startByEar();
    await speakLine(dependencies.voice, 'Niner Ground, ready to taxi');
  };

  test('shows the broadcast without the task on a tall screen', async () => {
    await setWindowHeight(844);
    await answerAtisStep();
    expect(screen.getByText(ATIS_ITEM.cue.written)).toBeOnTheScreen();
    expect(screen.queryByText(ATIS_ITEM.task)).toBeNull();
  });

  test('shows only the summary on a short screen', async () => {
    await setWindowHeight(640);
    await answerAtisStep();
    expect(screen.getByText(ATIS_ITEM.cue.summary)).toBeOnTheScreen();
  });
});

test('by ear, the text shows when the pilot voice is off', async () => {
  await renderPhraseApp({ preferences: { pilotVoice: false } });
  await startByEar();
  expect(screen.getByText(CUE.written)).toBeOnTheScreen();
});

test('by ear, the text shows when the pilot voice fails', async () => {
  const { dependencies } = await renderPhraseApp();
  dependencies.tts.speak.mockRejectedValue(new Error('Synthesis failed'));
  await startByEar();
  expect(screen.getByText(CUE.written)).toBeOnTheScreen();
});

test('the Say again button repeats the instruction', async () => {
  const { dependencies } = await renderPhraseApp();
  await startByEar();
  await pressButton('Say again');
  await advanceTime(100);
  const [firstText] = dependencies.tts.spokenTexts;
  expect(dependencies.tts.spokenTexts).toEqual([firstText, firstText]);
});

test('a spoken "say again" repeats the instruction and records no attempt', async () => {
  const { dependencies } = await renderPhraseApp();
  await startByEar();
  await speakLine(dependencies.voice, 'Say again');
  await advanceTime(100);
  expect(dependencies.tts.spokenTexts).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});
