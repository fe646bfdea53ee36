import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { MicrophoneBanner } from '../../../src/components/Radio/MicrophoneBanner';
import { TalkButton } from '../../../src/components/Radio/TalkButton';
import { usePushToTalk } from '../../../src/hooks/usePushToTalk';
import { Palette } from '../../../src/theme/Palette';
import { renderWithServices } from '../../fakes/renderWithServices';
import {
  advanceTime,
  pressTalkButton,
  releaseTalkButton,
  speakLine,
} from '../../fakes/talkButton';

const RED_STYLE = { backgroundColor: Palette.danger.base };

const Radio = ({ onTranscript }) => (
  <>
    <MicrophoneBanner />
    <TalkButton pushToTalk={usePushToTalk({ hints: [], onTranscript })} />
  </>
);

const renderRadio = async options => {
  const heardTexts = [];
  const radio = <Radio onTranscript={({ text }) => heardTexts.push(text)} />;
  return { heardTexts, ...(await renderWithServices(radio, options)) };
};

const getButton = () => screen.getByRole('button', { name: 'Hold to talk' });

test('the button is red only once the microphone is open', async () => {
  const { voice } = await renderRadio();
  voice.emitsStart = false;
  await pressTalkButton();
  expect(getButton()).not.toHaveStyle(RED_STYLE);
  act(() => voice.emit('Start'));
  expect(getButton()).toHaveStyle(RED_STYLE);
});

test('the button counts the seconds of a transmission', async () => {
  await renderRadio();
  await pressTalkButton();
  await advanceTime(3000);
  expect(getButton()).toHaveTextContent('Transmitting0:03');
});

test('silence shows "Didn\'t catch that" until the next press', async () => {
  const { voice } = await renderRadio();
  await speakLine(voice, '');
  expect(screen.getByText("Didn't catch that")).toBeVisible();
  await speakLine(voice, 'Kilo');
  expect(screen.queryByText("Didn't catch that")).toBeNull();
});

test('a tap explains that the button must be held', async () => {
  await renderRadio();
  await pressTalkButton();
  await releaseTalkButton();
  expect(screen.getByText('Keep holding while you speak')).toBeVisible();
});

test.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'click'],
])('with %s, one tap starts and the next stops', async (_, eventName) => {
  const { voice, heardTexts } = await renderRadio();
  await fireEventAsync(getButton(), eventName, { nativeEvent: {} });
  await advanceTime(1000);
  await fireEventAsync(getButton(), eventName, { nativeEvent: {} });
  await act(async () => voice.emitFinal('Kilo'));
  expect(heardTexts).toEqual(['Kilo']);
});

test('the click that follows a touch starts nothing', async () => {
  const { voice } = await renderRadio();
  const nativeEvent = { pointerType: 'touch' };
  await fireEventAsync(getButton(), 'click', { nativeEvent });
  expect(voice.start).not.toHaveBeenCalled();
});

describe('haptics', () => {
  test('precede the start of recognition', async () => {
    const { haptics, voice } = await renderRadio();
    await pressTalkButton();
    expect(haptics.trigger.mock.invocationCallOrder[0]).toBeLessThan(
      voice.start.mock.invocationCallOrder[0],
    );
  });

  test('follow the setting', async () => {
    const { haptics } = await renderRadio({ preferences: { haptics: false } });
    await pressTalkButton();
    expect(haptics.trigger).not.toHaveBeenCalled();
  });

  test('can fail without affecting the capture', async () => {
    const { haptics, voice, heardTexts } = await renderRadio();
    haptics.trigger.mockImplementation(() => {
      throw new Error('No vibrator');
    });
    await speakLine(voice, 'Kilo');
    expect(heardTexts).toEqual(['Kilo']);
  });
});

test.each([
  [13, 'Speech pack needed'],
  [12, 'No on-device speech recognition'],
  [9, 'Microphone is off'],
])('error %i disables the button and shows "%s"', async (number, title) => {
  const { voice } = await renderRadio({ platformName: 'android' });
  await pressTalkButton();
  await act(async () => voice.emitError(number));
  expect(screen.getByText(title)).toBeVisible();
  expect(getButton()).toBeDisabled();
});

test('a pilot waits until the microphone has closed', async () => {
  const { services, tts, voice } = await renderRadio();
  await pressTalkButton();
  services.pilotVoice.speak('roger');
  await advanceTime(1000);
  await releaseTalkButton();
  await act(async () => voice.emitFinal('Kilo'));
  await advanceTime(0);
  expect(tts.speak.mock.invocationCallOrder[0]).toBeGreaterThan(
    voice.destroy.mock.invocationCallOrder[0],
  );
});
