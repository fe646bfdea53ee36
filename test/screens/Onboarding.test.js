import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, renderApp } from '../app/renderApp';

jest.useFakeTimers();

const openPermissionStep = async () => {
  const { dependencies } = await renderApp({
    onboarded: false,
    access: false,
    permission: 'denied',
  });
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await pressButton('Next');
  }
  return dependencies;
};

test('on iOS, the speech prompt is explained before it is requested', async () => {
  const { permissions } = await openPermissionStep();

  expect(screen.getByText(/^Apple’s speech prompt/)).toBeOnTheScreen();
  expect(permissions.request).not.toHaveBeenCalled();
});

test('a granted permission leads to Home with the radio check offer', async () => {
  await openPermissionStep();
  await pressButton('Allow microphone');

  expect(screen.getByText('Try a radio check')).toBeOnTheScreen();
});

test('a refused permission leads to Home with the settings banner', async () => {
  const { permissions } = await openPermissionStep();
  permissions.requestOutcome = 'blocked';
  await pressButton('Allow microphone');

  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('the launch after onboarding opens Home', async () => {
  const dependencies = await openPermissionStep();
  await pressButton('Not now');
  screen.unmount();
  await launchApp(dependencies);

  expect(screen.getByText('Training ladder')).toBeOnTheScreen();
});
