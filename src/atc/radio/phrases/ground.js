export const GROUND_PHRASES = {
  hold_short: {
    title: 'Hold short',
    controller: 'hold short (of|) runway {runway}',
    pilot: '<(hold|holding) short (of|) runway {runway}>',
    reference: 'JO 7110.65 3-7-2',
  },
  hold_position: {
    title: 'Hold position',
    controller: 'hold [in] position',
    pilot: '(holding|hold) [in] position',
    reference: 'JO 7110.65 3-7-2',
  },
  read_back_hold_instructions: {
    title: 'Read back hold instructions',
    controller: 'read back hold instructions',
    pilot: '<(hold|holding) short (of|) runway {runway}>',
    reference: 'JO 7110.65 3-7-2',
  },
  cross_runway: {
    title: 'Cross a runway',
    controller: 'cross runway {runway} [at {taxiway}] [without delay]',
    pilot: '<(cross|crossing) runway {runway}> [at {taxiway}]',
    omissionTips: { taxiway: 'Name the taxiway where the aircraft crosses.' },
    reference: 'JO 7110.65 3-7-2',
  },
  taxi_to_runway: {
    title: 'Taxi to a runway',
    controller: 'runway {runway}, taxi via {route}',
    pilot: '<runway {runway}>, [taxi] via {route}',
    reference: 'JO 7110.65 3-7-2',
  },
  taxi_to_parking: {
    title: 'Taxi to parking',
    controller: 'taxi to {destination} [via {route}]',
    pilot: '[taxi to] {destination} [via {route}]',
    omissionTips: { route: 'Give the route too: “via” and the taxiways.' },
    reference: 'JO 7110.65 3-7-2',
  },
  exit_runway: {
    title: 'Turn off the runway',
    controller: '[if able,] turn {side} (at|on|) {taxiway}',
    pilot: '[turn] {side} (at|on|) {taxiway}',
    reference: 'JO 7110.65 3-10-9',
  },
  contact_ground: {
    title: 'Contact ground',
    controller: 'contact ground [{frequency}]',
    pilot: '[contact] ground [{frequency}]',
    reference: 'JO 7110.65 2-1-17',
  },
};
