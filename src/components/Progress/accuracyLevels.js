import { MASTERY_ACCURACY } from '../../atc/progress/statistics';
import { Palette } from '../../theme/Palette';

export const ACCURACY_LEVELS = [
  {
    minAccuracy: MASTERY_ACCURACY,
    label: '90% or more',
    tone: 'success',
    tint: Palette.success.tint,
  },
  {
    minAccuracy: 0.7,
    label: '70 to 89%',
    tone: 'warning',
    tint: Palette.warning.tint,
  },
  {
    minAccuracy: 0,
    label: 'Under 70%',
    tone: 'danger',
    tint: Palette.danger.tint,
  },
];

export const getAccuracyLevel = accuracy =>
  ACCURACY_LEVELS.find(level => accuracy >= level.minAccuracy);

/** Rounds down, so that 89.6% is not shown as the 90% that mastery requires. */
export const formatAccuracy = accuracy =>
  `${Math.floor(Math.round(accuracy * 1e6) / 1e4)}%`;
