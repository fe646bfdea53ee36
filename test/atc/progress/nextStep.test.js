import { addDays } from 'date-fns/addDays';
import { suggestNextStep } from '../../../src/atc/progress/nextStep';
import {
  launchRecords,
  runSession,
} from '../../services/records/recordsFixture';

let records;
let clock;

beforeEach(async () => {
  ({ records, clock } = await launchRecords());
});

const getNextStep = (hasAccess = true) =>
  suggestNextStep(records.getProgress(), hasAccess);

test('the first step is the alphabet in Learn', () => {
  expect(getNextStep()).toMatchObject({ mode: 'alphabet', learnMode: true });
});

test('Practice follows Learn', () => {
  runSession(records, [true], { learnMode: true });

  expect(getNextStep()).toMatchObject({ mode: 'alphabet', learnMode: false });
});

test('a mode at 80% leads to the next mode', () => {
  runSession(records, [true, true, true, true, false]);

  expect(getNextStep()).toMatchObject({ mode: 'callsign', learnMode: true });
});

test('a mode under 80% is repeated, with its weakest element as the reason', () => {
  runSession(records, [true, false]);

  expect(getNextStep()).toEqual({
    mode: 'alphabet',
    learnMode: false,
    reason: '“Quebec” is your weakest letter',
  });
});

test('the least recent mode is next when every mode passes', () => {
  for (const mode of ['traffic', 'alphabet', 'callsign', 'phrase', 'tower']) {
    clock.now = addDays(clock.now, 1);
    runSession(records, [true], { mode });
  }

  expect(getNextStep().mode).toBe('traffic');
});

test('without access the step is never a locked one', () => {
  runSession(records, [true]);

  expect(getNextStep(false)).toMatchObject({
    mode: 'alphabet',
    learnMode: true,
  });
});
