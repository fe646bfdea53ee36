import fc from 'fast-check';
import {
  CESSNA,
  CIRRUS,
  LANDING,
  createArrivals,
  createFullTower,
  getLogLines,
  instructAircraft,
  stepSeconds,
  transmitText,
  transmitTo,
} from './shiftHelpers';

const createTwoFinals = () =>
  createArrivals(
    { ...CESSNA, state: 'final' },
    { ...CIRRUS, state: 'final', runway: '27R' },
  );

describe('the addressee', () => {
  test('without a callsign is the selected strip', () => {
    const { outcome } = transmitText(
      createTwoFinals(),
      'go around',
      CIRRUS.callsign,
    );
    expect(outcome.addressed).toBe(CIRRUS.callsign);
  });

  test('without a callsign or a selection is the only aircraft', () => {
    const { outcome } = transmitText(
      createArrivals({ ...CESSNA, state: 'final' }),
      'go around',
    );
    expect(outcome.addressed).toBe(CESSNA.callsign);
  });

  test('without a callsign, among several, is the last to call', () => {
    const { outcome } = transmitText(
      stepSeconds(createTwoFinals(), 20),
      'go around',
    );
    expect(outcome.addressed).toBe(CIRRUS.callsign);
  });

  test.each([
    ['no callsign before any call', 'go around'],
    ['an absent callsign', 'Mooney six Tango Victor, go around'],
  ])('is nobody for %s', (name, text) => {
    expect(transmitText(createTwoFinals(), text).outcome).toMatchObject({
      addressed: null,
      reply: 'say again callsign',
      moved: null,
    });
  });
});

describe('the attempt', () => {
  test('is correct with a callsign and a readback', () => {
    expect(
      transmitTo(createTwoFinals(), CESSNA, LANDING).outcome.attempt,
    ).toMatchObject({
      expected: 'Cessna 472CP, Niner Tower, runway 27L, cleared to land',
      correct: true,
    });
  });

  test('scores each phrase for the progress statistics', () => {
    const { outcome } = transmitTo(
      createTwoFinals(),
      CESSNA,
      `${LANDING}, contact ground`,
    );
    expect(outcome.attempt.elementScores).toEqual({
      callsign: true,
      instruction: false,
      'phrase:cleared_to_land': true,
      'phrase:contact_ground': false,
    });
  });

  test('is wrong without a callsign, although the pilot obeys', () => {
    const { outcome } = transmitText(
      createTwoFinals(),
      LANDING,
      CESSNA.callsign,
    );
    expect(outcome).toMatchObject({
      moved: { state: 'cleared_land' },
      attempt: { correct: false },
    });
  });

  test.each([LANDING, 'continue', 'go around', 'stand by'])(
    'is absent for a repeat of "%s"',
    words => {
      const shift = instructAircraft(createTwoFinals(), CESSNA, words);
      expect(transmitTo(shift, CESSNA, words).outcome).toMatchObject({
        reply: 'readback',
        moved: null,
        attempt: null,
      });
    },
  );

  test.each([
    ['fillers', 'um'],
    ['text over the length limit', 'go around '.repeat(300)],
  ])('is absent for %s', (name, text) => {
    expect(transmitText(createTwoFinals(), text).outcome).toEqual({
      addressed: null,
      reply: 'say again',
      moved: null,
      attempt: null,
    });
  });
});

describe('the log', () => {
  test('has a correct call in its written form', () => {
    const shift = instructAircraft(createTwoFinals(), CESSNA, LANDING);
    expect(getLogLines(shift, 'controller')).toEqual([
      'Cessna 472CP, runway 27L, cleared to land',
    ]);
  });

  test('keeps the "negative" of a correction', () => {
    const shift = instructAircraft(
      createTwoFinals(),
      CESSNA,
      `negative, ${LANDING}`,
    );
    expect(getLogLines(shift, 'controller')).toEqual([
      'Cessna 472CP, negative, runway 27L, cleared to land',
    ]);
  });

  test.each([
    `${LANDING}, caution deer on the runway`,
    'approved as requested',
  ])('keeps every word of "%s"', words => {
    const shift = instructAircraft(createTwoFinals(), CESSNA, words);
    expect(getLogLines(shift, 'controller')).toEqual([
      expect.stringContaining(words),
    ]);
  });

  test('has an unclear call as it was heard', () => {
    const shift = instructAircraft(
      createTwoFinals(),
      CESSNA,
      'banana sandwich',
    );
    expect(shift.log.map(entry => entry.written)).toEqual([
      'Cessna four seven two Charlie Papa, banana sandwich',
      'Say again for Cessna 472CP',
    ]);
  });

  test('has no reply to "roger"', () => {
    expect(
      getLogLines(
        instructAircraft(createTwoFinals(), CESSNA, 'roger'),
        'pilot',
      ),
    ).toEqual([]);
  });

  test('has the tip for a short form only once', () => {
    const start = createArrivals(
      { ...CESSNA, state: 'landed' },
      { ...CIRRUS, state: 'landed' },
    );
    const first = instructAircraft(start, CESSNA, 'taxi to parking');
    expect(
      getLogLines(instructAircraft(first, CIRRUS, 'taxi to parking'), 'hint'),
    ).toHaveLength(1);
  });
});

test.each(['runway two seven left, cleared for landing', 'cleared to land'])(
  '"%s" is recorded as a wording slip',
  words => {
    expect(
      instructAircraft(createTwoFinals(), CESSNA, words).events,
    ).toMatchObject([
      {
        kind: 'wording',
        said: expect.stringContaining(words),
        shouldSay: expect.stringContaining('runway 27L, cleared to land'),
        reference: expect.stringContaining('7110.65'),
      },
    ]);
  },
);

test('no text throws', () => {
  const shift = createFullTower({ ...CESSNA, state: 'final' });
  const words =
    'traffic alert less than one mile two runway left cleared to land wind turn heading taxi via zulu number follow report contact ground point make __proto__ 🙂'.split(
      ' ',
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words)), sentence => {
      const { log } = instructAircraft(shift, CESSNA, sentence.join(' '));
      expect(log.map(entry => entry.written).join()).not.toMatch(
        /undefined|NaN/,
      );
    }),
  );
});
