import { CONTROLLERS } from '../../../dev/controllers';
import { createRandomController } from '../../../dev/controllers/random';
import { runShift } from '../../../dev/controllers/runShift';
import { AIRCRAFT_TYPE_CODES } from '../../../src/atc/radio/aircraftTypes';
import {
  applyTransmission,
  createShift,
  stepShift,
} from '../../../src/atc/tower/shift';
import {
  CESSNA,
  CIRRUS,
  createArrivals,
  getAircraft,
  instructAircraft,
  stepSeconds,
  stepUntil,
  stepUntilState,
} from './shiftHelpers';

const collectEntries = (scenarioId, controller) => {
  const entries = [];
  runShift(createShift({ seed: 4, scenarioId, minutes: 30 }), controller, {
    onStep: (previous, next) => {
      if (next.entryCount > previous.entryCount) {
        entries.push(next);
      }
    },
  });
  return entries;
};

describe('a new shift', () => {
  test.each([1, 2, 3])('opens with four aircraft (seed %i)', seed => {
    expect(createShift({ seed }).aircraft).toHaveLength(4);
  });

  test('has its first call within five seconds', () => {
    expect(stepSeconds(createShift({ seed: 1 }), 5).log).toMatchObject([
      { speaker: 'pilot' },
    ]);
  });

  test('differs by seed', () => {
    expect(createShift({ seed: 1 }).aircraft).not.toEqual(
      createShift({ seed: 2 }).aircraft,
    );
  });
});

test('a dry run of applyTransmission has no effect on the shift', () => {
  const runRandomShift = onCall => {
    const getCall = createRandomController(1);
    const controller = shift => {
      const text = getCall(shift) ?? '';
      onCall?.(shift, { transcript: { text, alternatives: [] } });
      return text;
    };
    const shift = createShift({ seed: 1, scenarioId: 'busy' });
    return runShift(shift, controller, { untilSeconds: 200 });
  };

  expect(runRandomShift(applyTransmission)).toEqual(runRandomShift());
});

describe('stepShift', () => {
  test('leaves its argument unchanged', () => {
    const shift = createShift({ seed: 1, scenarioId: 'busy' });
    const serialized = JSON.stringify(shift);
    runShift(shift, CONTROLLERS.expert, { untilSeconds: 200 });
    expect(JSON.stringify(shift)).toBe(serialized);
  });

  test('keeps the identity of an unchanged log', () => {
    const shift = stepSeconds(createShift({ seed: 1 }), 3);
    expect(stepSeconds(shift, 1).log).toBe(shift.log);
  });

  test('stops at the end of the shift', () => {
    const shift = stepUntil(
      createShift({ seed: 1, minutes: 1 }),
      next => next.isComplete,
    );
    expect(stepShift(shift).elapsedSeconds).toBe(60);
  });
});

describe('flight', () => {
  test.each(AIRCRAFT_TYPE_CODES)(
    'a %s has a minute on final before it goes around',
    type => {
      const start = createArrivals({
        ...CESSNA,
        type,
        state: 'pattern_downwind',
      });
      const final = stepUntilState(
        stepUntilState(start, CESSNA, 'base'),
        CESSNA,
        'final',
      );
      const goAround = stepUntilState(final, CESSNA, 'go_around');
      expect(
        goAround.elapsedSeconds - final.elapsedSeconds,
      ).toBeGreaterThanOrEqual(60);
    },
  );

  test('an ILS go-around joins the pattern on its own side', () => {
    const start = createArrivals({
      ...CESSNA,
      state: 'inbound_ils',
      runway: '27R',
    });
    const downwind = stepSeconds(
      stepUntilState(start, CESSNA, 'pattern_downwind'),
      60,
    );
    expect(getAircraft(downwind, CESSNA).y).toBeCloseTo(1.325);
  });

  test('a fast aircraft slows behind a slow one', () => {
    const start = createArrivals(
      { ...CESSNA, state: 'pattern_downwind', x: 0 },
      { ...CIRRUS, state: 'pattern_downwind', x: -1.2 },
    );
    expect(getAircraft(stepSeconds(start, 30), CIRRUS).speedKt).toBe(80);
  });

  test('a landed aircraft leaves the runway and waits', () => {
    const start = createArrivals({ ...CESSNA, state: 'final' });
    const shift = stepSeconds(
      instructAircraft(start, CESSNA, 'cleared to land'),
      300,
    );
    expect(getAircraft(shift, CESSNA)).toMatchObject({
      state: 'landed',
      taxiway: 'B',
      y: -0.225,
      speedKt: 0,
    });
  });
});

describe('traffic', () => {
  test('Arrivals adds an aircraft every 90 to 150 seconds', () => {
    const times = collectEntries('arrivals', CONTROLLERS.expert).map(
      shift => shift.elapsedSeconds,
    );
    const intervals = times.map(
      (seconds, index) => seconds - (times[index - 1] ?? 0),
    );
    expect(intervals.length).toBeGreaterThanOrEqual(12);
    expect(intervals.filter(seconds => seconds < 90 || seconds > 150)).toEqual(
      [],
    );
  });

  test('Busy has 8 departures and 3 touch-and-goes in 20 aircraft', () => {
    const intents = collectEntries('busy', CONTROLLERS.careless)
      .slice(0, 20)
      .map(shift => shift.aircraft.at(-1).intent);
    expect(intents.filter(intent => intent === 'departure')).toHaveLength(8);
    expect(intents.filter(intent => intent === 'touch_and_go')).toHaveLength(3);
  });

  test('a new aircraft has no conflict in 45 seconds of silence', () => {
    const endangered = collectEntries('busy', CONTROLLERS.careless).filter(
      shift => {
        const { callsign } = shift.aircraft.at(-1);
        const { encounters } = runShift(shift, CONTROLLERS.silent, {
          untilSeconds: shift.elapsedSeconds + 45,
        });
        return encounters.some(({ callsigns }) => callsigns.includes(callsign));
      },
    );
    expect(endangered).toHaveLength(0);
  });

  test('no aircraft is added beyond six', () => {
    const entries = collectEntries('rush', CONTROLLERS.silent);
    expect(entries.map(shift => shift.aircraft.length)).toEqual([5, 6]);
  });
});
