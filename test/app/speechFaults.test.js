import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  advanceTime,
  pressTalkButton,
  releaseTalkButton,
  speakLine,
} from '../fakes/talkButton';
import { LANDING_CLEARANCE, startShift } from '../screens/startShift';
import { pressButton, renderApp, startMode } from './renderApp';

// Most of these script a fault that users of a speech library have reported.
jest.useFakeTimers();

const ALPHABET = 'Phonetic alphabet';

/** `getOutcomes` returns the correctness of each attempt stored so far. */
const startDrill = async (title, item, options, choices) => {
  const { dependencies, services } = await renderApp({
    content: { createDrillItem: () => item },
    ...options,
  });
  await startMode(title, choices);
  const getOutcomes = async () => {
    await act(() => services.records.syncRecords());
    const record = JSON.parse(await dependencies.storage.getItem('@attempts'));
    return (record?.data ?? []).map(attempt => attempt.correct);
  };
  return { ...dependencies, getOutcomes };
};

const startLetterQ = (platformName, options, choices) =>
  startDrill(ALPHABET, { letter: 'Q' }, { platformName, ...options }, choices);

const startCallsign = (platformName, characters, type = null) =>
  startDrill('Callsigns', { type, characters }, { platformName });

/** Emits events, then lets `durationMs` pass. */
const emitEvents = async (callback, durationMs = 400) => {
  act(() => {
    callback();
  });
  await advanceTime(durationMs);
};

test('without on-device support Learn opens, but a press starts nothing', async () => {
  const options = { modelStatus: 'unsupported' };
  const { voice } = await startLetterQ('ios', options, ['Learn']);
  await pressTalkButton();
  expect(screen.getByText('Quebec')).toBeVisible();
  expect(screen.getByText('No on-device speech recognition')).toBeVisible();
  expect(voice.start).not.toHaveBeenCalled();
});

test('the real library without its native module shows a message', async () => {
  const voice = require('@react-native-voice/voice').default;
  await startLetterQ('android', { voice }, ['Learn']);
  expect(screen.getByText('No on-device speech recognition')).toBeVisible();
});

test('Android ending at a pause gives one attempt, after release', async () => {
  const { voice, getOutcomes } = await startCallsign('android', '472CP');
  await pressTalkButton();
  await emitEvents(() => voice.emitFinal('November 472'));
  await emitEvents(() => voice.emitPartial('Charlie Papa'));
  expect(await getOutcomes()).toEqual([]);
  await releaseTalkButton();
  await emitEvents(() => voice.emitFinal());
  expect(await getOutcomes()).toEqual([true]);
});

test('iOS discarding words after a pause loses none', async () => {
  const { voice, getOutcomes } = await startCallsign('ios', '3AB', 'C172');
  await pressTalkButton();
  await emitEvents(() => voice.emitPartial('Cessna 3'), 2000);
  await emitEvents(() => ['Alpha', 'Alpha Bravo'].forEach(voice.emitPartial));
  await releaseTalkButton();
  await emitEvents(() => voice.emitFinal(''));
  expect(await getOutcomes()).toEqual([true]);
});

test('iOS sending Results for every word gives one attempt', async () => {
  const { voice, getOutcomes } = await startCallsign('ios', '459');
  await pressTalkButton();
  for (const text of ['November', 'November 4', 'November 459']) {
    await emitEvents(() => voice.emit('Results', { value: [text] }));
  }
  await releaseTalkButton();
  await emitEvents(() => voice.emit('End'));
  expect(await getOutcomes()).toEqual([true]);
});

test('Android error 5 in place of a final result keeps the answer', async () => {
  const { voice } = await startLetterQ('android');
  await pressTalkButton();
  await emitEvents(() => voice.emitPartial('Quebec'));
  await releaseTalkButton();
  await emitEvents(() => voice.emitError(5));
  expect(screen.getByText('Correct')).toBeVisible();
  expect(screen.getByLabelText('Hold to talk')).toHaveTextContent(
    'Hold to talk',
  );
});

test('iOS error 203 after silence stores no attempt', async () => {
  const { voice, getOutcomes } = await startLetterQ('ios');
  await pressTalkButton();
  await advanceTime(1000);
  await releaseTalkButton();
  await emitEvents(() => voice.emitError(203, 'Retry'));
  expect(screen.getByText("Didn't catch that")).toBeVisible();
  expect(await getOutcomes()).toEqual([]);
});

test('a busy Android recognizer is reported, and the next press works', async () => {
  const { voice, getOutcomes } = await startLetterQ('android');
  await pressTalkButton();
  await emitEvents(() => voice.emitError(8));
  await emitEvents(() => voice.emitError(8));
  await releaseTalkButton();
  expect(screen.getByText(/microphone is busy/)).toBeVisible();
  await speakLine(voice, 'Quebec');
  expect(await getOutcomes()).toEqual([true]);
});

test('Android error 13 offers the language download', async () => {
  const { voice } = await startLetterQ('android');
  await pressTalkButton();
  await emitEvents(() => voice.emitError(13));
  await pressButton('Download');
  expect(voice.downloadOnDeviceModel).toHaveBeenCalledWith('en-US');
});

test("Android's back button discards the capture and asks before leaving", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { voice, getOutcomes } = await startLetterQ('android');
  await pressTalkButton();
  await emitEvents(() => voice.emitPartial('Quebec'));
  const [, handleBackPress] = addListener.mock.calls[0];
  await emitEvents(handleBackPress, 20000);
  expect(screen.getByText('Keep going')).toBeVisible();
  expect(await getOutcomes()).toEqual([]);
});

test.each([
  ['November 1:30', '130'],
  ['November $199', '199'],
  ['November 47-21', '4721'],
])('"%s" is correct for N%s', async (text, characters) => {
  const { voice, getOutcomes } = await startCallsign('android', characters);
  await speakLine(voice, text);
  expect(await getOutcomes()).toEqual([true]);
});

test.each([
  [
    'throws',
    () => {
      throw new Error('Unsupported argument type');
    },
  ],
  ['rejects', () => Promise.reject(new Error('not_ready'))],
])('a call over a pilot is read back when tts.stop %s', async (_, stop) => {
  const { tts, voice } = await startShift();
  tts.finishesImmediately = false;
  tts.stop.mockImplementation(stop);
  await speakLine(voice, LANDING_CLEARANCE);
  await advanceTime(500);
  await speakLine(voice, 'Cessna 472CP go around');
  expect(tts.stop).toHaveBeenCalled();
  expect(screen.getByText(/^Going around, /)).toBeVisible();
});
