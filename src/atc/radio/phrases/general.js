export const GENERAL_PHRASES = {
  traffic_advisory: {
    title: 'Traffic advisory',
    usage:
      'Tells a pilot where to look for another aircraft. Twelve o’clock is straight ahead and three o’clock is off the right wing. A pilot who cannot see it says “negative contact”.',
    controller:
      'traffic, {clock}, {distance}, {direction}, {type} [, {altitude}]',
    pilot: '(traffic in sight|negative contact)',
    reference: 'JO 7110.65 2-1-21',
  },
  traffic_no_factor: {
    title: 'Traffic no factor',
    usage: 'Tells a pilot to stop looking for traffic that you pointed out.',
    controller: 'traffic (no factor|no longer a factor|no longer observed)',
    pilot: '(roger|traffic no factor)',
    reference: 'JO 7110.65 2-1-21',
  },
  wind: {
    title: 'Wind',
    usage:
      'Gives the direction that the wind comes from, then its speed in knots, digit by digit. Under three knots it is “wind calm”.',
    controller: 'wind {wind}',
    pilot: null,
    reference: 'JO 7110.65 2-4-17',
  },
  altimeter: {
    title: 'Altimeter',
    usage:
      'Gives the air pressure that the pilot sets so that the altimeter reads true: four digits, with no “point”.',
    controller: '[Niner] altimeter {altimeter}',
    pilot: '(altimeter|) {altimeter}',
    reference: 'JO 7110.65 2-4-17',
  },
  squawk: {
    title: 'Squawk a code',
    usage:
      'Assigns the four-digit transponder code that identifies the aircraft on radar.',
    controller: 'squawk {code}',
    pilot: '(squawk|squawking|) {code}',
    reference: 'JO 7110.65 5-2-1',
  },
  squawk_vfr: {
    title: 'Squawk VFR',
    usage:
      'Tells a pilot to go back to 1200, the code shared by flights under visual flight rules, when radar service ends.',
    controller: 'squawk (VFR|one two zero zero)',
    pilot: '(squawk|squawking|) (VFR|one two zero zero)',
    reference: 'JO 7110.65 5-2-7',
  },
  say_again: {
    title: 'Say again',
    usage:
      'Asks for a repeat of a whole call, or of the part that you name. Pilots and controllers both use it, and it always beats guessing.',
    controller: 'say again [{portion}]',
    pilot: null,
    reference: 'Pilot/Controller Glossary',
  },
  request_approved: {
    title: 'Approve a request',
    usage:
      'Says yes to a request: repeat it briefly, then “approved”. It never stands in for a takeoff, landing or crossing clearance.',
    controller: '({request} approved|approved as requested)',
    pilot: '(roger|{request} approved)',
    reference: 'JO 7110.65 2-1-18',
  },
  unable_request: {
    title: 'Refuse a request',
    usage:
      'Says no to a request. Pilots say “unable” too, to any instruction that they cannot follow safely.',
    controller: 'unable {request}',
    pilot: '(roger|unable {request})',
    reference: 'JO 7110.65 2-1-18',
  },
  stand_by: {
    title: 'Stand by',
    usage: 'Means “wait, I will call you back”. It is neither a yes nor a no.',
    controller: 'stand by',
    pilot: '(standing by|stand by)',
    reference: 'JO 7110.65 2-1-18',
  },
  remain_outside: {
    title: 'Remain outside the airspace',
    usage:
      'Keeps an arrival out of the tower’s airspace, Class D, when the tower is too busy. Any other answer that uses the callsign lets the pilot come in.',
    controller: 'remain outside [the] [class] Delta airspace and standby',
    pilot:
      '(remaining|remain) outside [[the] [class] Delta [airspace]] [and standby]',
    reference: 'JO 7110.65 3-1-13',
  },
  caution_wake_turbulence: {
    title: 'Caution wake turbulence',
    usage:
      'Warns of the rough air that trails a much larger aircraft, and says which aircraft it is.',
    controller:
      'caution wake turbulence [, [departing] {jet} (departing|departed|) [runway {runway}]]',
    pilot: '(roger|caution wake turbulence)',
    requiredSlots: ['jet'],
    reference: 'JO 7110.65 2-1-20',
  },
  traffic_alert: {
    title: 'Traffic alert',
    usage:
      'Warns that two aircraft are dangerously close. It comes even before the callsign, and any advice ends with “immediately”.',
    controller:
      'traffic alert, {callsign}, {clock}, {distance} [, advise you turn {side} immediately]',
    pilot: '(turning|turn) {side}',
    requiredSlots: ['side'],
    reference: 'JO 7110.65 2-1-6',
  },
};
