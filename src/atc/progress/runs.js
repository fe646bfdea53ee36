/** `previous` is the length before the last attempt, which a retry restores. */
export const EMPTY_RUN = { current: 0, previous: 0 };

export const advanceRun = (run, { attempt, replacedAttempt }) => {
  const previous = replacedAttempt ? run.previous : run.current;
  return { current: attempt.correct ? previous + 1 : 0, previous };
};

/** Tracks one run per mode across sessions. Learn attempts have no effect. */
export const updateModeRuns = (runs, event) => {
  const { mode, learnMode } = event.session;
  return learnMode
    ? runs
    : { ...runs, [mode]: advanceRun(runs[mode] ?? EMPTY_RUN, event) };
};
