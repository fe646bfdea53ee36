import { createFailure } from '../result';
import { createSynthesizer } from './synthesizer';

/** A queue of utterances that play one at a time. */
export const createPilotVoiceService = libraries => {
  const synthesizer = createSynthesizer(libraries);
  let queue = [];
  let isPaused = false;

  const playNext = () => {
    if (isPaused || synthesizer.isPlaying() || queue.length === 0) {
      return;
    }
    synthesizer.startPlayback(queue[0], result => {
      queue.shift().resolve(result);
      playNext();
    });
  };

  const cancelUtterances = shouldCancel => {
    const cancelled = queue.filter(shouldCancel);
    if (cancelled.includes(queue[0])) {
      synthesizer.stopPlayback();
    }
    queue = queue.filter(utterance => !cancelled.includes(utterance));
    cancelled.forEach(({ resolve }) => resolve(createFailure('cancelled')));
    playNext();
  };

  return {
    /**
     * Resolves when `text` has been spoken. `options` is { voiceIndex, rate,
     * owner, cancelOnPause }; `owner` is any value that stop() can match.
     */
    speak: (text, options) =>
      new Promise(resolve => {
        queue.push({ ...options, text, resolve });
        playNext();
      }),

    stop: owner => cancelUtterances(utterance => utterance.owner === owner),

    stopAll: () => cancelUtterances(() => true),

    /** Silences the queue. resume() repeats the interrupted utterance. */
    pause: () => {
      isPaused = true;
      synthesizer.stopPlayback();
      cancelUtterances(utterance => utterance.cancelOnPause);
    },

    resume: () => {
      isPaused = false;
      playNext();
    },
  };
};
