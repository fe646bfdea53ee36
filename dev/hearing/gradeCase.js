import { DRILLS } from '../../src/atc/drills';
import {
  AIRCRAFT_TYPE_CODES,
  AIRCRAFT_TYPES,
} from '../../src/atc/radio/aircraftTypes';
import { DEFAULT_SCENARIO_ID } from '../../src/atc/tower/scenarios';
import { applyTransmission, createShift } from '../../src/atc/tower/shift';

/** Converts "N472CP" or "Cessna 3 Alpha Bravo" to a callsign drill item. */
const parseCallsign = ({ callsign }) => {
  const [prefix, ...words] = callsign.split(' ');
  const type = AIRCRAFT_TYPE_CODES.find(
    code => AIRCRAFT_TYPES[code].name === prefix,
  );
  return type
    ? { type, characters: words.join('').replace(/[^A-Z\d]/g, '') }
    : { type: null, characters: callsign.slice(1) };
};

const DRILL_ITEM_FACTORIES = new Map(
  Object.entries({
    alphabet: item => item,
    callsign: parseCallsign,
    traffic: ({ ownHeading, targetHeading, aircraft, ...target }) => ({
      callForm: aircraft ? 'full' : 'short',
      aircraft,
      ownHeading,
      target: { ...target, heading: targetHeading },
    }),
    phrase: ({
      seat = 'controller',
      phrase,
      callsign,
      type,
      trafficType,
      ...slots
    }) => ({
      call: {
        seat,
        aircraft: { callsign, type },
        instructions: [phrase]
          .flat()
          .map(id => ({ phrase: id, slots: { ...slots, type: trafficType } })),
      },
    }),
  }),
);

/**
 * Returns a function that grades a speech case with the code that the screens
 * call. The set-up is separate so that a benchmark can time the verdict alone.
 */
export const prepareCase = ({
  mode,
  item,
  heard,
  alternatives = [],
  strictness = 'lenient',
}) => {
  const transcript = { text: heard, alternatives };
  if (mode === 'tower') {
    const shift = createShift({
      seed: 1,
      scenarioId: DEFAULT_SCENARIO_ID,
      minutes: 10,
      strictness,
      openingTraffic: item.aircraft,
    });
    return () => {
      const { outcome } = applyTransmission(shift, {
        transcript,
        selectedCallsign: null,
      });
      const { addressed, reply, moved } = outcome;
      return { addressed, reply, moved };
    };
  }
  if (!DRILL_ITEM_FACTORIES.has(mode)) {
    throw new Error(`Unknown mode: ${mode}`);
  }
  const drillItem = DRILL_ITEM_FACTORIES.get(mode)(item);
  return () => ({
    correct:
      DRILLS[mode].gradeAnswer(drillItem, transcript, strictness).correct ===
      true,
  });
};

export const gradeCase = speechCase => prepareCase(speechCase)();
