import { advanceRun, EMPTY_RUN, updateModeRuns } from './runs';
import {
  getStatAccuracy,
  MASTERY_ACCURACY,
  updateLetterStats,
} from './statistics';
import { advanceStreak, EMPTY_STREAK, getCurrentStreak } from './dailyStreak';

const MASTERY_ATTEMPT_COUNT = 5;
const SECONDS_PER_MINUTE = 60;

const isLetterMastered = stat =>
  stat.attempts >= MASTERY_ATTEMPT_COUNT &&
  getStatAccuracy(stat) >= MASTERY_ACCURACY;

const updatePracticeRuns = (runs, event) => ({
  ...updateModeRuns(runs, event),
  allModes: advanceRun(runs.allModes ?? EMPTY_RUN, event),
});

// countsForBest excludes a shift that was rewound to before its conflict.
const updateLongestSafeShift = (longestSeconds, { session }) =>
  session.countsForBest && session.shift?.conflicts === 0
    ? Math.max(longestSeconds, session.shift.durationSeconds)
    : longestSeconds;

/**
 * Each achievement folds the Practice events of its `eventType` into its own
 * `counter`, so it depends on no other record. `getProgress` maps the counter to
 * a number that is compared with `target`.
 */
export const ACHIEVEMENTS = {
  alphabet_26: {
    title: 'Alphabet 26',
    description: '90% on every letter, after five tries each',
    target: 26,
    unit: 'letters',
    eventType: 'attempt_recorded',
    initialCounter: {},
    updateCounter: updateLetterStats,
    getProgress: stats => Object.values(stats).filter(isLetterMastered).length,
  },
  run_of_25: {
    title: 'Run of 25',
    description: '25 right answers in a row',
    target: 25,
    unit: 'answers',
    eventType: 'attempt_recorded',
    initialCounter: {},
    updateCounter: updatePracticeRuns,
    getProgress: runs =>
      Math.max(0, ...Object.values(runs).map(run => run.current)),
  },
  seven_day_streak: {
    title: '7-day streak',
    description: 'A Practice session seven days running',
    target: 7,
    unit: 'days',
    eventType: 'session_completed',
    initialCounter: EMPTY_STREAK,
    updateCounter: advanceStreak,
    getProgress: streak => streak.current,
    hasLapsed: (streak, now) => getCurrentStreak(streak, now) === 0,
  },
  safe_shift: {
    title: 'Safe shift',
    description: 'Ten minutes in the tower, no conflict',
    target: 10,
    unit: 'minutes',
    eventType: 'session_completed',
    initialCounter: 0,
    updateCounter: updateLongestSafeShift,
    getProgress: seconds => Math.floor(seconds / SECONDS_PER_MINUTE),
  },
};

const advanceAchievement = (id, achievement, event) => {
  const { target, initialCounter, updateCounter, getProgress } =
    ACHIEVEMENTS[id];
  const counter = updateCounter(achievement?.counter ?? initialCounter, event);
  const progress = Math.min(target, getProgress(counter));
  const isUnlocked = progress === target;
  return {
    id,
    unlockedAt: isUnlocked ? event.at : null,
    unlockedInSessionId: isUnlocked ? event.session.id : null,
    progress,
    target,
    counter: isUnlocked ? null : counter,
  };
};

export const updateAchievements = (achievements, event) => {
  if (event.session.learnMode) {
    return achievements;
  }
  const updatedEntries = Object.keys(ACHIEVEMENTS)
    .filter(id => ACHIEVEMENTS[id].eventType === event.type)
    .filter(id => !achievements[id]?.unlockedAt)
    .map(id => [id, advanceAchievement(id, achievements[id], event)]);
  return updatedEntries.length === 0
    ? achievements
    : { ...achievements, ...Object.fromEntries(updatedEntries) };
};

/** Returns every achievement, started or not, as it stands at the Date `now`. */
export const listAchievements = (achievements, now) =>
  Object.entries(ACHIEVEMENTS).map(([id, definition]) => {
    const { title, description, target, unit, hasLapsed } = definition;
    const { unlockedAt = null, progress = 0, counter } = achievements[id] ?? {};
    return {
      id,
      title,
      description,
      target,
      unit,
      unlockedAt,
      progress: counter && hasLapsed?.(counter, now) ? 0 : progress,
    };
  });
