import { createPilotVoiceService } from '../../../src/services/pilotVoice/pilotVoice';
import { createFakeTts } from '../../fakes/fakeTts';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const createService = (platformName = 'android') => {
  const tts = createFakeTts();
  const platform = { OS: platformName };
  return { tts, pilotVoice: createPilotVoiceService({ tts, platform }) };
};

describe('with one utterance playing and one queued', () => {
  let tts, pilotVoice, firstResult;

  beforeEach(async () => {
    ({ tts, pilotVoice } = createService());
    tts.finishesImmediately = false;
    firstResult = pilotVoice.speak('first', { owner: 'prompt' });
    pilotVoice.speak('second', { owner: 'tower' });
    await flushPromises();
  });

  test('the second starts only when the first finishes', async () => {
    expect(tts.spokenTexts).toEqual(['first']);
    tts.finishUtterance();
    await flushPromises();
    expect(tts.spokenTexts).toEqual(['first', 'second']);
  });

  test('a finish event of another utterance is ignored', async () => {
    tts.finishUtterance('other');
    await flushPromises();
    expect(tts.spokenTexts).toEqual(['first']);
  });

  test('a lost finish event times out and the queue continues', async () => {
    await jest.advanceTimersByTimeAsync(5000);
    expect(tts.spokenTexts).toEqual(['first', 'second']);
  });

  test('an error event fails the first and starts the second', async () => {
    tts.emit('tts-error', { utteranceId: 1 });
    await flushPromises();
    expect((await firstResult).error).toBe('voice_unavailable');
    expect(tts.spokenTexts).toEqual(['first', 'second']);
  });

  test('pause stops the engine and starts nothing', async () => {
    pilotVoice.pause();
    await jest.advanceTimersByTimeAsync(15000);
    expect(tts.stop.mock.calls).toEqual([[false]]);
    expect(tts.spokenTexts).toEqual(['first']);
  });

  test('resume repeats the interrupted utterance', async () => {
    pilotVoice.pause();
    tts.finishesImmediately = true;
    pilotVoice.resume();
    await flushPromises();
    expect(tts.spokenTexts).toEqual(['first', 'first', 'second']);
  });

  test('stop cancels only the utterances of its owner', async () => {
    pilotVoice.stop('prompt');
    await flushPromises();
    expect((await firstResult).error).toBe('cancelled');
    expect(tts.spokenTexts).toEqual(['first', 'second']);
  });

  test('cancelling the queued utterance does not stop the engine', () => {
    pilotVoice.stop('tower');
    expect(tts.stop).not.toHaveBeenCalled();
  });
});

test('an utterance paused while the engine initializes is not spoken', async () => {
  const { tts, pilotVoice } = createService();
  pilotVoice.speak('first');
  pilotVoice.pause();
  await flushPromises();
  expect(tts.spokenTexts).toEqual([]);
});

test.each(['getInitStatus', 'voices', 'setDefaultVoice', 'speak'])(
  'a rejected %s fails that utterance only',
  async methodName => {
    const { tts, pilotVoice } = createService();
    tts[methodName].mockRejectedValueOnce(new Error('not_ready'));
    expect((await pilotVoice.speak('first')).error).toBe('voice_unavailable');
    expect((await pilotVoice.speak('second')).success).toBe(true);
  },
);

test.each([
  { id: 'network', language: 'en-US', networkConnectionRequired: true },
  { id: 'missing', language: 'en-US', notInstalled: true },
  { id: 'french', language: 'fr-FR' },
  { id: 'com.apple.speech.synthesis.voice.Bells', language: 'en-US' },
])('the voice $id is never used', async voice => {
  const { tts, pilotVoice } = createService();
  tts.voices.mockResolvedValue([voice]);
  expect((await pilotVoice.speak('first')).error).toBe('voice_unavailable');
  expect(tts.speak).not.toHaveBeenCalled();
});

describe('on a phone with a single voice', () => {
  const getPitches = async voiceIndexes => {
    const { tts, pilotVoice } = createService();
    for (const voiceIndex of voiceIndexes) {
      await pilotVoice.speak('roger', { voiceIndex });
    }
    return tts.setDefaultPitch.mock.calls.flat();
  };

  test('six pilots have six pitches', async () => {
    expect(new Set(await getPitches([3, 4, 5, 6, 7, 8])).size).toBe(6);
  });

  test('a pilot keeps the same pitch', async () => {
    const [first, , third] = await getPitches([2, 5, 2]);
    expect(third).toBe(first);
  });
});

test('pilots take the US voices first, in a fixed order', async () => {
  const { tts, pilotVoice } = createService();
  tts.voices.mockResolvedValue([
    { id: 'a', language: 'en-GB' },
    { id: 'c', language: 'en-US' },
    { id: 'b', language: 'en-US' },
  ]);
  for (const voiceIndex of [0, 1, 2]) {
    await pilotVoice.speak('roger', { voiceIndex });
  }
  expect(tts.setDefaultVoice.mock.calls.flat()).toEqual(['b', 'c', 'a']);
});

test.each([
  ['ios', 0.5],
  ['android', 1],
])(
  'rates on %s lie around its native normal rate %d',
  async (platformName, normalRate) => {
    const { tts, pilotVoice } = createService(platformName);
    for (const rate of ['slow', 'normal', 'fast']) {
      await pilotVoice.speak('roger', { rate });
    }
    const [[slow], normal, [fast]] = tts.setDefaultRate.mock.calls;
    expect(normal).toEqual([normalRate, true]);
    expect(slow).toBeLessThan(normalRate);
    expect(fast).toBeGreaterThan(normalRate);
  },
);
