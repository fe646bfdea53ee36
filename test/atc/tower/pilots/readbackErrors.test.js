import { getSuggestedCall } from '../../../../src/atc/tower/advice/suggestedCall';
import { createShift } from '../../../../src/atc/tower/shift';
import {
  CESSNA,
  DEPARTURE,
  getAircraft,
  getLogLines,
  instructAircraft,
  stepSeconds,
  stepUntilState,
} from '../shiftHelpers';

// That lesson's error rate is 1. Its goal is dropped so that the shift runs on.
const provokeError = (fields, words) => {
  const openingTraffic = [{ ...CESSNA, runway: '27R', ...fields }];
  const shift = createShift({
    seed: 1,
    scenarioId: 'wrong_readback',
    openingTraffic,
  });
  return instructAircraft({ ...shift, lesson: null }, CESSNA, words);
};

describe('a wrong runway', () => {
  const misreadRunway = () =>
    provokeError({ state: 'final' }, 'runway two seven right, cleared to land');
  const getTouchdownY = shift =>
    getAircraft(stepUntilState(shift, CESSNA, 'landed'), CESSNA).y;

  test('is read back with no hint', () => {
    expect(misreadRunway().log.at(-1).written).toBe(
      'Cleared to land runway 27L, Cessna 472CP',
    );
  });

  test('is landed on unless corrected', () => {
    expect(getTouchdownY(misreadRunway())).toBeCloseTo(-0.125);
  });

  test('is the most urgent suggestion', () => {
    expect(getSuggestedCall(misreadRunway()).written).toBe(
      'Cessna 2CP, negative, runway 27R, cleared to land',
    );
  });

  test.each([5, 45])('can be corrected after %i seconds', seconds => {
    const corrected = instructAircraft(
      stepSeconds(misreadRunway(), seconds),
      CESSNA,
      'negative, runway two seven right, cleared to land',
    );
    expect(getTouchdownY(corrected)).toBeCloseTo(0.125);
  });

  test('is corrected by "negative" and the runway alone', () => {
    const corrected = instructAircraft(
      misreadRunway(),
      CESSNA,
      'negative, runway two seven right',
    );
    expect(getTouchdownY(corrected)).toBeCloseTo(0.125);
  });

  test('is not corrected by "negative" and the same wrong runway', () => {
    const shift = instructAircraft(
      misreadRunway(),
      CESSNA,
      'negative, runway two seven left',
    );
    expect(getTouchdownY(shift)).toBeCloseTo(-0.125);
  });
});

describe.each([
  [
    'an arrival',
    { state: 'landed' },
    'taxi to parking via Bravo, hold short of runway two seven left',
  ],
  [
    'a departure',
    { ...DEPARTURE, runway: '27L' },
    'hold short of runway two seven left',
  ],
])('"hold short" omitted by %s', (name, fields, words) => {
  test('is missing from the readback', () => {
    expect(getLogLines(provokeError(fields, words), 'pilot')).toEqual([
      expect.not.stringMatching(/hold/i),
    ]);
  });

  test('becomes a missed readback and then an incursion', () => {
    expect(stepSeconds(provokeError(fields, words), 60).events).toMatchObject([
      { kind: 'missed_readback' },
      { kind: 'conflict', title: 'N472CP was on 27L with no clearance' },
    ]);
  });

  test.each([
    'read back hold instructions',
    'hold short of runway two seven left',
  ])('is corrected by "%s"', correction => {
    const corrected = instructAircraft(
      stepSeconds(provokeError(fields, words), 10),
      CESSNA,
      correction,
    );
    expect(stepSeconds(corrected, 50)).toMatchObject({
      events: [],
      aircraft: [{ state: 'holding_short' }],
    });
  });
});
