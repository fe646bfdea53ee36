import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { usePushToTalk } from '../../src/hooks/usePushToTalk';
import {
  FINAL_RESULT_TIMEOUT_MS,
  MAX_HOLD_MS,
} from '../../src/services/speech/pushToTalk';
import { renderWithServices } from '../fakes/renderWithServices';
import { advanceTime } from '../fakes/talkButton';

const EVENT_WEIGHTS = {
  press: 6,
  release: 5,
  start: 1,
  partial: 5,
  final: 4,
  error: 2,
  nextItem: 2,
  background: 1,
  unmount: 1,
};

// A null delay leaves native calls pending when the next event occurs.
const stepArbitrary = fc.record({
  eventName: fc.oneof(
    ...Object.entries(EVENT_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  errorNumber: fc.constantFrom(3, 5, 7, 8, 203, 301, 1101),
  delayMs: fc.constantFrom(null, 0, 100, 400, 400, 2000, MAX_HOLD_MS),
});

const scriptArbitrary = fc.record({
  platformName: fc.constantFrom('ios', 'android'),
  steps: fc.array(stepArbitrary, { minLength: 8, maxLength: 30, size: 'max' }),
});

/** Runs `script`. The text of a result is the number of the latest press. */
const runScript = async ({ platformName, steps }) => {
  const presses = [];
  const grades = [];
  const idleMicrophoneStates = [];
  // Incremented by each event that must discard a capture in progress.
  let epoch = 0;
  let props = { mountKey: 0, itemKey: 0 };
  let pushToTalk;

  const Drill = ({ itemKey }) => {
    pushToTalk = usePushToTalk({
      resetKey: itemKey,
      onPress: () => presses.push({ epoch }),
      onTranscript: ({ text }) =>
        grades.push({ text, epoch, pressNumber: presses.length }),
    });
    return null;
  };
  const createElement = () => (
    <Drill key={props.mountKey} itemKey={props.itemKey} />
  );
  const incrementProp = name => {
    epoch += 1;
    props = { ...props, [name]: props[name] + 1 };
    screen.rerender(createElement());
  };

  const fakes = await renderWithServices(createElement(), { platformName });
  const { appState, services, tts, voice } = fakes;
  const events = {
    press: () => pushToTalk.press(),
    release: () => pushToTalk.release(),
    start: () => voice.emit('Start'),
    partial: () => voice.emitPartial(String(presses.length)),
    final: () => voice.emitFinal(String(presses.length)),
    error: number => voice.emitError(number),
    nextItem: () => incrementProp('itemKey'),
    unmount: () => incrementProp('mountKey'),
    background: () => {
      epoch += 1;
      appState.emit('change', 'background');
    },
  };

  const lastStep = {
    eventName: 'start',
    delayMs: 2 * (MAX_HOLD_MS + FINAL_RESULT_TIMEOUT_MS),
  };
  for (const { eventName, errorNumber, delayMs } of [...steps, lastStep]) {
    act(() => events[eventName](errorNumber));
    if (delayMs !== null) {
      await advanceTime(delayMs);
      if (pushToTalk.status === 'idle') {
        idleMicrophoneStates.push(voice.isMicrophoneOpen);
      }
    }
  }
  idleMicrophoneStates.push(voice.isMicrophoneOpen);
  services.pilotVoice.speak('roger');
  await advanceTime(0);
  screen.unmount();
  return {
    presses,
    grades,
    idleMicrophoneStates,
    spokenTexts: tts.spokenTexts,
  };
};

// The seed is fixed, so every property checks the same scripts.
const runsByScript = new Map();

const assertForAllScripts = async checkRun => {
  let gradeCount = 0;
  await fc.assert(
    fc.asyncProperty(scriptArbitrary, async script => {
      const key = JSON.stringify(script);
      const run = runsByScript.get(key) ?? (await runScript(script));
      runsByScript.set(key, run);
      gradeCount += run.grades.length;
      checkRun(run);
    }),
    { numRuns: 200 },
  );
  // Guards against scripts that never reach a grade.
  expect(gradeCount).toBeGreaterThan(50);
};

describe('in any order of events', () => {
  test('a press is graded at most once', () =>
    assertForAllScripts(({ grades }) => {
      const pressNumbers = grades.map(grade => grade.pressNumber);
      expect(pressNumbers).toEqual([...new Set(pressNumbers)]);
    }));

  test('a grade holds no text of an earlier press', () =>
    assertForAllScripts(({ grades }) =>
      grades.forEach(({ text, pressNumber }) =>
        expect(text).toMatch(new RegExp(`^(${pressNumber} ?)+$`)),
      ),
    ));

  test('no result is graded after a new item, backgrounding or unmounting', () =>
    assertForAllScripts(({ grades, presses }) =>
      grades.forEach(({ epoch, pressNumber }) =>
        expect(epoch).toBe(presses[pressNumber - 1].epoch),
      ),
    ));

  test('the microphone is never left open', () =>
    assertForAllScripts(({ idleMicrophoneStates }) =>
      expect(idleMicrophoneStates).not.toContain(true),
    ));

  test('the pilot voice is never left paused', () =>
    assertForAllScripts(({ spokenTexts }) =>
      expect(spokenTexts).toEqual(['roger']),
    ));
});
