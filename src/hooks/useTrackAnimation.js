import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getBearing, getDistance, movePoint } from '../atc/geometry';

const DURATION_MS = 2400;

/** Returns { x, y, heading } at `fraction` of the length of `points`. */
const interpolatePolyline = (points, fraction) => {
  const segments = points.slice(1).map((to, index) => ({
    from: points[index],
    heading: getBearing(points[index], to),
    length: getDistance(points[index], to),
  }));
  let remainingNm =
    fraction * segments.reduce((sum, { length }) => sum + length, 0);
  for (const { from, heading, length } of segments) {
    if (remainingNm < length) {
      return { ...movePoint(from, heading, remainingNm), heading };
    }
    remainingNm -= length;
  }
  return points.at(-1);
};

/** Returns a position that moves once along each new `track` to `destination`. */
export const useTrackAnimation = (track, destination) => {
  const isAnimated = !useReducedMotion() && track.length > 0;
  const [progress, setProgress] = useState(null);
  const fraction = progress?.track === track ? progress.fraction : 0;

  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    let startTimeMs;
    const handleFrame = timeMs => {
      startTimeMs ??= timeMs;
      const nextFraction = (timeMs - startTimeMs) / DURATION_MS;
      setProgress({ track, fraction: nextFraction });
      if (nextFraction < 1) {
        frameId = requestAnimationFrame(handleFrame);
      }
    };
    let frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated, track]);

  return isAnimated
    ? interpolatePolyline([...track, destination], fraction)
    : destination;
};
