export const GENERAL_PHRASES = {
  traffic_advisory: {
    title: 'Traffic advisory',
    controller:
      'traffic, {clock}, {distance}, {direction}, {type} [, {altitude}]',
    pilot: '(traffic in sight|negative contact)',
    reference: 'JO 7110.65 2-1-21',
  },
  wind: {
    title: 'Wind',
    controller: 'wind {wind}',
    pilot: null,
    reference: 'JO 7110.65 2-4-17',
  },
  altimeter: {
    title: 'Altimeter',
    controller: 'altimeter {altimeter}',
    pilot: '[altimeter] {altimeter}',
    reference: 'JO 7110.65 2-4-17',
  },
  squawk: {
    title: 'Squawk a code',
    controller: 'squawk {code}',
    pilot: '[squawk] {code}',
    reference: 'JO 7110.65 5-2-1',
  },
  squawk_vfr: {
    title: 'Squawk VFR',
    controller: 'squawk VFR',
    pilot: '[squawk] VFR',
    reference: 'JO 7110.65 5-2-7',
  },
  say_again: {
    title: 'Say again',
    controller: 'say again [{portion}]',
    pilot: null,
    reference: 'Pilot/Controller Glossary',
  },
  request_approved: {
    title: 'Approve a request',
    controller: '{request} approved',
    pilot: '(roger|{request} approved)',
    reference: 'JO 7110.65 2-1-18',
  },
  unable_request: {
    title: 'Refuse a request',
    controller: 'unable {request}',
    pilot: 'roger',
    reference: 'JO 7110.65 2-1-18',
  },
  stand_by: {
    title: 'Stand by',
    controller: 'stand by',
    pilot: 'standing by',
    reference: 'JO 7110.65 2-1-18',
  },
  remain_outside: {
    title: 'Remain outside the airspace',
    controller: 'remain outside [class] Delta airspace and standby',
    pilot: '(remaining|remain) outside',
    reference: 'JO 7110.65 3-1-13',
  },
  caution_wake_turbulence: {
    title: 'Caution wake turbulence',
    controller: 'caution wake turbulence',
    pilot: 'roger',
    reference: 'JO 7110.65 3-10-3',
  },
  traffic_alert: {
    title: 'Traffic alert',
    controller:
      'traffic alert, {callsign}, {clock}, {distance} [, advise you turn {side} immediately]',
    pilot: 'turning {side}',
    reference: 'JO 7110.65 2-1-6',
  },
};
