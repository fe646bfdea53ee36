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

const isUsableVoice = voice =>
  voice.language.startsWith('en') &&
  !voice.networkConnectionRequired &&
  !voice.notInstalled &&
  !NOVELTY_VOICE_ID.test(voice.id);

const getSortKey = voice => `${voice.language === 'en-US' ? 0 : 1}${voice.id}`;

/** Plays one utterance at a time through the text-to-speech library. */
export const createSynthesizer = ({ tts, platform }) => {
  let voices = [];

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

  /**
   * Calls onEnd(result) when `utterance` finishes, fails or times out. Returns
   * a function that stops the playback without calling onEnd.
   */
  const playUtterance = (utterance, onEnd) => {
    const failure = createFailure('voice_unavailable');
    const subscriptions = [];
    let isActive = true;

    const releaseResources = () => {
      isActive = false;
      clearTimeout(timeoutId);
      subscriptions.splice(0).forEach(subscription => subscription.remove());
    };

    const endPlayback = result => {
      if (isActive) {
        releaseResources();
        onEnd(result);
      }
    };

    const stopEngine = () => captureResult(() => tts.stop(false));

    const timeoutId = setTimeout(() => {
      stopEngine();
      endPlayback(failure);
    }, BASE_TIMEOUT_MS + utterance.text.length * TIMEOUT_PER_CHARACTER_MS);

    const endOnEvent = (eventName, result) =>
      subscriptions.push(
        tts.addEventListener(eventName, async ({ utteranceId }) => {
          if (utteranceId === (await pendingId)) {
            endPlayback(result);
          }
        }),
      );

    const startPlayback = async () => {
      endOnEvent('tts-finish', createSuccess());
      // iOS has no error event, and rejects a listener for it.
      if (platform.OS === 'android') {
        endOnEvent('tts-error', failure);
      }
      await configureVoice(utterance);
      return isActive ? tts.speak(utterance.text) : null;
    };

    const pendingId = startPlayback().catch(() => endPlayback(failure));

    return () => {
      releaseResources();
      stopEngine();
    };
  };

  return { playUtterance };
};
