import { MIN_HOLD_MS } from '../../../src/services/speech/pushToTalk';
import { createSpeechService } from '../../../src/services/speech/speech';
import { createFakeVoice } from '../../fakes/fakeVoice';

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/**
 * The real speech service over the fake voice library. `outcomes` collects the
 * text or the error code of each result.
 */
export const createHarness = (platformName = 'ios') => {
  jest.useFakeTimers();
  const voice = createFakeVoice(platformName);
  const speech = createSpeechService({ voice, platform: { OS: platformName } });
  const states = [];
  const outcomes = [];
  const transcripts = [];
  const readAheadTexts = [];
  const machine = speech.createPushToTalk({
    onPress: () => {},
    onClose: () => {},
    onChange: state => states.push(state),
    onReadAhead: text => readAheadTexts.push(text),
    onResult: ({ data, error }) => {
      outcomes.push(error ?? data.text);
      transcripts.push(data);
    },
  });

  return {
    voice,
    outcomes,
    transcripts,
    readAheadTexts,
    getState: () => states.at(-1),
    holdButton: (durationMs = MIN_HOLD_MS, options = {}) => {
      machine.press(options);
      return advanceTime(durationMs);
    },
    releaseButton: () => {
      machine.release();
      return advanceTime();
    },
    cancelCapture: machine.cancel,
  };
};
