import { callsignDrill } from '../../../src/atc/drills/callsignDrill';
import { generateItems, gradeText } from './drillHelpers';

const N_NUMBER_PATTERN = /^N(?=.{3,5}$)[1-9][0-9]*[A-HJ-NP-Z]{0,2}$/;

const generatePrompts = elementStats =>
  generateItems(callsignDrill, { count: 1000, elementStats }).map(
    callsignDrill.getPrompt,
  );

test('every registration is a valid N-number', () => {
  const registrations = generatePrompts().filter(prompt =>
    prompt.startsWith('N'),
  );
  expect(
    registrations.filter(prompt => !N_NUMBER_PATTERN.test(prompt)),
  ).toEqual([]);
});

test('uses November and all five types as the prefix', () => {
  const prefixes = generatePrompts().map(prompt => prompt.match(/^[a-z]+/i)[0]);
  expect(new Set(prefixes)).toEqual(
    new Set(['N', 'Cessna', 'Piper', 'Bonanza', 'Cirrus', 'Mooney']),
  );
});

test('a weak letter appears in more callsigns', () => {
  const countPromptsWithQ = elementStats =>
    generatePrompts(elementStats).filter(prompt => prompt.includes('Q')).length;
  expect(
    countPromptsWithQ({ 'letter:Q': { attempts: 5, correct: 0 } }),
  ).toBeGreaterThan(2 * countPromptsWithQ({}));
});

test.each([
  [null, '459', 'N459', 'November four five niner'],
  ['C172', '3AB', 'Cessna 3 Alfa Bravo', 'Cessna three Alfa Bravo'],
  ['C172', '72P', 'Cessna 7 2 Papa', 'Cessna seven two Papa'],
  ['C172', '781', 'Cessna 781', 'Cessna seven eight one'],
  ['C172', '47CP', 'Cessna 47CP', 'Cessna four seven Charlie Papa'],
])('type %s with characters %s is %s', (type, characters, written, spoken) => {
  expect(callsignDrill.getModelAnswer({ type, characters })).toMatchObject({
    written,
    spoken,
  });
});

test('a repeated character is scored wrong when either occurrence is', () => {
  const item = { type: null, characters: '474' };
  const grade = gradeText(callsignDrill, item, 'November six seven four');
  expect(callsignDrill.getElementScores(item, grade)).toEqual({
    prefix: true,
    'digit:4': false,
    'digit:7': true,
  });
});

test('a partial transcript passes exactly the tokens spoken so far', () => {
  for (const item of generateItems(callsignDrill, { count: 200 })) {
    const words = callsignDrill.getModelAnswer(item).spoken.split(' ');
    words.forEach((_, lastIndex) => {
      const text = words.slice(0, lastIndex + 1).join(' ');
      const { elements } = gradeText(callsignDrill, item, text);
      expect([item, text, elements.map(element => element.correct)]).toEqual([
        item,
        text,
        words.map((word, index) => index <= lastIndex),
      ]);
    });
  }
});
