import { CONTROLLERS } from '../../../dev/controllers';
import { runShift } from '../../../dev/controllers/runShift';
import { getRecording, getShiftAt } from '../../../src/atc/tower/replay';
import { getShiftResult } from '../../../src/atc/tower/result';
import { createShift } from '../../../src/atc/tower/shift';

const runCareless = untilSeconds =>
  runShift(
    createShift({ seed: 7, scenarioId: 'busy', minutes: 6 }),
    CONTROLLERS.careless,
    { untilSeconds },
  );

const completed = runCareless();
const recording = JSON.parse(JSON.stringify(getRecording(completed)));

test('a shift replays exactly from its configuration and transmissions', () => {
  const { config, transmissions, endSeconds } = recording;
  const minimalRecording = {
    ...getRecording(createShift(config)),
    transmissions,
    endSeconds,
  };
  expect(getShiftAt(minimalRecording, endSeconds)).toEqual(completed);
});

test.each([0, 9.75, 130.25, 271.5, 360])(
  'the state at %f s is restored from a keyframe',
  seconds => {
    expect(getShiftAt(recording, seconds)).toEqual(runCareless(seconds));
  },
);

test('a time outside the recording is clamped', () => {
  expect(
    [-5, 999].map(seconds => getShiftAt(recording, seconds).elapsedSeconds),
  ).toEqual([0, 360]);
});

test('a conflict can be prevented from its retry time', () => {
  const { atSeconds, retrySeconds } = completed.events.find(
    ({ kind }) => kind === 'conflict',
  );
  const retried = runShift(
    getShiftAt(recording, retrySeconds),
    CONTROLLERS.expert,
    { untilSeconds: atSeconds + 30 },
  );
  expect(getShiftResult(retried).conflicts).toBe(0);
});
