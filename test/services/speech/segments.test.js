import { advanceTime, createHarness } from './createHarness';

/** Each step is a partial result, or a pause in milliseconds. */
const captureOnIos = async (steps, options) => {
  const { voice, outcomes, holdButton, releaseButton } = createHarness('ios');
  await holdButton(1000, options);
  for (const step of steps) {
    await (typeof step === 'number'
      ? advanceTime(step)
      : voice.emitPartial(step));
  }
  await releaseButton();
  voice.emit('End');
  return outcomes;
};

describe('iOS text that restarts after a pause is appended', () => {
  test.each([
    [
      ['Cessna 3 Alpha Bravo', 2000, 'cleared', 'cleared to land'],
      'Cessna 3 Alpha Bravo cleared to land',
    ],
    [['November', 2000, '4', '459'], 'November 459'],
    [
      ['November 472', 2000, 'Charlie', 2000, 'Papa'],
      'November 472 Charlie Papa',
    ],
    [['Piper 12', 1900, 'Piper 12', 100, 'go around'], 'Piper 12 go around'],
    [
      ['Piper 12 alpha', 1900, 'Piper 120 alpha', 100, 'go'],
      'Piper 120 alpha go',
    ],
  ])('%j', async (steps, expected) => {
    expect(await captureOnIos(steps)).toEqual([expected]);
  });
});

describe('iOS text that revises or extends the previous text replaces it', () => {
  test.each([
    [['November', 'November 4', 'November 459']],
    [['November for', 'November 47']],
    [['November for', 2000, 'November 47']],
    [['No', 'November']],
    [['you know form', 2000, 'Uniform']],
    [['November four seven two', 2000, 'November 472']],
    [['says no 3 Alpha', 2000, 'Cessna 3 Alpha Bravo']],
    [['Cessna 3 Alpha Bravo', 2000, 'Cessna 3 Alpha Bravo cleared']],
    [["traffic two o'clock", 2000, 'Traffic 2:00']],
  ])('%j', async steps => {
    expect(await captureOnIos(steps)).toEqual([steps.at(-1)]);
  });
});

test('a late revision of a single word replaces it on iOS', async () => {
  const steps = ['key', 2000, 'Kilo'];
  expect(await captureOnIos(steps, { singleWord: true })).toEqual(['Kilo']);
});

describe('an Android session that ends while the button is held', () => {
  const holdThroughPause = async (...candidates) => {
    const harness = createHarness('android');
    await harness.holdButton();
    harness.voice.emitFinal(...candidates);
    await advanceTime();
    return harness;
  };

  test('restarts on the same recognizer and delivers nothing yet', async () => {
    const { voice, outcomes } = await holdThroughPause('November 472');
    expect(voice.start).toHaveBeenCalledTimes(2);
    expect(voice.destroy).not.toHaveBeenCalled();
    expect(outcomes).toEqual([]);
  });

  test('is joined with the next, in the alternatives too', async () => {
    const { voice, transcripts, releaseButton } = await holdThroughPause(
      'November 472',
      'number 472',
    );
    await releaseButton();
    voice.emitFinal('Charlie proper', 'Charlie Papa');
    expect(transcripts).toEqual([
      {
        text: 'November 472 Charlie proper',
        alternatives: [
          'number 472 Charlie proper',
          'November 472 Charlie Papa',
        ],
      },
    ]);
  });

  test('is delivered at once by a release that precedes the restart', async () => {
    const { voice, outcomes, holdButton, releaseButton } =
      createHarness('android');
    await holdButton();
    voice.emitsStart = false;
    voice.emitFinal('Papa');
    await releaseButton();
    expect(outcomes).toEqual(['Papa']);
  });

  test('keeps a word that is repeated across the pause', async () => {
    const { voice, outcomes, releaseButton } = await holdThroughPause('Papa');
    await releaseButton();
    voice.emitFinal('Papa');
    expect(outcomes).toEqual(['Papa Papa']);
  });
});
