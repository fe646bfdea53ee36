import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, startMode } from '../app/renderApp';

jest.useFakeTimers();

test('a first Learn session without a miss leads on to Practice', async () => {
  await renderApp();
  await startMode('Phonetic alphabet', ['Learn']);
  for (let itemNumber = 1; itemNumber < 10; itemNumber += 1) {
    await pressButton('Next');
  }
  await pressButton('Finish');
  await pressButton('Start 10 letters');

  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});
