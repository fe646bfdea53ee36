import { createFakeEmitter } from './fakeEmitter';

const createAsyncMock = value => jest.fn(async () => value);

/** react-native-tts. `spokenTexts` records every utterance that started. */
export const createFakeTts = () => {
  const tts = {
    ...createFakeEmitter(),
    spokenTexts: [],
    // When false, an utterance lasts until finishUtterance() is called.
    finishesImmediately: true,

    getInitStatus: createAsyncMock('success'),
    setIgnoreSilentSwitch: createAsyncMock('success'),
    setDefaultVoice: createAsyncMock('success'),
    setDefaultPitch: createAsyncMock('success'),
    setDefaultRate: createAsyncMock('success'),
    voices: createAsyncMock([{ id: 'en-us-x-local', language: 'en-US' }]),
    stop: createAsyncMock(true),
    speak: jest.fn(async text => {
      const utteranceId = tts.spokenTexts.push(text);
      if (tts.finishesImmediately) {
        tts.finishUtterance();
      }
      return utteranceId;
    }),

    finishUtterance: (utteranceId = tts.spokenTexts.length) =>
      tts.emit('tts-finish', { utteranceId }),
  };
  return tts;
};
