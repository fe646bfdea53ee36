import { screen } from '@testing-library/react-native';
import { speakLine } from '../fakes/talkButton';
import { startShift } from '../screens/startShift';
import {
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  startMode,
} from './renderApp';
import { storeCompletedSession } from './storedSessions';

jest.useFakeTimers();

const MODE_TILE_NAME =
  /^(Phonetic alphabet|Callsigns|Traffic calls|Phraseology|Tower simulator),/;

const startDrill = async (title, item, options) => {
  const app = await renderApp({
    content: { createDrillItem: () => item },
    ...options,
  });
  await startMode(title);
  return app;
};

const startTower = openingTraffic => startShift({ config: { openingTraffic } });

const createCessna = (callsign, state, runway) => ({
  callsign,
  type: 'C172',
  state,
  runway,
});

const completeQuebecSession = async voice => {
  await startMode('Phonetic alphabet');
  for (let itemNumber = 1; itemNumber <= 10; itemNumber += 1) {
    await speakLine(voice, 'Quebec');
    await pressButton(itemNumber === 10 ? 'Finish' : 'Next');
  }
  await pressButton('Home');
};

test('a fresh install shows five tiles and an empty Progress tab', async () => {
  await renderApp({ onboarded: false, access: false });
  for (const label of ['Next', 'Next', 'Next', 'Allow microphone']) {
    await pressButton(label);
  }
  expect(screen.getAllByRole('button', { name: MODE_TILE_NAME })).toHaveLength(
    5,
  );

  await pressControl('tab', 'Progress');
  expect(screen.getByText('Complete a session to see stats')).toBeOnTheScreen();
});

test('"Quebec" is correct for Q and updates its letter statistics', async () => {
  const { dependencies, services } = await startDrill('Phonetic alphabet', {
    letter: 'Q',
  });
  await speakLine(dependencies.voice, 'Quebec');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
  expect(services.records.getProgress().letterStats.Q).toMatchObject({
    attempts: 1,
    correct: 1,
  });
});

test('"November four fife niner" is correct for N459 in strict', async () => {
  const { dependencies } = await startDrill(
    'Callsigns',
    { type: null, characters: '459' },
    { preferences: { strictness: 'strict' } },
  );
  await speakLine(dependencies.voice, 'November four fife niner');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test.each([
  ["two o'clock", /^Clock: correct/],
  ["four o'clock", /^Clock: wrong/],
])(
  'for a target at bearing 060, "%s" gives %s',
  async (text, expectedLabel) => {
    const { dependencies } = await startDrill('Traffic calls', {
      callForm: 'short',
      aircraft: { callsign: 'N472CP', type: 'C172' },
      ownHeading: 360,
      target: {
        type: 'PA28',
        altitudeFt: 2500,
        heading: 270,
        bearing: 60,
        distanceNm: 3,
      },
    });
    await speakLine(dependencies.voice, text);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('an aircraft on final accepts and reads back a landing clearance', async () => {
  const { voice } = await startTower([createCessna('N472CP', 'final', '27R')]);
  await speakLine(
    voice,
    'Cessna four seven two Charlie Papa runway two seven right cleared to land',
  );

  expect(
    screen.getByRole('button', { name: /^N472CP.*cleared to land/i }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Cleared to land runway 27R, Cessna 472CP'),
  ).toBeOnTheScreen();
});

test('a landed aircraft answers "unable" to a crossing', async () => {
  const { voice } = await startTower([createCessna('N472CP', 'landed', '27R')]);
  await speakLine(voice, 'cross runway 27L');

  expect(screen.getByText(/^Unable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^N472CP/ })).not.toHaveTextContent(
    /crossing/i,
  );
});

test('an ambiguous callsign gets "say again callsign"', async () => {
  const { voice } = await startTower([
    createCessna('N12AB', 'final', '27R'),
    createCessna('N12AP', 'final', '27L'),
  ]);
  await speakLine(voice, 'November one two alpha go around');

  expect(screen.getByText(/^Say again callsign/)).toBeOnTheScreen();
});

test('a callsign drill works while the store is unreachable', async () => {
  const { dependencies } = await renderApp({
    content: { createDrillItem: () => ({ type: null, characters: '472CP' }) },
  });
  screen.unmount();
  dependencies.billing.setOutcome('unreachable');
  await launchApp(dependencies);

  await startMode('Callsigns');
  await speakLine(dependencies.voice, 'November 472 Charlie Papa');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('the locked Tower tile opens the paywall, and a purchase unlocks it', async () => {
  await renderApp({ access: false });
  await pressButton('Tower simulator, Locked');
  await pressButton('Buy lifetime access');
  await pressButton('Continue');

  expect(
    screen.getByRole('button', { name: 'Tower simulator, Not tried yet' }),
  ).toBeOnTheScreen();
});

test('the daily streak grows once a day', async () => {
  let now = new Date(2027, 0, 5, 12);
  const { dependencies } = await renderApp({
    clock: { getNow: () => now },
    content: { createDrillItem: () => ({ letter: 'Q' }) },
    seedRecords: records => {
      for (const nextDay of [6, 7, 8]) {
        storeCompletedSession(records);
        now = new Date(2027, 0, nextDay, 12);
      }
    },
  });
  expect(screen.getByLabelText('Daily streak: 3 days')).toBeOnTheScreen();

  await completeQuebecSession(dependencies.voice);
  expect(screen.getByLabelText('Daily streak: 4 days')).toBeOnTheScreen();

  await completeQuebecSession(dependencies.voice);
  expect(screen.getByLabelText('Daily streak: 4 days')).toBeOnTheScreen();
});

test('a confirmed reset deletes sessions, statistics and achievements', async () => {
  const { services } = await renderApp({ seedRecords: storeCompletedSession });
  await pressControl('tab', 'Settings');
  await pressButton(/^Reset progress/);
  await pressButton('Reset');

  const { recentSessions, letterStats, achievements } =
    services.records.getProgress();
  expect([recentSessions, letterStats, achievements]).toEqual([{}, {}, {}]);
});

test('with permission denied, a drill links to the system settings', async () => {
  const { dependencies } = await startDrill(
    'Phonetic alphabet',
    { letter: 'Q' },
    { permission: 'blocked' },
  );
  await pressButton('Open settings');

  expect(dependencies.linking.openSettings).toHaveBeenCalledTimes(1);
});
