import { formatCall } from '../../src/atc/radio/formatCall';
import { AIRCRAFT_TYPE_CODES } from '../../src/atc/radio/aircraftTypes';
import { SLOTS } from '../../src/atc/radio/slots';
import { createRandom } from '../../src/atc/random';
import { getSuggestedCall } from '../../src/atc/tower/advice/suggestedCall';
import { RUNWAY_IDS, TAXIWAYS } from '../../src/atc/tower/airport';
import {
  executeInstructions,
  getCommandIds,
} from '../../src/atc/tower/commands';

const MAX_DRAW_COUNT = 6;
const SUGGESTED_CALL_RATE = 0.25;

const drawSlots = random => {
  const taxiway = random.pickItem(Object.keys(TAXIWAYS));
  const choices = Object.entries(SLOTS)
    .filter(([, slot]) => slot.values)
    .map(([name, slot]) => [name, random.pickItem(slot.values)]);
  return {
    ...Object.fromEntries(choices),
    runway: random.pickItem(RUNWAY_IDS),
    taxiway,
    route: [taxiway],
    type: random.pickItem(AIRCRAFT_TYPE_CODES),
    heading: random.pickItem(['090', '180', '230', '360']),
    sequence: '2',
    clock: random.drawInteger(1, 12),
    distance: random.drawInteger(1, 5),
  };
};

/**
 * Creates a controller that gives any command to any aircraft. It redraws most
 * commands that would be refused, so that unusual states are reached often.
 */
export const createRandomController = seed => {
  const random = createRandom(seed);
  const phrases = getCommandIds('busy');
  return shift => {
    if (
      shift.aircraft.length === 0 ||
      random.drawBoolean(SUGGESTED_CALL_RATE)
    ) {
      return getSuggestedCall(shift)?.spoken ?? null;
    }
    const aircraft = random.pickItem(shift.aircraft);
    const draws = Array.from({ length: MAX_DRAW_COUNT }, () => [
      { phrase: random.pickItem(phrases), slots: drawSlots(random) },
    ]);
    const instructions =
      draws.find(draw => !executeInstructions(shift, aircraft, draw).failure) ??
      draws[0];
    return formatCall({
      seat: 'controller',
      aircraft,
      callsignForm: 'full',
      instructions,
    }).spoken;
  };
};
