import { formatCall, formatCallParts } from '../../../src/atc/radio/formatCall';

const formatInstruction = (seat, phrase, slots) =>
  formatCall({
    seat,
    aircraft: { callsign: 'N472CP', type: 'C172' },
    instructions: [{ phrase, slots }],
  });

test('a controller starts with the callsign', () => {
  expect(
    formatInstruction('controller', 'cleared_to_land', { runway: '27R' }),
  ).toEqual({
    written: 'Cessna 2CP, runway 27R, cleared to land',
    spoken: 'Cessna two Charlie Papa, runway two seven right, cleared to land',
  });
});

test('a pilot ends with the callsign', () => {
  const { written } = formatInstruction('pilot', 'hold_short', {
    runway: '27L',
  });
  expect(written).toBe('Hold short of runway 27L, Cessna 2CP');
});

test('an optional group is formatted when its slot has a value', () => {
  const { written } = formatInstruction('controller', 'cross_runway', {
    runway: '27L',
    taxiway: 'C',
  });
  expect(written).toBe('Cessna 2CP, cross runway 27L at Charlie');
});

test('a template can position the callsign', () => {
  const { written } = formatInstruction('controller', 'traffic_alert', {
    clock: 12,
    distance: 1,
  });
  expect(written).toBe("Traffic alert, Cessna 2CP, 12 o'clock, 1 mile");
});

const FIRST_REPLY = {
  seat: 'controller',
  aircraft: { callsign: 'N472CP', type: 'C172' },
  callsignForm: 'full',
  facility: 'Ground',
  instructions: [
    { phrase: 'taxi_to_runway', slots: { runway: '27L', route: ['E', 'A'] } },
  ],
};

test('the facility follows the callsign on first contact', () => {
  expect(formatCall(FIRST_REPLY).written).toBe(
    'Cessna 472CP, Niner Ground, runway 27L, taxi via Echo, Alfa',
  );
});

test('a call splits into labeled parts', () => {
  expect(formatCallParts(FIRST_REPLY)).toEqual([
    { label: 'Callsign', spoken: 'Cessna four seven two Charlie Papa' },
    { label: 'Who you are', spoken: 'Niner Ground' },
    { label: 'Runway', spoken: 'runway two seven left' },
    { label: 'Instruction', spoken: 'taxi via Echo, Alfa' },
  ]);
});
