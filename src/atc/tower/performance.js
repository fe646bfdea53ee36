export const STEP_SECONDS = 0.25;
export const SECONDS_PER_HOUR = 3600;
export const TURN_DEGREES_PER_SECOND = 6;
export const TURN_SIGNS = { left: -1, right: 1 };
export const TAXI_SPEED_KT = 18;
export const LIFTOFF_SPEED_KT = 60;

/** Simulation values, not for flight. `firstExit` is the earliest usual exit. */
export const PERFORMANCE = {
  C172: { downwindKt: 85, baseKt: 75, finalKt: 65, firstExit: 'B' },
  PA28: { downwindKt: 90, baseKt: 80, finalKt: 70, firstExit: 'B' },
  BE35: { downwindKt: 105, baseKt: 90, finalKt: 80, firstExit: 'C' },
  SR22: { downwindKt: 100, baseKt: 90, finalKt: 80, firstExit: 'C' },
  M20: { downwindKt: 100, baseKt: 90, finalKt: 80, firstExit: 'C' },
};

export const getTravelDistance = (speedKt, seconds) =>
  (speedKt * seconds) / SECONDS_PER_HOUR;

export const getTurnRadius = ({ speedKt }) =>
  getTravelDistance(speedKt, 180 / TURN_DEGREES_PER_SECOND) / Math.PI;

/** Returns `value` moved toward `target` for one step at `ratePerSecond`. */
export const approachValue = (value, target, ratePerSecond) => {
  const maxChange = ratePerSecond * STEP_SECONDS;
  return target > value
    ? Math.min(target, value + maxChange)
    : Math.max(target, value - maxChange);
};
