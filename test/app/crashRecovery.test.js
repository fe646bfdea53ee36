import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, startMode } from './renderApp';

jest.useFakeTimers();

test('a screen that throws offers a button that returns to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const createDrillItem = () => {
    throw new Error('Injected render error');
  };
  await renderApp({ content: { createDrillItem } });
  await startMode('Callsigns');
  await pressButton('Back to Home');

  expect(screen.getByText('Training ladder')).toBeOnTheScreen();
});
