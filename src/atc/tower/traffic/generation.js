import { AIRCRAFT_TYPE_CODES } from '../../radio/aircraftTypes';
import { generateCallsign } from '../../radio/callsigns';
import { restoreRandom } from '../../random';
import { isInDepartureQueue } from '../aircraft';
import { INNER_RUNWAY, RUNWAY_IDS, getParallelRunway } from '../airport';
import { getScenario } from '../scenarios';
import { areCallsignsSimilar } from '../similarCallsigns';
import { selectArrival, selectDeparture } from './entries';
import { spawnAircraft } from './spawn';

const MAX_AIRCRAFT = 6;

const RETRY_SECONDS = 5;

const drawCallsign = (shift, random) => {
  const callsign = generateCallsign(random);
  const isConfusable = shift.aircraft.some(other =>
    areCallsignsSimilar(callsign, other.callsign),
  );
  return isConfusable ? drawCallsign(shift, random) : callsign;
};

const addAircraft = (shift, aircraft) => ({
  ...shift,
  aircraft: [...shift.aircraft, { ...aircraft, voiceIndex: shift.entryCount }],
  entryCount: shift.entryCount + 1,
});

// Intents are drawn without replacement, so every shift has the stated mix.
const scheduleEntry = (shift, random) => {
  const { intervalSeconds, intentCounts } = getScenario(shift).traffic;
  const remainingCounts = shift.nextEntry?.remainingCounts ?? {};
  const counts = Object.values(remainingCounts).some(count => count > 0)
    ? remainingCounts
    : intentCounts;
  const intent = random.pickWeightedItem(
    Object.keys(counts),
    key => counts[key],
  );
  const nextEntry = {
    atSeconds: shift.elapsedSeconds + random.drawInteger(...intervalSeconds),
    intent,
    remainingCounts: { ...counts, [intent]: counts[intent] - 1 },
  };
  return { ...shift, nextEntry, randomState: random.getState() };
};

// One aircraft to clear at once, a pair to sequence, and one on the ground.
const drawOpeningTraffic = (shift, random) => {
  const runway = random.pickItem(RUNWAY_IDS);
  const parallelRunway = getParallelRunway(runway);
  return [
    { state: 'final', runway: parallelRunway, x: random.drawFloat(2.5, 3.2) },
    { state: 'pattern_downwind', runway, x: random.drawFloat(-1.1, -0.5) },
    { state: 'inbound_ils', runway, x: random.drawFloat(4.8, 5.8) },
    shift.isFullTower
      ? { state: 'holding_short', runway: INNER_RUNWAY, intent: 'departure' }
      : { state: 'landed', runway: random.pickItem(RUNWAY_IDS) },
  ];
};

/** Adds `openingTraffic`, or four generated aircraft if it is undefined. */
export const addOpeningTraffic = (shift, openingTraffic) => {
  const random = restoreRandom(shift.randomState);
  const opened = (openingTraffic ?? drawOpeningTraffic(shift, random)).reduce(
    (result, fields) => {
      const identity = {
        callsign: fields.callsign ?? drawCallsign(result, random),
        type: fields.type ?? random.pickItem(AIRCRAFT_TYPE_CODES),
      };
      return addAircraft(
        result,
        spawnAircraft({ ...fields, ...identity }, result.aircraft),
      );
    },
    shift,
  );
  return getScenario(shift).traffic ? scheduleEntry(opened, random) : opened;
};

// Leaves gaps on the inner runway while a departure needs one.
const getArrivalRunways = shift =>
  shift.aircraft.some(isInDepartureQueue)
    ? [getParallelRunway(INNER_RUNWAY)]
    : RUNWAY_IDS;

/** Adds the next aircraft once it is due and there is room for it. */
export const generateTraffic = shift => {
  const { nextEntry, elapsedSeconds } = shift;
  if (
    !nextEntry ||
    elapsedSeconds < nextEntry.atSeconds ||
    shift.aircraft.length >= MAX_AIRCRAFT
  ) {
    return shift;
  }
  const random = restoreRandom(shift.randomState);
  const { intent } = nextEntry;
  const fields = { callsign: drawCallsign(shift, random), intent };
  const aircraft =
    intent === 'departure'
      ? selectDeparture(shift, fields, random)
      : selectArrival(shift, fields, getArrivalRunways(shift), random);
  return aircraft
    ? scheduleEntry(addAircraft(shift, aircraft), random)
    : {
        ...shift,
        nextEntry: { ...nextEntry, atSeconds: elapsedSeconds + RETRY_SECONDS },
      };
};
