import { advanceTime, createHarness } from './createHarness';

const listCases = numbersByPlatform =>
  Object.entries(numbersByPlatform).flatMap(([platformName, numbers]) =>
    numbers.map(number => [platformName, number]),
  );

const NO_SPEECH_CASES = listCases({ android: [6, 7], ios: [203, 1110] });
const CANCELLED_CASES = listCases({ android: [5], ios: [301] });
const BUSY_CASES = listCases({ android: [8, 10, 11], ios: [1100, 1101, 1107] });

describe.each([...NO_SPEECH_CASES, ...CANCELLED_CASES])(
  '%s error %i after release',
  (platformName, number) => {
    test.each([
      ['Quebec', 'Quebec'],
      ['', 'no_speech'],
    ])('with partial text "%s" gives %s', async (partialText, expected) => {
      const { voice, outcomes, holdButton, releaseButton } =
        createHarness(platformName);
      await holdButton();
      voice.emitPartial(partialText);
      await releaseButton();
      voice.emitError(number);
      expect(outcomes).toEqual([expected]);
    });
  },
);

test.each(NO_SPEECH_CASES)(
  '%s error %i while held keeps listening, however often it occurs',
  async (platformName, number) => {
    const { voice, getState, holdButton } = createHarness(platformName);
    await holdButton();
    for (let count = 0; count < 3; count += 1) {
      voice.emitError(number);
      await advanceTime(2000);
    }
    expect(getState().status).toBe('listening');
  },
);

test.each(BUSY_CASES)(
  '%s error %i destroys the recognizer and retries once',
  async (platformName, number) => {
    const { voice, outcomes, holdButton } = createHarness(platformName);
    await holdButton();
    voice.emitError(number);
    await advanceTime();
    expect(voice.destroy.mock.invocationCallOrder[0]).toBeLessThan(
      voice.start.mock.invocationCallOrder[1],
    );
    voice.emitError(number);
    await advanceTime();
    expect(voice.start).toHaveBeenCalledTimes(2);
    expect(outcomes).toEqual(['recognizer_busy']);
  },
);

test.each([
  ['android', 13, 'model_missing'],
  ['ios', 102, 'model_missing'],
  ['android', 12, 'unsupported'],
  ['ios', 201, 'unsupported'],
  ['android', 9, 'permission_denied'],
  ['ios', 1700, 'permission_denied'],
  ['android', 3, 'recognition_failed'],
  ['ios', 7, 'recognition_failed'],
])(
  '%s error %i gives %s without a retry',
  async (platformName, number, expected) => {
    const { voice, outcomes, holdButton } = createHarness(platformName);
    await holdButton();
    voice.emitError(number);
    await advanceTime();
    expect(outcomes).toEqual([expected]);
    expect(voice.start).toHaveBeenCalledTimes(1);
  },
);

test('an iOS error without a number gives recognition_failed', async () => {
  const { voice, outcomes, holdButton } = createHarness('ios');
  await holdButton();
  voice.emit('Error', { error: { code: 'input' } });
  expect(outcomes).toEqual(['recognition_failed']);
});

test('a rejected start is classified like an error event', async () => {
  const { voice, outcomes, holdButton } = createHarness('ios');
  voice.start.mockRejectedValue(new Error('1700/Not authorized'));
  await holdButton();
  expect(outcomes).toEqual(['permission_denied']);
});

test('speech that an error cuts off is not delivered for grading', async () => {
  const { voice, outcomes, holdButton, releaseButton } =
    createHarness('android');
  await holdButton();
  voice.emitPartial('November 4');
  voice.emitError(3);
  await releaseButton();
  expect(outcomes).toEqual(['recognition_failed']);
});

test('a recognizer that fails before every Start is not restarted in a loop', async () => {
  const { voice, holdButton } = createHarness('android');
  voice.emitsStart = false;
  await holdButton();
  for (let count = 0; count < 5; count += 1) {
    voice.emitError(7);
    await advanceTime();
  }
  expect(voice.start).toHaveBeenCalledTimes(2);
});

test('each restart after a pause has its own retry', async () => {
  const { voice, getState, holdButton } = createHarness('android');
  await holdButton();
  for (const text of ['November', '459']) {
    voice.emitFinal(text);
    await advanceTime();
    voice.emitError(8);
    await advanceTime();
  }
  expect(getState()).toEqual({
    status: 'listening',
    partialText: 'November 459',
  });
});
