const HOLD_SHORT_READBACK =
  '<((hold|holding) short (of|) runway {runway}|runway {runway} (hold|holding) short)>';

export const GROUND_PHRASES = {
  hold_short: {
    title: 'Hold short',
    usage:
      'Stops an aircraft at the painted line before a runway. The pilot must repeat “hold short” and the runway: “roger” is never enough.',
    controller:
      'hold short (of|) runway {runway} [, traffic [a] [{type}] (on|) [a] {position}]',
    pilot: HOLD_SHORT_READBACK,
    reference: 'JO 7110.65 3-7-2',
  },
  hold_position: {
    title: 'Hold position',
    usage:
      'Stops a taxiing aircraft where it is, until it is told to move again.',
    controller: 'hold [in] position',
    pilot: '(holding|hold) [in] position',
    reference: 'JO 7110.65 3-7-2',
  },
  read_back_hold_instructions: {
    title: 'Read back hold instructions',
    usage:
      'Asks for the full readback when a pilot has answered “hold short” with only “roger”, or has left out the runway.',
    controller: 'read back hold [short] instructions',
    pilot: HOLD_SHORT_READBACK,
    reference: 'JO 7110.65 3-7-2',
  },
  cross_runway: {
    title: 'Cross a runway',
    usage:
      'Lets an aircraft taxi across one runway. Every runway needs its own crossing, and the word “cleared” is never used. Add “without delay” when traffic is close.',
    controller:
      '(cross|taxi across) runway {runway} [at [taxiway] {taxiway}] [without delay]',
    pilot: '<(cross|crossing) runway {runway}> [at [taxiway] {taxiway}]',
    omissionTips: { taxiway: 'Name the taxiway where the aircraft crosses.' },
    reference: 'JO 7110.65 3-7-2',
  },
  taxi_to_runway: {
    title: 'Taxi to a runway',
    usage:
      'Sends a departure to its runway: the runway first, then the taxiways in order. It never allows entering a runway, so a runway on the way gets “hold short”.',
    controller: 'runway {runway}, taxi via [(taxiway|taxiways)] {route}',
    pilot:
      '[taxi to] <runway {runway}>, [taxi] via [(taxiway|taxiways)] {route}',
    reference: 'JO 7110.65 3-7-2',
  },
  taxi_to_parking: {
    title: 'Taxi to parking',
    usage:
      'Sends an aircraft that has landed to where it will park, naming the taxiways in order. Say “taxi”, never “cleared to taxi”.',
    controller:
      '(taxi|taxi via [(taxiway|taxiways)] {route}) to {destination} [via [(taxiway|taxiways)] {route}]',
    pilot:
      '(taxi to|taxiing to|to|) {destination} [via [(taxiway|taxiways)] {route}]',
    omissionTips: { route: 'Give the route too: “via” and the taxiways.' },
    reference: 'JO 7110.65 3-7-2',
  },
  exit_runway: {
    title: 'Turn off the runway',
    usage:
      'Tells an aircraft that has landed and slowed which taxiway to leave by. Start with “if able” when it may be too fast to make the turn.',
    controller: '[if able,] turn {side} (at|on|) [taxiway] {taxiway}',
    pilot: '[(turn|turning)] {side} (at|on|) [taxiway] {taxiway}',
    reference: 'JO 7110.65 3-10-9',
  },
  contact_ground: {
    title: 'Contact ground',
    usage:
      'Passes an aircraft that is off the runways to the ground controller, who looks after the taxiways. A frequency of 121.7 may be shortened to “point seven”.',
    controller: 'contact [Niner] ground [{frequency}]',
    pilot: '([(contact|contacting|over to)] ground [{frequency}]|{frequency})',
    reference: 'JO 7110.65 2-1-17',
  },
};
