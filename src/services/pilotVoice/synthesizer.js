import { captureResult, createFailure, createSuccess } from '../result';

// Native scales: normal speed is 0.5 on iOS, and a multiplier of 1 on Android.
const SPEECH_RATES = {
  ios: { slow: 0.4, normal: 0.5, fast: 0.56 },
  android: { slow: 0.75, normal: 1, fast: 1.35 },
};

// Pitch keeps pilots distinct on a phone that has a single voice.
const PITCHES = [1, 0.8, 1.2, 0.9, 1.3, 0.7, 1.1];

// iOS lists sound effects ("Bells") and formant voices under these prefixes.
const NOVELTY_VOICE_ID = /^com\.apple\.(speech\.synthesis|eloquence)\./;

// Upper bound on the duration of an utterance at the slow rate.
const BASE_TIMEOUT_MS = 4000;
const TIMEOUT_PER_CHARACTER_MS = 130;

const FAILURE = createFailure('voice_unavailable');

const isUsableVoice = voice =>
  voice.language.startsWith('en') &&
  !voice.networkConnectionRequired &&
  !voice.notInstalled &&
  !NOVELTY_VOICE_ID.test(voice.id);

const getSortKey = voice => `${voice.language === 'en-US' ? 0 : 1}${voice.id}`;

/** Plays one utterance at a time through the text-to-speech library. */
export const createSynthesizer = ({ tts, platform }) => {
  let voices = [];
  let playback = null;

  const clearPlayback = () => {
    clearTimeout(playback.timeoutId);
    playback = null;
  };

  const endPlayback = (ended, result) => {
    if (ended === playback) {
      clearPlayback();
      ended.onEnd(result);
    }
  };

  const subscribeToEnd = (eventName, result) =>
    tts.addEventListener(eventName, async ({ utteranceId }) => {
      // The event can arrive before speak() has resolved the utterance id.
      const current = playback;
      if (current && utteranceId === (await current.pendingId)) {
        endPlayback(current, result);
      }
    });

  subscribeToEnd('tts-finish', createSuccess());
  // iOS has no error event, and rejects a listener for it.
  if (platform.OS === 'android') {
    subscribeToEnd('tts-error', FAILURE);
  }

  const loadVoices = async () => {
    await tts.getInitStatus();
    await tts.setIgnoreSilentSwitch('ignore');
    voices = (await tts.voices())
      .filter(isUsableVoice)
      .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
    if (voices.length === 0) {
      throw new Error('No offline English voice is installed');
    }
  };

  const configureVoice = async ({ voiceIndex = 0, rate = 'normal' }) => {
    if (voices.length === 0) {
      await loadVoices();
    }
    await tts.setDefaultVoice(voices[voiceIndex % voices.length].id);
    await tts.setDefaultPitch(PITCHES[voiceIndex % PITCHES.length]);
    const skipTransform = true;
    await tts.setDefaultRate(SPEECH_RATES[platform.OS][rate], skipTransform);
  };

  /** Stops the current utterance, if any, without calling its onEnd. */
  const stopPlayback = () => {
    if (playback) {
      clearPlayback();
      captureResult(() => tts.stop(false), FAILURE.error);
    }
  };

  /** Calls onEnd(result) when `utterance` finishes, fails or times out. */
  const startPlayback = (utterance, onEnd) => {
    const started = {
      onEnd,
      timeoutId: setTimeout(() => {
        stopPlayback();
        onEnd(FAILURE);
      }, BASE_TIMEOUT_MS + utterance.text.length * TIMEOUT_PER_CHARACTER_MS),
      pendingId: configureVoice(utterance)
        .then(() => started === playback && tts.speak(utterance.text))
        .catch(() => {
          // The selected voice may have been uninstalled.
          voices = [];
          endPlayback(started, FAILURE);
        }),
    };
    playback = started;
  };

  return { startPlayback, stopPlayback, isPlaying: () => playback !== null };
};
