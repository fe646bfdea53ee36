import { runInThisContext } from 'node:vm';
import {
  advanceStreak,
  EMPTY_STREAK,
  formatLocalDate,
  getCurrentStreak,
} from '../../../src/atc/progress/dailyStreak';

// Jest gives a test a copy of process.env, in which TZ has no effect.
const realEnvironment = runInThisContext('process.env');
const getTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
const INITIAL_TIME_ZONE = getTimeZone();

const setTimeZone = timeZone => {
  realEnvironment.TZ = timeZone;
  expect(getTimeZone()).toBe(timeZone);
};

afterEach(() => setTimeZone(INITIAL_TIME_ZONE));

/** Completes a session at each ISO timestamp in `instants`. */
const practiceAt = (timeZone, instants, initialStreak = EMPTY_STREAK) => {
  setTimeZone(timeZone);
  return instants
    .map(instant => ({ localDate: formatLocalDate(new Date(instant)) }))
    .reduce(advanceStreak, initialStreak);
};

test.each([
  [
    'local midnight',
    2,
    'America/Los_Angeles',
    ['2027-01-08T23:59-08:00', '2027-01-09T00:01-08:00'],
  ],
  [
    'UTC midnight only',
    1,
    'America/Los_Angeles',
    ['2027-01-08T15:00-08:00', '2027-01-08T17:00-08:00'],
  ],
  [
    'a 23-hour day',
    2,
    'America/New_York',
    ['2027-03-14T00:30-05:00', '2027-03-15T00:10-04:00'],
  ],
  [
    'one 25-hour day',
    1,
    'America/New_York',
    ['2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00'],
  ],
  [
    'a day with no midnight',
    3,
    'America/Santiago',
    [
      '2024-09-07T23:30-04:00',
      '2024-09-08T01:30-03:00',
      '2024-09-09T00:10-03:00',
    ],
  ],
  [
    'the new year',
    2,
    'Pacific/Auckland',
    ['2026-12-31T23:00+13:00', '2027-01-01T01:00+13:00'],
  ],
  [
    'a missed day',
    1,
    'Asia/Tokyo',
    ['2027-01-08T23:59+09:00', '2027-01-10T00:01+09:00'],
  ],
])(
  'sessions across %s give a streak of %i',
  (_, expected, timeZone, instants) => {
    expect(practiceAt(timeZone, instants).current).toBe(expected);
  },
);

describe('a two-day streak in Tokyo', () => {
  const createStreak = () =>
    practiceAt('Asia/Tokyo', [
      '2027-01-08T01:00+09:00',
      '2027-01-09T01:00+09:00',
    ]);
  const ARRIVAL_IN_HONOLULU = '2027-01-08T20:00-10:00';

  test('is unchanged by a session on the previous date in Honolulu', () => {
    const streak = createStreak();

    expect(
      practiceAt('Pacific/Honolulu', [ARRIVAL_IN_HONOLULU], streak),
    ).toEqual(streak);
  });

  test('grows on the next new date in Honolulu', () => {
    const instants = [
      ARRIVAL_IN_HONOLULU,
      '2027-01-09T20:00-10:00',
      '2027-01-10T20:00-10:00',
    ];

    expect(
      practiceAt('Pacific/Honolulu', instants, createStreak()).current,
    ).toBe(3);
  });

  test('remains the longest after a gap', () => {
    const streak = practiceAt(
      'Asia/Tokyo',
      ['2027-02-01T12:00+09:00'],
      createStreak(),
    );

    expect(streak).toMatchObject({ current: 1, longest: 2 });
  });

  test.each([
    [2, '2027-01-07T12:00+09:00'],
    [2, '2027-01-10T23:59+09:00'],
    [0, '2027-01-11T00:01+09:00'],
  ])('shows %i at %s', (expected, instant) => {
    expect(getCurrentStreak(createStreak(), new Date(instant))).toBe(expected);
  });
});
