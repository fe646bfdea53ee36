import {
  canStartSession,
  hasAccessAt,
  NO_ENTITLEMENT,
} from '../../../src/atc/progress/access';

test.each([
  ['2027-01-11T12:00:00.000Z', true],
  ['2027-01-11T12:00:00.001Z', false],
])(
  'at %s, access after an expiry at noon on January 8 is %s',
  (now, expected) => {
    const entitlement = { active: true, expiresAt: '2027-01-08T12:00:00.000Z' };

    expect(hasAccessAt(entitlement, new Date(now))).toBe(expected);
  },
);

test('an active entitlement with no expiry is for life', () => {
  expect(
    hasAccessAt({ active: true, expiresAt: null }, new Date(2100, 0)),
  ).toBe(true);
});

test('an inactive entitlement gives no access', () => {
  expect(hasAccessAt(NO_ENTITLEMENT, new Date(2027, 0))).toBe(false);
});

test.each([
  ['alphabet', true, true],
  ['alphabet', false, false],
  ['callsign', true, false],
])(
  'without access, %s with learnMode %s can start: %s',
  (mode, learnMode, expected) => {
    expect(canStartSession({ hasAccess: false, mode, learnMode })).toBe(
      expected,
    );
  },
);
