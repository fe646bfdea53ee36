import { act, fireEvent, screen } from '@testing-library/react-native';
import { ListenButton } from '../../../src/components/Radio/ListenButton';
import { renderWithServices } from '../../fakes/renderWithServices';

// fireEventAsync would wait for the end of the utterance.
const pressButton = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });

const renderButtons = async options => {
  const fakes = await renderWithServices(
    <>
      <ListenButton spoken="Alfa" />
      <ListenButton spoken="Bravo" label="Hear Bravo" compact />
    </>,
    options,
  );
  fakes.tts.finishesImmediately = false;
  return fakes;
};

test('it speaks even when the pilot voice setting is off', async () => {
  const { tts } = await renderButtons({ preferences: { pilotVoice: false } });
  await pressButton('Listen');
  expect(tts.spokenTexts).toEqual(['Alfa']);
});

test('a second press stops the speech', async () => {
  const { tts } = await renderButtons();
  await pressButton('Listen');
  await pressButton('Stop');
  expect(tts.stop).toHaveBeenCalledTimes(1);
  expect(tts.spokenTexts).toEqual(['Alfa']);
});

test('another button replaces the speech without waiting', async () => {
  const { tts } = await renderButtons();
  await pressButton('Listen');
  await pressButton('Hear Bravo');
  expect(tts.spokenTexts).toEqual(['Alfa', 'Bravo']);
});

test('speech that a transmission interrupts is not repeated', async () => {
  const { services, tts } = await renderButtons();
  await pressButton('Listen');
  await act(async () => services.pilotVoice.pause());
  await act(async () => services.pilotVoice.resume());
  expect(tts.spokenTexts).toEqual(['Alfa']);
});

test('a phone without voices shows "No voice"', async () => {
  const { tts } = await renderButtons();
  tts.voices.mockResolvedValue([]);
  await pressButton('Listen');
  expect(screen.getByText('No voice')).toBeVisible();
});
