import { CONTROLLERS } from '../../../dev/controllers';
import { runShift } from '../../../dev/controllers/runShift';
import { LESSONS } from '../../../src/atc/tower/lessons';
import { getShiftResult } from '../../../src/atc/tower/result';
import { createShift } from '../../../src/atc/tower/shift';
import { PIPER, instructAircraft, stepSeconds } from './shiftHelpers';

const createScenario = scenarioId => createShift({ seed: 1, scenarioId });

const getVerdict = (shift, controller, options) =>
  getShiftResult(runShift(shift, controller, options)).lesson;

describe.each(LESSONS.map(({ id }) => id))('the lesson %s', id => {
  test('is passed by following the suggestions, even slowly', () => {
    const lateStart = stepSeconds(createScenario(id), 20);
    expect(
      getVerdict(lateStart, CONTROLLERS.expert, { intervalSeconds: 15 }).passed,
    ).toBe(true);
  });

  test('is failed by silence', () => {
    expect(getVerdict(createScenario(id), CONTROLLERS.silent).passed).toBe(
      false,
    );
  });
});

test.each([
  ['crossing', 'N57WB crossed while N81KD was using the runway.'],
  ['go_around', 'N81KD came within a mile of N472CP.'],
  ['sequencing', 'N472CP turned final within a mile of N81KD.'],
  ['wrong_readback', 'N935TL read back the wrong runway.'],
])('granting every request fails the lesson %s', (id, message) => {
  expect(getVerdict(createScenario(id), CONTROLLERS.careless)).toEqual({
    passed: false,
    message,
  });
});

describe('once the runway is clear in the line-up lesson', () => {
  const createClearRunway = () => stepSeconds(createScenario('line_up'), 100);

  test('a plain takeoff clearance fails it', () => {
    const shift = instructAircraft(
      createClearRunway(),
      PIPER,
      'runway two seven left, cleared for takeoff',
    );
    expect(getShiftResult(shift).lesson).toEqual({
      passed: false,
      message: expect.stringContaining('line up and wait'),
    });
  });

  test('the suggestions still pass it', () => {
    expect(getVerdict(createClearRunway(), CONTROLLERS.expert).passed).toBe(
      true,
    );
  });
});

describe('the evaluation', () => {
  const getTotal = shift => getShiftResult(shift).evaluation.total;

  test('gives the expert 100', () => {
    expect(
      getTotal(runShift(createScenario('evaluation'), CONTROLLERS.expert)),
    ).toBe(100);
  });

  test.each([
    [0, [], 0],
    [9, [], 50],
    [18, ['conflict', 'missed_readback', 'late_clearance', 'wording'], 64],
    [18, ['conflict', 'conflict', 'conflict'], 60],
  ])(
    'with %i handled and the events %j gives %i',
    (handled, kinds, expectedTotal) => {
      const events = kinds.map(kind => ({ kind }));
      expect(
        getTotal({ ...createScenario('evaluation'), handled, events }),
      ).toBe(expectedTotal);
    },
  );
});
