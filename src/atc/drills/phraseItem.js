import { formatCallsign } from '../radio/callsigns';
import { formatCall, formatTemplate } from '../radio/formatCall';
import { PHRASES } from '../radio/phrases';

const SEATS = ['controller', 'pilot'];

const getCallsignForm = ({ callsignForm, isFirstContact }) =>
  callsignForm ?? (isFirstContact ? 'full' : 'abbreviated');

const getFacility = ({ facility = 'Tower' }) => facility;

const getInstructions = ({ instructions = {}, reply = instructions }, seat) =>
  Object.entries(seat === 'pilot' ? reply : instructions)
    .filter(([phrase]) => PHRASES[phrase][seat])
    .map(([phrase, slots]) => ({ phrase, slots }));

/** Returns the seats that make a call in `situation`, in speaking order. */
export const getSpeakingSeats = situation =>
  SEATS.filter(seat => getInstructions(situation, seat).length > 0);

/** Returns the Call that `seat` makes in `situation`. */
export const createCall = (scene, situation, seat) => ({
  seat,
  aircraft: scene.aircraft,
  callsignForm: getCallsignForm(situation),
  ...(seat === 'controller' &&
    situation.isFirstContact && { facility: getFacility(situation) }),
  instructions: getInstructions(situation, seat),
  // A pilot may repeat any instruction, even one that the reply omits.
  allowedPhrases:
    seat === 'pilot'
      ? Object.keys(situation.instructions ?? {})
      : situation.allowedPhrases ?? [],
});

const createRequestCue = (scene, situation) => {
  const { request, location, isFirstContact } = situation;
  const prefix = isFirstContact ? 'Niner {facility}, {callsign}' : '{callsign}';
  return {
    speaker: 'Pilot',
    ...formatTemplate(`${prefix}, ${request}`, {
      ...location,
      atis: scene.atis,
      destination: scene.destination,
      facility: getFacility(situation),
      callsign: formatCallsign(scene.aircraft, getCallsignForm(situation)),
    }),
  };
};

const createControllerPrompt = (scene, situation) => {
  const { request, location, task } = situation;
  if (request) {
    return { context: null, cue: createRequestCue(scene, situation), task };
  }
  const { written } = formatCallsign(scene.aircraft, 'full');
  return { context: `${written} is ${location.description}.`, cue: null, task };
};

const createPilotPrompt = (scene, situation) => {
  const { location, pilotNote = '', instructions, broadcast, task } = situation;
  const context = `You are ${location.description}. ${pilotNote}`.trim();
  if (!instructions) {
    const cue = broadcast ? { speaker: 'Weather (ATIS)', ...broadcast } : null;
    return { context, cue, task };
  }
  const cue = {
    speaker: getFacility(situation),
    ...formatCall(createCall(scene, situation, 'controller')),
  };
  return { context, cue, task: null };
};

const createTarget = ({ x, y, heading }, name) => ({ x, y, heading, name });

const createMap = (scene, { location, traffic, track = [] }) => ({
  isOnGround: location.isOnGround,
  description: location.description,
  aircraft: createTarget(location, scene.aircraft.callsign),
  traffic: traffic
    ? createTarget(traffic, traffic.name ?? scene.trafficName)
    : null,
  track: track.map(({ x, y }) => ({ x, y })),
});

/**
 * Returns the drill item { phrase, call, context, cue, task, map } for
 * `situation` as seen from `seat`. `call` is the expected answer. `context`,
 * `cue` and `task` are the prompt, in that order, and each may be null.
 * `map.track` lists the points that the aircraft passes to reach its location.
 */
export const createPhraseItem = ({ phrase, scene, situation, seat }) => ({
  phrase,
  call: createCall(scene, situation, seat),
  ...(seat === 'pilot'
    ? createPilotPrompt(scene, situation)
    : createControllerPrompt(scene, situation)),
  map: createMap(scene, situation),
});
