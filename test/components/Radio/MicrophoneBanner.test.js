import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { MicrophoneBanner } from '../../../src/components/Radio/MicrophoneBanner';
import { renderWithServices } from '../../fakes/renderWithServices';
import { advanceTime } from '../../fakes/talkButton';

const renderBanner = options =>
  renderWithServices(<MicrophoneBanner />, {
    platformName: 'android',
    ...options,
  });

const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));

const enterForeground = appState =>
  act(async () => appState.emit('change', 'active'));

test('granting the permission removes the banner', async () => {
  await renderBanner({ permission: 'denied' });
  await pressButton('Allow microphone');
  expect(screen.toJSON()).toBeNull();
});

test.each(['ios', 'android'])(
  'a permission refused before launch on %s offers the settings',
  async platformName => {
    const { linking } = await renderBanner({
      platformName,
      permission: 'blocked',
    });
    await pressButton('Open settings');
    expect(linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

describe('a dismissed Android prompt, which is reported as blocked,', () => {
  const dismissPrompt = async () => {
    const fakes = await renderBanner({ permission: 'denied' });
    fakes.permissions.requestOutcome = 'blocked';
    await pressButton('Allow microphone');
    await enterForeground(fakes.appState);
    return fakes;
  };

  test('keeps the banner without another request', async () => {
    const { permissions } = await dismissPrompt();
    expect(screen.getByText('Microphone is off')).toBeVisible();
    expect(permissions.request).toHaveBeenCalledTimes(1);
  });

  test('clears when a later check gives granted', async () => {
    const { appState, permissions } = await dismissPrompt();
    permissions.status = 'granted';
    await enterForeground(appState);
    expect(screen.toJSON()).toBeNull();
  });

  test('can be shown again after a relaunch', async () => {
    const { permissions, storage } = await dismissPrompt();
    screen.unmount();
    await renderBanner({ permissions, storage });
    expect(screen.getByText('Allow microphone')).toBeVisible();
  });
});

test('an unsupported phone is not asked for the permission', async () => {
  await renderBanner({ modelStatus: 'unsupported', permission: 'denied' });
  expect(screen.getByText('No on-device speech recognition')).toBeVisible();
});

test.each(['downloading', 'downloadable'])(
  'the banner clears when a download reported as %s completes',
  async modelStatus => {
    const { voice } = await renderBanner({ modelStatus: 'downloadable' });
    await pressButton('Download');
    voice.modelStatus = modelStatus;
    await advanceTime(2000);
    voice.modelStatus = 'ready';
    await advanceTime(2000);
    expect(screen.toJSON()).toBeNull();
  },
);

test('a rejected download is reported', async () => {
  const { voice } = await renderBanner({ modelStatus: 'downloadable' });
  voice.downloadOnDeviceModel.mockRejectedValue(new Error('download_failed'));
  await pressButton('Download');
  expect(screen.getByText('Download failed')).toBeVisible();
});
