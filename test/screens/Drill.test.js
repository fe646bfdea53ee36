import {
  act,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderApp, startMode } from '../app/renderApp';
import {
  advanceFrame,
  advanceTime,
  pressTalkButton,
  releaseTalkButton,
  speakLine,
  speakPartialLine,
} from '../fakes/talkButton';

jest.useFakeTimers();

const RETRY_OFFER = 'Misheard? Say it again';
const CALLSIGN_ITEM = { type: null, characters: '472CP' };
// The target crosses the nose: 12 o'clock at first, 2 o'clock at the end.
const TRAFFIC_ITEM = {
  callForm: 'short',
  aircraft: { callsign: 'N472CP', type: 'C172' },
  ownHeading: 360,
  target: {
    type: 'PA28',
    altitudeFt: 2500,
    heading: 90,
    bearing: 6,
    distanceNm: 2,
  },
};

const startDrill = async (title, item, { choices, ...appOptions } = {}) => {
  const content = { createDrillItem: () => item };
  const { dependencies, services } = await renderApp({
    content,
    ...appOptions,
  });
  await startMode(title, choices);
  return {
    ...dependencies,
    sayLine: text => speakLine(dependencies.voice, text),
    readRecord: async key => {
      await act(services.records.syncRecords);
      return JSON.parse(await dependencies.storage.getItem(key))?.data;
    },
    getLetterStat: () => services.records.getProgress().letterStats.Q,
  };
};

const startAlphabet = options =>
  startDrill('Phonetic alphabet', { letter: 'Q' }, options);

describe('the verdict', () => {
  test('has a card that is hidden until the transcript arrives', async () => {
    const { voice } = await startAlphabet();
    const card = screen.getByTestId('result-card', {
      includeHiddenElements: true,
    });
    await speakPartialLine(voice, 'Quebec');
    expect(card).toHaveStyle({ opacity: 0, pointerEvents: 'none' });
    expect(isHiddenFromAccessibility(card)).toBe(true);

    await act(async () => voice.emitFinal('Quebec'));
    expect(card).toBeVisible();
  });

  test.each([
    ['Quebec', 'correct-icon', 'wrong-icon'],
    ['Kilo', 'wrong-icon', 'correct-icon'],
  ])('on "%s" shows %s and hides %s', async (text, visibleId, hiddenId) => {
    const { sayLine } = await startAlphabet();

    await sayLine(text);

    expect(screen.getByTestId(visibleId)).toBeVisible();
    expect(screen.getByTestId(hiddenId)).not.toBeVisible();
  });

  test('is rendered a frame before its detail', async () => {
    const { voice } = await startAlphabet();
    await speakPartialLine(voice, 'Quebec');

    await act(async () => voice.emitFinal('Quebec'));
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(screen.queryByText(/^Heard/)).toBeNull();

    await advanceFrame();
    expect(screen.getByText(/^Heard/)).toBeOnTheScreen();
  });

  test('is drawn after the model answer, which it overlays in Learn', async () => {
    const { voice } = await startDrill('Callsigns', CALLSIGN_ITEM, {
      choices: ['Learn'],
    });
    await speakPartialLine(voice, 'November 472');

    await act(async () => voice.emitFinal('November 472 Charlie Papa'));

    const [answerPart, verdict] = screen.getAllByText(/^(Papa|Correct)$/);
    expect(answerPart).toHaveTextContent('Papa');
    expect(verdict).toHaveTextContent('Correct');
  });

  test('grades the final transcript, not the text that was read ahead', async () => {
    const { voice, getLetterStat } = await startAlphabet();
    await speakPartialLine(voice, 'Quebec');
    await advanceFrame();

    await act(async () => voice.emitFinal('Kilo'));
    await advanceFrame();

    expect(getLetterStat()).toMatchObject({ attempts: 1, correct: 0 });
  });

  test('is stored when the button was pressed again before it arrived', async () => {
    const { voice, getLetterStat } = await startAlphabet();
    await speakPartialLine(voice, 'Quebec');
    await pressTalkButton();

    await act(async () => voice.emitFinal('Quebec'));
    await advanceFrame();

    expect(getLetterStat()).toMatchObject({ attempts: 1, correct: 1 });
    expect(screen.getByText('Transmitting')).toBeOnTheScreen();
  });
});

