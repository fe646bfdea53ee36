import { createFailure, createSuccess } from '../result';
import { joinSegments } from './segments';

export const MIN_HOLD_MS = 300;
export const MAX_HOLD_MS = 15000;
export const FINAL_RESULT_TIMEOUT_MS = 1500;

// A session ends normally with a final result (null) or after silence.
const NORMAL_END_CODES = [null, 'no_speech'];
const RETRYABLE_CODES = [...NORMAL_END_CODES, 'interrupted', 'recognizer_busy'];

/**
 * The push-to-talk state machine:
 *
 *   idle -press-> opening -ready-> listening -release-> finishing -end-> idle
 *
 * A session that ends while the button is held returns to `opening`. Each
 * accepted press calls onPress() once and then onResult() once, with a
 * transcript or an error code. onClose() follows when the microphone is closed.
 * During `finishing`, the text so far goes to onReadAhead(text), not onChange().
 */
export const createPushToTalk = (
  recognizer,
  { onPress, onChange, onReadAhead, onResult, onClose },
) => {
  let status = 'idle';
  let capture = null;

  const isHeld = () => status === 'opening' || status === 'listening';

  const setStatus = nextStatus => {
    status = nextStatus;
    const partialText = capture ? joinSegments(capture.segments).text : '';
    onChange({ status, partialText });
  };

  const startTimeout = (name, callback, delayMs) => {
    clearTimeout(capture.timeoutIds[name]);
    capture.timeoutIds[name] = setTimeout(callback, delayMs);
  };

  // A timeout, so that later text or the final result in the same task cancels it.
  const scheduleReadAhead = () => {
    const { text } = joinSegments(capture.segments);
    startTimeout('readAhead', () => onReadAhead(text), 0);
  };

  const endCapture = result => {
    const { timeoutIds, queuedOptions } = capture;
    Object.values(timeoutIds).forEach(timeoutId => clearTimeout(timeoutId));
    capture = null;
    recognizer.closeSession().then(() => status === 'idle' && onClose());
    setStatus('idle');
    onResult(result);
    if (queuedOptions) {
      press(queuedOptions);
    }
  };

  const deliverTranscript = errorCode => {
    const transcript = joinSegments(capture.segments);
    const isSilence = !errorCode || errorCode === 'interrupted';
    endCapture(
      transcript.text
        ? createSuccess(transcript)
        : createFailure(isSilence ? 'no_speech' : errorCode),
    );
  };

  const handleText = (candidates, startsSegment) => {
    if (!startsSegment) {
      capture.segments.pop();
    }
    capture.segments.push(candidates);
    if (isHeld()) {
      setStatus(status);
    } else {
      scheduleReadAhead();
    }
  };

  const handleSessionEnd = errorCode => {
    if (status === 'finishing') {
      deliverTranscript(errorCode);
    } else if (status === 'listening' && NORMAL_END_CODES.includes(errorCode)) {
      capture.hasRetried = false;
      openSession();
    } else if (!capture.hasRetried && RETRYABLE_CODES.includes(errorCode)) {
      capture.hasRetried = true;
      recognizer.closeSession();
      openSession();
    } else {
      // The speaker was cut off, so the partial text must not be graded.
      endCapture(createFailure(errorCode));
    }
  };

  const openSession = () => {
    capture.segments.push([]);
    setStatus('opening');
    recognizer.openSession(capture.options, {
      onReady: () => status === 'opening' && setStatus('listening'),
      onText: handleText,
      onEnd: handleSessionEnd,
    });
  };

  /** A press during `finishing` takes effect when the result has arrived. */
  const press = options => {
    if (status === 'finishing') {
      capture.queuedOptions = options;
    } else if (status === 'idle') {
      onPress();
      capture = { options, segments: [], timeoutIds: {}, isTap: true };
      startTimeout('minHold', () => (capture.isTap = false), MIN_HOLD_MS);
      startTimeout('maxHold', () => isHeld() && release(), MAX_HOLD_MS);
      openSession();
    }
  };

  const release = () => {
    if (status === 'finishing') {
      capture.queuedOptions = null;
    } else if (isHeld() && capture.isTap) {
      endCapture(createFailure('too_short'));
    } else if (status === 'opening') {
      // The session has received no audio, so it has no result to wait for.
      deliverTranscript(null);
    } else if (status === 'listening') {
      setStatus('finishing');
      startTimeout(
        'finalResult',
        () => deliverTranscript(null),
        FINAL_RESULT_TIMEOUT_MS,
      );
      recognizer.requestFinalResult();
      scheduleReadAhead();
    }
  };

  const cancel = () => {
    if (status !== 'idle') {
      capture.queuedOptions = null;
      endCapture(createFailure('cancelled'));
    }
  };

  return { press, release, cancel };
};
