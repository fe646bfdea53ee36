import { screen } from '@testing-library/react-native';
import { usePilotVoice } from '../../src/hooks/usePilotVoice';
import { renderWithServices } from '../fakes/renderWithServices';

let pilotVoice;

const Consumer = () => {
  pilotVoice = usePilotVoice();
  return null;
};

test('speak resolves when the utterance has finished', async () => {
  await renderWithServices(<Consumer />);
  expect((await pilotVoice.speak('roger')).success).toBe(true);
});

test('speak fails when the setting is off', async () => {
  await renderWithServices(<Consumer />, {
    preferences: { pilotVoice: false },
  });
  expect((await pilotVoice.speak('roger')).error).toBe('voice_disabled');
});

test('unmounting cancels the utterance', async () => {
  const { tts } = await renderWithServices(<Consumer />);
  tts.finishesImmediately = false;
  const pendingResult = pilotVoice.speak('roger');
  screen.unmount();
  expect((await pendingResult).error).toBe('cancelled');
});
