import { MIN_HOLD_MS } from '../../src/services/speech/pushToTalk';
import {
  findTalkButton,
  pressTalkButton,
  releaseTalkButton,
} from './talkButton';

const HOLD_DURATION_MS = MIN_HOLD_MS + 50;

export const waitForDuration = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Emits `text` word by word as partial results, and whole on stop(). */
const startTextSession = ({ text, onSent }, events) => {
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
      onSent?.();
      events.emitResults([text]);
    },
  };
};

/** A recognizer whose input is the text of the "What you say" box. */
export const createTypedSpeech = () => {
  let transmission = null;
  let queue = Promise.resolve();
  let getDraft = null;

  const holdTalkButton = async text => {
    const button = findTalkButton();
    if (!button) {
      return false;
    }
    transmission = { text };
    pressTalkButton(button);
    await waitForDuration(HOLD_DURATION_MS);
    releaseTalkButton(button);
    await waitForDuration(0);
    transmission = null;
    return true;
  };

  return {
    /** Holds the talk button and says `text`. Resolves false without a button. */
    transmitText: text => {
      queue = queue.then(() => holdTalkButton(text));
      return queue;
    },

    isTransmitting: () => transmission !== null,

    /** `callback` returns { text, onSent } when the button is held by hand. */
    setDraftSource: callback => {
      getDraft = callback;
    },

    startSession: events =>
      startTextSession(transmission ?? getDraft(), events),
  };
};
