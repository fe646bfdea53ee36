export const formatPercent = fraction => `${Math.round(fraction * 100)}%`;

export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const padNumber = (value, digitCount) =>
  String(value).padStart(digitCount, '0');

/** Formats `seconds` as m:ss, with the minutes padded to `minuteDigits`. */
export const formatDuration = (seconds, minuteDigits = 2) => {
  const wholeSeconds = Math.floor(seconds);
  const minutes = padNumber(Math.floor(wholeSeconds / 60), minuteDigits);
  return `${minutes}:${padNumber(wholeSeconds % 60, 2)}`;
};

export const capitalizeFirst = text =>
  text.charAt(0).toUpperCase() + text.slice(1);
