import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MIN_HOLD_MS } from '../../src/services/speech/pushToTalk';

const FRAME_MS = 17;

// fireGestureHandler always completes a gesture, so it cannot hold the button.
const emitStateChange = (oldState, state) =>
  act(async () => {
    const { handlerTag } = getByGestureTestId('talk-gesture');
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
    });
  });

export const pressTalkButton = () =>
  emitStateChange(State.UNDETERMINED, State.BEGAN);

export const releaseTalkButton = () => emitStateChange(State.BEGAN, State.END);

/** Requires Jest's fake timers. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const advanceFrame = () => advanceTime(FRAME_MS);

/** Holds the talk button, emits `text` as a partial result, and releases. */
export const speakPartialLine = async (voice, text) => {
  await pressTalkButton();
  await act(async () => voice.emitPartial(text));
  await advanceTime(MIN_HOLD_MS);
  await releaseTalkButton();
};

/** Says `text` through the fake `voice`, and waits for the whole screen to update. */
export const speakLine = async (voice, text, alternatives = []) => {
  await speakPartialLine(voice, text);
  await act(async () => voice.emitFinal(text, ...alternatives));
  await advanceFrame();
};
