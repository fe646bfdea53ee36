import fc from 'fast-check';
import { DRILLS } from '../../../../src/atc/drills';
import { getAdvisorySlots } from '../../../../src/atc/drills/trafficDrill';
import { AIRCRAFT_TYPE_CODES } from '../../../../src/atc/radio/aircraftTypes';
import { LETTERS } from '../../../../src/atc/radio/alphabet';
import { formatCall } from '../../../../src/atc/radio/formatCall';
import { getGrammar } from '../../../../src/atc/radio/reader/grammar/grammars';
import { readTowerCall } from '../../../../src/atc/radio/reader/readTowerCall';
import { SLOTS } from '../../../../src/atc/radio/slots';
import { createRandom } from '../../../../src/atc/random';
import { generateItems, gradeText } from '../drillHelpers';
import { FLIGHT_IDS } from '../phraseItems';

const MODES = Object.keys(DRILLS);

/**
 * Asserts `predicate(random, value)` for many seeds and values of `arbitrary`.
 */
const assertProperty = (predicate, arbitrary = fc.constant(null)) =>
  fc.assert(
    fc.property(fc.noBias(fc.integer()), arbitrary, (seed, value) =>
      predicate(createRandom(seed), value),
    ),
    { numRuns: 200 },
  );

const createItem = (mode, random) => {
  const options = {
    callForm: random.pickItem(['short', 'full']),
    exercise: random.drawBoolean(0.25) ? 'flight' : 'phrases',
    flight: random.pickItem(FLIGHT_IDS),
    topic: 'all',
    seat: 'both',
    length: 1,
  };
  const count = random.drawInteger(1, DRILLS[mode].getItemCount(options));
  const seed = random.drawInteger(0, 2 ** 31 - 1);
  return generateItems(DRILLS[mode], { count, seed, options }).at(-1);
};

const pickOther = (random, values, value) =>
  random.pickItem([...values].filter(candidate => candidate !== value));

const changeCharacter = (
  random,
  text,
  index = random.drawInteger(0, text.length - 1),
) => {
  const values = LETTERS[text[index]] ? Object.keys(LETTERS) : '123456789';
  return (
    text.slice(0, index) +
    pickOther(random, values, text[index]) +
    text.slice(index + 1)
  );
};

/**
 * Each function returns a value of its slot type that is outside the
 * tolerances.
 */
const VALUE_CHANGERS = {
  runway: (random, runway) =>
    pickOther(random, ['27L', '27R', '9L', '17R'], runway),
  letter: (random, letter) => changeCharacter(random, letter),
  letters: (random, letters) => [...changeCharacter(random, letters.join(''))],
  digits: (random, digits) => changeCharacter(random, digits),
  frequency: (random, frequency) =>
    changeCharacter(random, frequency, frequency.length - 1),
  wind: (random, wind) => ({
    ...wind,
    speed: wind.speed + random.drawInteger(3, 9),
  }),
  clock: (random, hour) => ((hour - 1 + random.drawInteger(2, 10)) % 12) + 1,
  distance: (random, miles) => miles + random.drawInteger(2, 9),
  altitude: (random, feet) => feet + 100 * random.drawInteger(1, 20),
  aircraftType: (random, type) => pickOther(random, AIRCRAFT_TYPE_CODES, type),
  // A position that only adds the side of the pattern is the same position.
  choice: (random, value, slot) =>
    pickOther(
      random,
      slot.values.filter(other => other.replace(/(left|right) /, '') !== value),
      value,
    ),
};

const changeSlot = (random, instruction, slotNames) => {
  fc.pre(slotNames.length > 0);
  const name = random.pickItem(slotNames);
  const value = VALUE_CHANGERS[SLOTS[name].type](
    random,
    instruction.slots[name],
    SLOTS[name],
  );
  return { ...instruction, slots: { ...instruction.slots, [name]: value } };
};

const changeCall = (random, call) => {
  const { aircraft, instructions } = call;
  if (random.drawBoolean(0.2)) {
    const index = aircraft.callsign.length - random.drawInteger(1, 3);
    const callsign = changeCharacter(random, aircraft.callsign, index);
    return { ...call, aircraft: { ...aircraft, callsign } };
  }
  const original = random.pickItem(instructions);
  const slotNames = Object.keys(SLOTS).filter(
    name => original.slots?.[name] !== undefined,
  );
  const changed = changeSlot(random, original, slotNames);
  return {
    ...call,
    instructions: instructions.map(entry =>
      entry === original ? changed : entry,
    ),
  };
};

