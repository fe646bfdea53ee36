import { findNextCallIndex } from '../../src/hooks/useShiftAudio';

const createCall = (callsign, atSeconds) => ({
  speaker: 'pilot',
  callsign,
  atSeconds,
});

test.each([
  ['speaks calls in order', [createCall('N1A', 18), createCall('N2B', 19)], 0],
  ['skips a stale call', [createCall('N1A', 5), createCall('N2B', 19)], 1],
  [
    'skips a call that its pilot has followed with another',
    [createCall('N1A', 18), createCall('N1A', 19)],
    1,
  ],
  ['does not speak a hint', [{ speaker: 'hint', atSeconds: 20 }], -1],
])('%s', (_, log, expectedIndex) => {
  expect(findNextCallIndex({ log, elapsedSeconds: 20 }, 0)).toBe(expectedIndex);
});

test('does not repeat a call before startIndex', () => {
  const shift = { log: [createCall('N1A', 19)], elapsedSeconds: 20 };

  expect(findNextCallIndex(shift, 1)).toBe(-1);
});
