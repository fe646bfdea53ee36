import { spawnSync } from 'node:child_process';
import { CONTROLLERS } from '../../dev/controllers';
import { findInvariantViolations } from '../../dev/controllers/invariants';
import { runShift } from '../../dev/controllers/runShift';
import { getShiftResult } from '../../src/atc/tower/result';
import { createShift } from '../../src/atc/tower/shift';

describe.each([
  ['arrivals', 1, 10],
  ['busy', 2, 18],
  ['busy', 3, 18],
])('%s with seed %i', (scenarioId, seed, minHandled) => {
  const getResult = controller =>
    getShiftResult(
      runShift(createShift({ seed, scenarioId, minutes: 30 }), controller),
    );

  test('the expert handles the traffic with no conflict', () => {
    const { conflicts, handled } = getResult(CONTROLLERS.expert);
    expect(conflicts).toBe(0);
    expect(handled).toBeGreaterThanOrEqual(minHandled);
  });

  test('the careless controller has a conflict', () => {
    expect(getResult(CONTROLLERS.careless).conflicts).toBeGreaterThan(0);
  });

  test('random commands break no invariant', () => {
    expect(findInvariantViolations({ seed, scenarioId, minutes: 10 })).toEqual(
      [],
    );
  });
});

test('the suggested calls earn no wording error, over many callsigns', () => {
  const wordingEvents = Array.from({ length: 25 }, (_, index) => index + 1)
    .map(seed => createShift({ seed, scenarioId: 'rush', minutes: 4 }))
    .flatMap(shift => runShift(shift, CONTROLLERS.expert).events)
    .filter(({ kind }) => kind === 'wording');
  expect(wordingEvents).toEqual([]);
});

describe('the shift command', () => {
  const runCommand = (...options) =>
    spawnSync(
      process.execPath,
      ['-r', 'esbuild-register', 'dev/cli/shift.js', ...options],
      { encoding: 'utf8' },
    );

  test('prints the log and then the result as JSON', () => {
    const lines = runCommand('--minutes', '3', '--level', 'full')
      .stdout.trim()
      .split('\n');
    expect(lines[0]).toMatch(/^00:02 +N\w+ +Niner Tower/);
    expect(JSON.parse(lines.at(-1))).toMatchObject({
      handled: expect.any(Number),
      score: expect.any(Number),
      conflicts: 0,
      goArounds: 0,
    });
  });

  test.each([
    ['--minutes ten', '--minutes must be an integer from 1 to 600'],
    [
      '--level crossing --minutes 30',
      '--minutes does not apply to --level crossing',
    ],
  ])('refuses "%s"', (options, expectedMessage) => {
    expect(runCommand(...options.split(' '))).toMatchObject({
      status: 2,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
