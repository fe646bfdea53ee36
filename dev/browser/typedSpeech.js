import { MIN_HOLD_MS } from '../../src/services/speech/pushToTalk';
import {
  findTalkButton,
  pressTalkButton,
  releaseTalkButton,
} from './talkButton';

const HOLD_DURATION_MS = MIN_HOLD_MS + 50;

const waitForDuration = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Emits `text` word by word as partial results, and whole on stop(). */
const startTextSession = (text, events) => {
  const words = text.split(/\s+/);
  let wordCount = 0;
  const abort = () => clearInterval(intervalId);
  const intervalId = setInterval(() => {
    wordCount += 1;
    events.emitPartialResults([words.slice(0, wordCount).join(' ')]);
    if (wordCount === words.length) {
      abort();
    }
  }, MIN_HOLD_MS / (words.length + 1));
  events.emitStart();
  return {
    abort,
    stop: () => {
      abort();
      events.emitResults([text]);
    },
  };
};

/** A recognizer whose input is the text of the "What you say" box. */
export const createTypedSpeech = () => {
  let transmittedText = null;
  let lastTransmission = Promise.resolve();
  let takeDraft = () => '';

  const holdTalkButton = async text => {
    const button = findTalkButton();
    if (!button) {
      return false;
    }
    transmittedText = text;
    pressTalkButton(button);
    await waitForDuration(HOLD_DURATION_MS);
    releaseTalkButton(button);
    await waitForDuration(0);
    transmittedText = null;
    return true;
  };

  return {
    /** Holds the talk button and says `text`. Resolves false without a button. */
    transmitText: text => {
      lastTransmission = lastTransmission.then(() => holdTalkButton(text));
      return lastTransmission;
    },

    isTransmitting: () => transmittedText !== null,

    /** `callback` supplies the text when the visitor holds the button by hand. */
    setDraftSource: callback => {
      takeDraft = callback;
    },

    startSession: events =>
      startTextSession(transmittedText ?? takeDraft(), events),
  };
};
