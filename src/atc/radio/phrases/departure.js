export const DEPARTURE_PHRASES = {
  cleared_for_takeoff: {
    title: 'Cleared for takeoff',
    usage:
      'The only words that let an aircraft take off. The runway comes first. Name the taxiway too when the takeoff starts partway down the runway.',
    controller:
      'runway {runway} [at [taxiway] {taxiway}] [full length], [wind {wind},] cleared for takeoff',
    pilot: '<runway {runway}> [at [taxiway] {taxiway}], <cleared for takeoff>',
    requiredSlots: ['taxiway'],
    reference: 'JO 7110.65 3-9-10',
  },
  line_up_and_wait: {
    title: 'Line up and wait',
    usage:
      'Puts a departure on the runway, ready to go, without letting it take off. Tell it about the nearest aircraft within six miles that is landing on that runway.',
    controller:
      'runway {runway} [at [taxiway] {taxiway}] [full length], line up and wait [, traffic [a] {type} (on|) [a] {position}]',
    pilot:
      '<runway {runway}> [at [taxiway] {taxiway}], <(line up and wait|lining up and waiting)>',
    requiredSlots: ['taxiway', 'type', 'position'],
    reference: 'JO 7110.65 3-9-4',
  },
  cancel_takeoff_clearance: {
    title: 'Cancel takeoff clearance',
    usage:
      'Takes back a takeoff clearance, with the reason. Once the aircraft is rolling, it is used only for safety.',
    controller: 'cancel takeoff clearance [, {reason}]',
    pilot:
      '(takeoff clearance cancelled|cancel takeoff clearance) [, (holding|hold) [in] position]',
    requiredSlots: ['reason'],
    reference: 'JO 7110.65 3-9-11',
  },
  contact_departure: {
    title: 'Contact departure',
    usage:
      'Passes a flight that gets radar service to the departure controller, about half a mile past the end of the runway.',
    controller: 'contact [Niner] departure [{frequency}]',
    pilot:
      '([(contact|contacting|over to)] departure [{frequency}]|{frequency})',
    reference: 'JO 7110.65 2-1-17',
  },
  frequency_change_approved: {
    title: 'Frequency change approved',
    usage:
      'Lets a pilot leave the frequency when no other controller needs to hear from them.',
    controller: 'frequency change approved',
    pilot: '(roger|frequency change approved)',
    reference: 'JO 7110.65 7-6-11',
  },
  fly_runway_heading: {
    title: 'Fly runway heading',
    usage:
      'Keeps a departure pointing the way the runway points after it lifts off. It is given before takeoff.',
    controller: 'fly runway heading',
    pilot: '[fly] <runway heading>',
    reference: 'JO 7110.65 5-8-2',
  },
  fly_heading: {
    title: 'Fly a heading',
    usage:
      'Gives a compass direction to fly, and no side: the pilot turns the shorter way.',
    controller: 'fly heading {heading}',
    pilot: '[fly] <heading {heading}>',
    reference: 'JO 7110.65 5-6-2',
  },
  turn_heading: {
    title: 'Turn to a heading',
    usage:
      'Gives a departure a compass direction to fly. A heading always has three digits, and “degrees” is left out.',
    controller: 'turn {side} heading {heading}',
    pilot: '[(turn|turning)] {side} [to] <heading {heading}>',
    reference: 'JO 7110.65 5-8-2',
  },
};