/** Each function returns a model answer in which one value is changed. */
const WRONG_ANSWER_FACTORIES = {
  alphabet: (random, { letter }) =>
    DRILLS.alphabet.getModelAnswer({ letter: changeCharacter(random, letter) }),
  callsign: (random, { type, characters }) =>
    DRILLS.callsign.getModelAnswer(
      random.drawBoolean(0.2)
        ? {
            type: pickOther(random, [null, ...AIRCRAFT_TYPE_CODES], type),
            characters,
          }
        : { type, characters: changeCharacter(random, characters) },
    ),
  traffic: (random, item) => {
    const advisory = {
      phrase: 'traffic_advisory',
      slots: getAdvisorySlots(item),
    };
    return formatCall({
      seat: 'controller',
      aircraft: item.aircraft,
      instructions: [
        changeSlot(random, advisory, [
          'clock',
          'distance',
          'direction',
          'type',
        ]),
      ],
    });
  },
  phrase: (random, { call }) => formatCall(changeCall(random, call)),
};

const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme-ascii', size: 'medium' }),
  fc
    .array(
      fc.oneof(
        fc.constantFrom(
          ...getGrammar('controller').vocabulary,
          ...getGrammar('pilot').vocabulary,
        ),
        fc.constantFrom(
          'correction',
          'runway 27',
          'Cessna 4',
          '0.7',
          '2:00',
          'left',
          'Bravo',
        ),
        fc.constantFrom(
          'constructor',
          '__proto__',
          'toString',
          '🛩️',
          'взлёт',
          '滑走路',
          'ß',
        ),
      ),
      { maxLength: 16 },
    )
    .map(words => words.join(' ')),
);

describe.each(MODES)('the %s drill', mode => {
  test('passes every model answer in strict, with no tip', () => {
    assertProperty(random => {
      const item = createItem(mode, random);
      const { spoken } = DRILLS[mode].getModelAnswer(item);
      const { correct, tips } = gradeText(DRILLS[mode], item, spoken, 'strict');
      expect({ spoken, correct, tips }).toEqual({
        spoken,
        correct: true,
        tips: [],
      });
    });
  });

  test('fails any one changed value in lenient', () => {
    assertProperty(random => {
      const item = createItem(mode, random);
      const { spoken } = WRONG_ANSWER_FACTORIES[mode](random, item);
      // A readback does not contain every slot of its instruction.
      fc.pre(spoken !== DRILLS[mode].getModelAnswer(item).spoken);
      const { correct, canRetry } = gradeText(DRILLS[mode], item, spoken);
      expect({ spoken, correct, canRetry }).toEqual({
        spoken,
        correct: false,
        canRetry: false,
      });
    });
  });

  test('grades any string and shows it unchanged', () => {
    assertProperty((random, text) => {
      const grade = gradeText(DRILLS[mode], createItem(mode, random), text);
      fc.pre(grade.status !== 'repeat_requested');
      expect(grade.heardSegments.map(segment => segment.text).join('')).toBe(
        text,
      );
    }, arbitraryText);
  });
});

describe('the tower reader', () => {
  const readCall = (text, aircraft, strictness) =>
    readTowerCall(
      { text, alternatives: [] },
      { aircraft: [aircraft], strictness },
    );

  test('recovers every formatted controller call in strict', () => {
    assertProperty(random => {
      const { call } = createItem('phrase', random);
      fc.pre(call.seat === 'controller');
      const text = formatCall(call).spoken;
      const { addressee, instructions, wordingErrors } = readCall(
        text,
        call.aircraft,
        'strict',
      );
      expect(formatCall({ ...call, instructions }).spoken).toBe(text);
      expect(addressee.callsign).toBe(call.aircraft.callsign);
      expect(wordingErrors).toEqual([]);
    });
  });

  test('reads any string', () => {
    assertProperty((_, text) => {
      const { status } = readCall(
        text,
        { callsign: 'N472CP', type: 'C172' },
        'lenient',
      );
      expect(status).toMatch(/^(read|empty)$/);
    }, arbitraryText);
  });
});
