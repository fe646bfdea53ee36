import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { setHours } from 'date-fns/setHours';
import { MODE_ORDER } from '../src/atc/progress/sessions';
import { createRandom } from '../src/atc/random';
import { SYSTEM_CLOCK } from '../src/services/clock';
import { createRecordsService } from '../src/services/records/recordsService';
import { createAttemptPools } from './sampleAttempts';

const SEED = 7110;
const ATTEMPTS_PER_SESSION = 20;
const SESSIONS_PER_DAY = 2;
const ATTEMPTS_PER_MONTH = 1040;
// Practice days between two missed days: one short of the 7-day streak.
const STREAK_LENGTH = 6;
const FIRST_SESSION_HOUR = 18;
const SECONDS_PER_ATTEMPT = 30;
const INITIAL_ACCURACY = 0.85;
const ACCURACY_GAIN = 0.14;
const ACCURACY_LOSS_PER_MODE = 0.05;

/** The last session is on the day before `now`, so the streak has not lapsed. */
const getStartTime = (now, remainingSessionCount) => {
  const practiceDays = Math.floor(remainingSessionCount / SESSIONS_PER_DAY);
  const daysAgo = 1 + practiceDays + Math.floor(practiceDays / STREAK_LENGTH);
  const hour =
    FIRST_SESSION_HOUR +
    SESSIONS_PER_DAY -
    (remainingSessionCount % SESSIONS_PER_DAY);
  return setHours(addDays(now, -daysAgo), hour);
};

/** Harder modes appear, and accuracy rises, as `fraction` goes from 0 to 1. */
const planSession = (fraction, random) => {
  const highestIndex = Math.min(
    MODE_ORDER.length - 1,
    Math.floor(fraction * 2 * MODE_ORDER.length),
  );
  const modeIndex = random.drawInteger(0, highestIndex);
  return {
    mode: MODE_ORDER[modeIndex],
    accuracy:
      INITIAL_ACCURACY +
      ACCURACY_GAIN * fraction -
      ACCURACY_LOSS_PER_MODE * modeIndex,
  };
};

const createShiftDetails = random => {
  const handled = random.drawInteger(4, 6);
  const conflicts = random.drawInteger(0, 2);
  return {
    scenarioId: 'arrivals',
    shiftResult: {
      score: (handled - conflicts) * 10,
      handled,
      conflicts,
      goArounds: random.drawInteger(0, 1),
      durationSeconds: ATTEMPTS_PER_SESSION * SECONDS_PER_ATTEMPT,
    },
  };
};

/**
 * Replaces the progress in `storage` with a generated history, written by the
 * real records service. A running app must restart to read it.
 */
export const loadSampleHistory = async ({
  storage,
  clock = SYSTEM_CLOCK,
  attemptCount = ATTEMPTS_PER_MONTH,
}) => {
  const now = clock.getNow();
  const random = createRandom(SEED);
  const poolsByMode = new Map(
    MODE_ORDER.map(mode => [mode, createAttemptPools(mode, random)]),
  );
  const sessionCount = Math.ceil(attemptCount / ATTEMPTS_PER_SESSION);
  let simulatedTime = now;
  const records = createRecordsService({
    storage,
    clock: { getNow: () => simulatedTime },
  });
  await records.resetProgress();

  for (let index = 0; index < sessionCount; index += 1) {
    const { mode, accuracy } = planSession(index / sessionCount, random);
    const { correctAttempts, wrongAttempts } = poolsByMode.get(mode);
    simulatedTime = getStartTime(now, sessionCount - 1 - index);
    const sessionId = records.startSession({ mode, learnMode: index === 0 });
    for (let count = 0; count < ATTEMPTS_PER_SESSION; count += 1) {
      const pool = random.drawBoolean(accuracy)
        ? correctAttempts
        : wrongAttempts;
      simulatedTime = addSeconds(simulatedTime, SECONDS_PER_ATTEMPT);
      records.recordAttempt(sessionId, random.pickItem(pool));
    }
    records.completeSession(
      sessionId,
      mode === 'tower' ? createShiftDetails(random) : {},
    );
    await records.syncRecords();
  }
  return records.syncRecords();
};
