import { createFlightItems } from '../../../src/atc/drills/flights';
import { spellCharacters } from '../../../src/atc/radio/alphabet';
import { FLIGHT_IDS } from './phraseItems';

describe.each(FLIGHT_IDS)('the %s flight', flightId => {
  const items = createFlightItems(flightId, 7);

  test('opens with a first call that has the letter of its ATIS', () => {
    const [{ cue, call }] = items;
    const { atis } = call.instructions.at(-1).slots;
    expect(cue.spoken).toContain(`information ${spellCharacters(atis)}.`);
  });

  test('keeps one aircraft', () => {
    const callsigns = items.map(({ call }) => call.aircraft.callsign);
    expect(new Set(callsigns).size).toBe(1);
  });

  test('starts each movement where the previous one ended', () => {
    const starts = items.slice(1).map(({ map }) => map.track[0]);
    const ends = items.slice(0, -1).map(({ map }) => map.aircraft);
    expect(ends).toMatchObject(starts);
  });

  test('has the controller abbreviate the callsign before the pilot does', () => {
    const { cue } = items.find(
      ({ call }) => call.callsignForm === 'abbreviated',
    );
    expect(cue.speaker).toBe('Tower');
  });
});
