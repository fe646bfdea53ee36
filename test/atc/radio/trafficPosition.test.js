import {
  getClockPosition,
  getDirection,
} from '../../../src/atc/radio/trafficPosition';

test.each([
  [60, 360, 2],
  [0, 360, 12],
  [346, 360, 12],
  [344, 360, 11],
  [15, 360, 1],
  [10, 280, 3],
  [220, 40, 6],
])(
  'bearing %d from heading %d is clock position %d',
  (bearing, ownHeading, expected) => {
    expect(getClockPosition(bearing, ownHeading)).toBe(expected);
  },
);

test.each([
  [360, 'northbound'],
  [338, 'northbound'],
  [22, 'northbound'],
  [23, 'northeast bound'],
  [180, 'southbound'],
  [270, 'westbound'],
  [337, 'northwest bound'],
])('heading %d is %s', (heading, expected) => {
  expect(getDirection(heading)).toBe(expected);
});
