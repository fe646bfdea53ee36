import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../app/renderApp';
import { advanceTime, speakLine } from '../fakes/talkButton';
import { getStrip, startShift } from './startShift';

jest.useFakeTimers();

// The clearance, at 20 seconds of 40, omits the callsign.
const openDebrief = async () => {
  const app = await startShift();
  await advanceTime(20000);
  await speakLine(app.voice, 'runway 27 left cleared to land');
  await advanceTime(20000);
  await pressButton('End');
  await pressButton('Debrief');
  return app;
};

test('an event shows what was said, what to say and the FAA paragraph', async () => {
  await openDebrief();

  expect(screen.getByRole('button', { name: /Wording/ })).toHaveTextContent(
    /runway 27 left cleared to land.*Cessna 472CP.*cleared to land.*JO 7110\.65 2-4-8/,
  );
});

test('the radio log shows the calls up to the replay position', async () => {
  await openDebrief();

  await pressButton('Radio log');

  expect(screen.getByTestId('radio-log')).toHaveTextContent(/Cessna 472CP/);
});

test('a screen reader moves the slider', async () => {
  await openDebrief();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: '0:15 of 0:40',
  });
});

test('a retry starts before the mistake', async () => {
  await openDebrief();

  await pressButton('Try again from here');

  expect(getStrip('N472CP')).toHaveTextContent(/needs clearance/);
});

test('a retry counts for no best', async () => {
  const { records } = await openDebrief();

  await pressButton('Try again from here');
  await pressButton('End');

  const sessions = records.getProgress().recentSessions.tower;
  expect(sessions.map(session => session.countsForBest)).toEqual([true, false]);
});
