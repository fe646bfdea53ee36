import { formatTemplate } from '../../radio/formatCall';
import { formatDigits } from '../../radio/slotFormats';
import { INNER_RUNWAY } from '../../tower/airport';
import {
  locateAtRamp,
  locateBeforeRunway,
  locateClearOfRunways,
  locateInbound,
  locateOnDownwind,
} from './locations';

// AIM 4-1-13. Sky and visibility may be omitted in good weather.
const createAtisBroadcast = ({ random, atis, wind, altimeter, runway }) => {
  const time = `${random.drawInteger(14, 22)}53`;
  const temperature = random.drawInteger(12, 28);
  const dewPoint = temperature - random.drawInteger(5, 11);
  const formatSentence = template =>
    formatTemplate(template, { atis, wind, altimeter, runway });
  const sentences = [
    formatSentence('Niner Airport information {atis}'),
    formatDigits(`${time} Zulu`),
    formatSentence('Wind {wind}'),
    formatDigits(`Temperature ${temperature}, dew point ${dewPoint}`),
    formatSentence('Altimeter {altimeter}'),
    formatSentence('Runway {runway} in use'),
    formatSentence('Advise on initial contact you have information {atis}'),
  ];
  const joinSentences = field =>
    sentences.map(sentence => `${sentence[field]}.`).join(' ');
  return {
    written: joinSentences('written'),
    spoken: joinSentences('spoken'),
    summary: formatSentence('Niner Airport information {atis} …').written,
  };
};

export const PILOT_SITUATIONS = {
  request_taxi: scene => ({
    location: locateAtRamp(),
    isFirstContact: true,
    broadcast: createAtisBroadcast(scene),
    task: 'Call Niner Ground: who you are, where you are, that you want to taxi, and the ATIS letter.',
    reply: {
      call_facility: { facility: 'Ground' },
      located_parked: {},
      request_taxi: {},
      have_atis: { atis: scene.atis },
    },
  }),
  request_departure: ({ runway }) => ({
    location: locateBeforeRunway(runway),
    isFirstContact: true,
    pilotNote: 'Your checks are done.',
    task: 'Call Niner Tower: who you are, which runway you are at, and that you are ready to leave.',
    reply: {
      call_facility: { facility: 'Tower' },
      located_holding_short: { runway },
      request_departure: {},
    },
  }),
  request_closed_traffic: scene => ({
    location: locateBeforeRunway(scene.runway),
    isFirstContact: true,
    broadcast: createAtisBroadcast(scene),
    task: 'Call Niner Tower with your callsign, runway and ATIS letter. Ask to stay in the pattern.',
    reply: {
      call_facility: { facility: 'Tower' },
      located_holding_short: { runway: scene.runway },
      request_closed_traffic: {},
      have_atis: { atis: scene.atis },
    },
  }),
  request_landing: scene => {
    const compassPoint = `${scene.patternCompassPoint}west`;
    const distance = scene.random.drawInteger(10, 12);
    return {
      location: locateInbound(compassPoint, distance),
      isFirstContact: true,
      broadcast: createAtisBroadcast(scene),
      task: 'Call Niner Tower: who you are, where you are, that you want to land, and the ATIS letter.',
      reply: {
        call_facility: { facility: 'Tower' },
        located_inbound: { distance, compassPoint },
        request_landing: {},
        have_atis: { atis: scene.atis },
      },
    };
  },
  located_midfield: ({ runway, side }) => ({
    location: locateOnDownwind(runway),
    pilotNote: 'The tower asked you to call here.',
    task: 'Say who and where you are.',
    reply: { located_midfield: { side, runway } },
  }),
  request_touch_and_go: ({ runway, side }) => ({
    location: locateOnDownwind(runway),
    pilotNote: 'The tower asked you to call here.',
    task: 'Say who and where you are, and ask to land and take off again without stopping.',
    reply: { located_midfield: { side, runway }, request_touch_and_go: {} },
  }),
  request_parking: ({ exitTaxiway: taxiway, destination }) => ({
    location: locateClearOfRunways(taxiway),
    isFirstContact: true,
    task: `Call Niner Ground: who you are, which taxiway you are on, and that you want to go to ${destination}.`,
    reply: {
      call_facility: { facility: 'Ground' },
      located_clear_of_runway: { runway: INNER_RUNWAY, taxiway },
      request_parking: { destination },
    },
  }),
};
