/** react-native-tts over the browser's speech synthesis, with Android's events. */
export const createBrowserTts = () => {
  const events = new EventTarget();
  const defaults = {};
  let lastUtteranceId = 0;

  const setDefaults = async changes => Object.assign(defaults, changes);

  // The first call makes the browser start loading its voices.
  speechSynthesis.getVoices();

  return {
    getInitStatus: async () => 'success',
    setIgnoreSilentSwitch: async () => true,
    setDefaultPitch: pitch => setDefaults({ pitch }),
    setDefaultRate: rate => setDefaults({ rate }),
    setDefaultVoice: id =>
      setDefaults({
        voice: speechSynthesis.getVoices().find(voice => voice.voiceURI === id),
      }),

    voices: async () =>
      speechSynthesis.getVoices().map(voice => ({
        id: voice.voiceURI,
        name: voice.name,
        language: voice.lang,
        networkConnectionRequired: !voice.localService,
      })),

    speak: async text => {
      lastUtteranceId += 1;
      const detail = { utteranceId: lastUtteranceId };
      const emit = name =>
        events.dispatchEvent(new CustomEvent(name, { detail }));
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), defaults, {
          onend: () => emit('tts-finish'),
          onerror: () => emit('tts-error'),
        }),
      );
      return detail.utteranceId;
    },

    stop: async () => speechSynthesis.cancel(),

    addEventListener: (name, handler) => {
      const listener = event => handler(event.detail);
      events.addEventListener(name, listener);
      return { remove: () => events.removeEventListener(name, listener) };
    },
  };
};
