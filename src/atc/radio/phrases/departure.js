export const DEPARTURE_PHRASES = {
  cleared_for_takeoff: {
    title: 'Cleared for takeoff',
    controller:
      'runway {runway} [at {taxiway}], [wind {wind},] cleared for takeoff',
    pilot: '<runway {runway}> [at {taxiway}], <cleared for takeoff>',
    requiredSlots: ['taxiway'],
    reference: 'JO 7110.65 3-9-10',
  },
  line_up_and_wait: {
    title: 'Line up and wait',
    controller:
      'runway {runway} [at {taxiway}], line up and wait [, traffic {type} (on|) {position}]',
    pilot: '<runway {runway}> [at {taxiway}], <line up and wait>',
    requiredSlots: ['taxiway', 'type', 'position'],
    reference: 'JO 7110.65 3-9-4',
  },
  cancel_takeoff_clearance: {
    title: 'Cancel takeoff clearance',
    controller: 'cancel takeoff clearance [, {reason}]',
    pilot: '(takeoff clearance cancelled|cancel takeoff clearance)',
    requiredSlots: ['reason'],
    reference: 'JO 7110.65 3-9-11',
  },
  contact_departure: {
    title: 'Contact departure',
    controller: 'contact departure [{frequency}]',
    pilot: '[contact] departure [{frequency}]',
    reference: 'JO 7110.65 2-1-17',
  },
  frequency_change_approved: {
    title: 'Frequency change approved',
    controller: 'frequency change approved',
    pilot: '(roger|frequency change approved)',
    reference: 'JO 7110.65 7-6-11',
  },
  fly_runway_heading: {
    title: 'Fly runway heading',
    controller: 'fly runway heading',
    pilot: '[fly] <runway heading>',
    reference: 'JO 7110.65 5-8-2',
  },
  turn_heading: {
    title: 'Turn to a heading',
    controller: 'turn {side} heading {heading}',
    pilot: '[turn] {side} <heading {heading}>',
    reference: 'JO 7110.65 5-8-2',
  },
};
