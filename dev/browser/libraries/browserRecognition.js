const LOCALE = 'en-US';
const ON_DEVICE_OPTIONS = { langs: [LOCALE], processLocally: true };
const MAX_ALTERNATIVES = 5;
const HINT_BOOST = 2;

// Web Speech API errors as Android's SpeechRecognizer numbers them.
const ERROR_NUMBERS = {
  aborted: 5,
  'no-speech': 7,
  'not-allowed': 9,
  'language-not-supported': 12,
};
const AUDIO_ERROR_NUMBER = 3;

const { SpeechRecognition, SpeechRecognitionPhrase } = window;

// A browser without `processLocally` may send audio to a server.
const canProcessLocally =
  'processLocally' in (SpeechRecognition?.prototype ?? {});

/** Resolves 'available', 'downloadable', 'downloading' or 'unavailable'. */
export const getLanguagePackStatus = async () =>
  canProcessLocally
    ? SpeechRecognition.available(ON_DEVICE_OPTIONS)
    : 'unavailable';

export const installLanguagePack = () =>
  SpeechRecognition.install(ON_DEVICE_OPTIONS);

const getCandidates = results =>
  Array.from({ length: MAX_ALTERNATIVES }, (_, rank) =>
    Array.from(results, result =>
      (result[rank] ?? result[0]).transcript.trim(),
    ).join(' '),
  );

/** Starts the browser's on-device recognizer. Requires the language pack. */
export const startBrowserSession = (hints, events) => {
  let candidates = [];
  const recognition = Object.assign(new SpeechRecognition(), {
    processLocally: true,
    lang: LOCALE,
    continuous: true,
    interimResults: true,
    maxAlternatives: MAX_ALTERNATIVES,
    phrases: hints.map(hint => new SpeechRecognitionPhrase(hint, HINT_BOOST)),
    onaudiostart: events.emitStart,
    onresult: ({ results }) => {
      candidates = getCandidates(results);
      events.emitPartialResults(candidates);
    },
    onerror: ({ error }) =>
      events.emitError(
        `${ERROR_NUMBERS[error] ?? AUDIO_ERROR_NUMBER}/${error}`,
      ),
    onend: () => events.emitResults(candidates),
  });
  recognition.start();
  return recognition;
};
