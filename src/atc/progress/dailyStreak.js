import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const EMPTY_STREAK = { current: 0, longest: 0, lastPracticeDate: null };

/** Formats `instant` as YYYY-MM-DD in the device's time zone. */
export const formatLocalDate = instant => format(instant, 'yyyy-MM-dd');

const countDaysSincePractice = ({ lastPracticeDate }, localDate) =>
  lastPracticeDate === null
    ? Infinity
    : differenceInCalendarDays(parseISO(localDate), parseISO(lastPracticeDate));

export const advanceStreak = (streak, { localDate }) => {
  const elapsedDays = countDaysSincePractice(streak, localDate);
  // A negative value means that the clock moved backwards.
  if (elapsedDays <= 0) {
    return streak;
  }
  const current = elapsedDays === 1 ? streak.current + 1 : 1;
  return {
    current,
    longest: Math.max(streak.longest, current),
    lastPracticeDate: localDate,
  };
};

/** Returns the streak length at the Date `now`: 0 once a day has been missed. */
export const getCurrentStreak = (streak, now) =>
  countDaysSincePractice(streak, formatLocalDate(now)) > 1 ? 0 : streak.current;
