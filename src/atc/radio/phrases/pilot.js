const definePart = (label, title, pilot) => ({
  title,
  label,
  controller: null,
  pilot,
  reference: 'AIM 4-2-3',
});

const defineLocation = (title, pilot) =>
  definePart('Where you are', title, pilot);

const defineRequest = row => ({
  label: 'What you want',
  controller: null,
  ...row,
});

const defineTrafficReply = (title, pilot) => ({
  ...definePart('Reply', title, pilot),
  reference: 'Pilot/Controller Glossary',
});

/**
 * The parts of a call that a pilot starts. A first call is call_facility, a
 * location, a request and, once a flight, have_atis.
 */
export const PILOT_PHRASES = {
  call_facility: definePart(
    'Who you call',
    'First call',
    '(Niner|) <{facility}>, {callsign} [, student pilot]',
  ),
  have_atis: definePart(
    'ATIS letter',
    'ATIS letter',
    '(with information|[(I|we)] have [information]|information|with) <{atis}> [received]',
  ),
  located_parked: defineLocation(
    'Position on the ground',
    '<(at the ramp|[(at|on)] [the] ramp|[(at|in)] parking)>',
  ),
  located_holding_short: defineLocation(
    'Position at the runway',
    '((holding|hold) short (of|)|short of|at|) <(runway|) {runway}> [holding short] [(at|on) [taxiway] {taxiway}]',
  ),
  located_clear_of_runway: defineLocation(
    'Position after landing',
    '[(clear of|clearing|off) (runway|) {runway}] (at|on) [taxiway] <{taxiway}>',
  ),
  located_inbound: defineLocation(
    'Position inbound',
    '<{distance} [to the] {compassPoint}> [of the (airport|field)] [, [at] {altitude}]',
  ),
  request_taxi: defineRequest({
    title: 'Ready to taxi',
    usage:
      'The first call of a flight. Listen to the ATIS, the airport’s recorded weather, and note its letter. Then say who you are calling, who you are, where you are and what you want.',
    pilot:
      '<(ready to taxi|ready for taxi|(request|requesting) taxi|[to] taxi [for (departure|takeoff)])> [, VFR [{direction}]]',
    reference: 'AIM 4-3-18',
  }),
  request_departure: defineRequest({
    title: 'Ready for departure',
    usage:
      'Your first call to the tower, made at the line before the runway once your checks are done. A new controller gets your full callsign.',
    pilot:
      '<(ready for departure|ready for takeoff|ready to (go|depart|leave)|(request|requesting) (departure|takeoff))> [, VFR [{direction}]]',
    reference: 'AIM 4-3-14',
  }),
  request_closed_traffic: defineRequest({
    title: 'Request closed traffic',
    usage:
      'Asks to take off and stay in the pattern, the rectangle flown around the runway, to practise landings.',
    pilot:
      '[ready for (departure|takeoff),] (request|requesting|for|) <([{side}] closed traffic|(remaining|remain|staying|stay) in the pattern|pattern work)>',
    reference: 'JO 7110.65 3-10-11',
  }),
  request_landing: defineRequest({
    title: 'Inbound for landing',
    usage:
      'Your first call to the tower on the way in, made about 15 miles out after listening to the ATIS. Stay outside its airspace until the tower answers with your callsign.',
    pilot:
      '<(inbound for landing|[inbound] to land|[inbound] [for] [a] full stop|[(request|requesting)] landing|inbound)>',
    reference: 'AIM 4-3-2',
  }),
  located_midfield: {
    ...defineLocation(
      'Position report',
      '{callsign}, [on] <(midfield [{side}] downwind|[{side}] downwind [midfield]|midfield)> [, [for] runway {runway}]',
    ),
    usage:
      'Made when you reach the point that the tower told you to report. Midfield is level with the middle of the runway.',
  },
  request_touch_and_go: defineRequest({
    title: 'Request a touch-and-go',
    usage:
      'Made on downwind, level with the middle of the runway, so that the tower knows how this lap will end.',
    pilot: '(request|requesting|for|) [a] <touch-and-go>',
    reference: 'AIM 4-2-3',
  }),
  request_parking: defineRequest({
    title: 'Request taxi to parking',
    usage:
      'Your first call to the ground controller after landing. Stay with the tower until it tells you to change.',
    pilot:
      '(request taxi to|requesting taxi to|taxi to|going to|to|for) <{destination}>',
    reference: 'AIM 4-3-18',
  }),
  traffic_in_sight: defineTrafficReply(
    'Traffic in sight',
    '(traffic|) <in sight>',
  ),
  negative_contact: defineTrafficReply(
    'Negative contact',
    '<negative contact>',
  ),
};
