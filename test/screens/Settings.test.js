import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import {
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../app/renderApp';
import { storeCompletedSession } from '../app/storedSessions';
import { speakLine } from '../fakes/talkButton';

jest.useFakeTimers();

const openSettings = async options => {
  const app = await renderApp(options);
  await pressControl('tab', 'Settings');
  return app;
};

test('changed settings persist across a launch', async () => {
  const { dependencies } = await openSettings();
  await pressControl('switch', /^Haptics/);
  await pressControl('switch', /^Pilot voice/);
  await pressControl('radio', 'Strict');
  screen.unmount();
  const { services } = await launchApp(dependencies);

  expect(services.records.getPreferences()).toEqual({
    haptics: false,
    pilotVoice: false,
    strictness: 'strict',
    onboarded: true,
  });
});

test('a cancelled reset deletes nothing', async () => {
  const { services } = await openSettings({
    seedRecords: storeCompletedSession,
  });
  await pressButton(/^Reset progress/);
  await pressButton('Cancel');

  expect(services.records.getProgress().letterStats.Q.attempts).toBe(10);
});

test('About shows the package version', async () => {
  await openSettings();
  await pressButton(/^About/);

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('a clear radio check offers a way back', async () => {
  const { dependencies } = await openSettings();
  await pressButton(/^Radio check/);
  await speakLine(dependencies.voice, 'November 479 Charlie Papa');
  await pressButton('Done');

  expect(screen.queryByText('Your phone heard')).not.toBeOnTheScreen();
});

test.each([
  ['November 479 Charlie Papa', 'Loud and clear'],
  ['remember the shopping', 'Heard you, but not every word'],
  ['', 'Nothing heard'],
])('the radio check reports "%s" as "%s"', async (text, expectedTitle) => {
  const { dependencies } = await openSettings();
  await pressButton(/^Radio check/);
  await speakLine(dependencies.voice, text);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