describe('counting answers', () => {
  test('a repeat after a wrong answer is graded but not counted', async () => {
    const { sayLine, getLetterStat } = await startAlphabet();
    await sayLine('Kilo');
    await sayLine('Quebec');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(screen.getByText('Not counted')).toBeOnTheScreen();
    expect(getLetterStat()).toMatchObject({ attempts: 1, correct: 0 });
  });

  test('the answer after a garbled one replaces it', async () => {
    const { sayLine, getLetterStat } = await startAlphabet();
    await sayLine('banana');
    expect(screen.getByText(RETRY_OFFER)).toBeOnTheScreen();
    await sayLine('Quebec');
    expect(getLetterStat()).toMatchObject({ attempts: 1, correct: 1 });
    expect(screen.getByLabelText('1 correct in a row')).toBeOnTheScreen();
  });

  test('the retry is offered once for an item', async () => {
    const { sayLine, getLetterStat } = await startAlphabet();
    await sayLine('banana');
    await sayLine('banana');
    expect(screen.queryByText(RETRY_OFFER)).toBeNull();
    await sayLine('Quebec');
    expect(getLetterStat()).toMatchObject({ attempts: 1, correct: 0 });
  });

  test('a transcript of fillers is not graded', async () => {
    const { sayLine, getLetterStat } = await startAlphabet();
    await sayLine('um uh');
    expect(screen.getByText("Didn't catch that")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    expect(getLetterStat()).toBeUndefined();
  });

  test('"Show answer" counts as a miss', async () => {
    const { getLetterStat } = await startAlphabet();
    expect(screen.queryByText('Quebec')).toBeNull();
    await pressButton('Show answer');
    expect(screen.getByText('Quebec')).toBeOnTheScreen();
    expect(getLetterStat()).toMatchObject({ attempts: 1, correct: 0 });
  });
});

test('a screen reader hears the verdict last', async () => {
  const { sayLine } = await startAlphabet();
  await sayLine('Kilo');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Wrong\..*Quebec/),
  );
});

test('leaving early abandons the session only after confirmation', async () => {
  const { readRecord } = await startAlphabet();
  await pressButton('Close');
  await pressButton('Keep going');
  expect(await readRecord('@sessions')).toMatchObject([{ status: 'active' }]);
  await pressButton('Close');
  await pressButton('Leave');
  expect(await readRecord('@sessions')).toMatchObject([
    { status: 'abandoned' },
  ]);
});

test('without recognition, Learn runs to its summary by reading and listening', async () => {
  const { tts } = await startAlphabet({ modelStatus: 'unsupported' });
  await pressButton('Use Learn instead');
  expect(screen.getByText('keh-BECK')).toBeOnTheScreen();
  await pressButton('Listen');
  expect(tts.spokenTexts).toHaveLength(1);
  for (let itemNumber = 1; itemNumber < 10; itemNumber += 1) {
    await pressButton('Next');
  }
  await pressButton('Finish');
  expect(screen.getByText(/^Session complete/)).toBeOnTheScreen();
});

test('callsign tokens are highlighted from partial results', async () => {
  const { voice } = await startDrill('Callsigns', CALLSIGN_ITEM);
  await pressTalkButton();
  await act(async () => voice.emitPartial('November 47'));
  const tokens = screen.getAllByTestId('heard-token');
  expect(tokens.map(token => token.props.children)).toEqual(['N', '4', '7']);
});

test('an abbreviated callsign shows its letters as words', async () => {
  await startDrill('Callsigns', { type: 'C172', characters: '3AB' });
  expect(
    screen.getByLabelText('Callsign Cessna 3 Alfa Bravo'),
  ).toHaveTextContent('Cessna3AlfaBravo');
});

test('the alphabet prompt does not repeat the word of a result', async () => {
  const { sayLine } = await startAlphabet({ choices: ['Learn'] });
  await sayLine('Kilo');
  expect(screen.getAllByText('Quebec')).toHaveLength(1);
});

describe('the moving traffic target', () => {
  test('stops on Listen, so the answer does not change while it is spoken', async () => {
    await startDrill('Traffic calls', TRAFFIC_ITEM, { choices: ['Learn'] });
    await pressButton('Listen');
    await advanceTime(90000);
    expect(screen.getByText("twelve o'clock")).toBeOnTheScreen();
  });

  test('is graded at its position after the wait', async () => {
    const { sayLine } = await startDrill('Traffic calls', TRAFFIC_ITEM);
    await advanceTime(90000);
    await sayLine("traffic twelve o'clock two miles eastbound Piper");
    expect(
      screen.getByLabelText("Clock: wrong, say two o'clock"),
    ).toBeOnTheScreen();
  });

  test('is graded at its position at the press, not at the release', async () => {
    const { voice } = await startDrill('Traffic calls', TRAFFIC_ITEM);
    const text = "traffic twelve o'clock two miles eastbound Piper";
    await pressTalkButton();
    await act(async () => voice.emitPartial(text));
    await advanceTime(14000);
    await releaseTalkButton();
    await act(async () => voice.emitFinal(text));
    await advanceFrame();
    expect(
      screen.getByText(/Charlie Papa, traffic, twelve o'clock/),
    ).toBeOnTheScreen();
  });
});
