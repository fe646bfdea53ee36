import { isHandedOff, updateAircraft } from './aircraft';
import { advanceLesson } from './lessonProgress';

const HANDOFF_POINTS = 10;

const updateCounters = (shift, aircraft) => {
  if (aircraft.state === 'go_around') {
    return { ...shift, goArounds: shift.goArounds + 1 };
  }
  if (!isHandedOff(aircraft)) {
    return shift;
  }
  return {
    ...updateAircraft(shift, aircraft.callsign, {
      handoffSeconds: shift.elapsedSeconds,
    }),
    handled: shift.handled + 1,
    score: shift.score + HANDOFF_POINTS,
  };
};

/** Updates the score and the lesson after `aircraft` has entered a new state. */
export const recordStateChange = (shift, aircraft) =>
  advanceLesson(updateCounters(shift, aircraft), aircraft);
