import { MASTERY_ACCURACY } from '../../atc/progress/statistics';
import { Palette } from '../../theme/Palette';
import { formatPercent } from '../../utils/format';

export const ACCURACY_LEVELS = [
  {
    minAccuracy: MASTERY_ACCURACY,
    maxAccuracy: 1,
    label: '90% or more',
    tone: 'success',
    tint: Palette.success.tint,
  },
  {
    minAccuracy: 0.7,
    maxAccuracy: 0.89,
    label: '70 to 89%',
    tone: 'warning',
    tint: Palette.warning.tint,
  },
  {
    minAccuracy: 0,
    maxAccuracy: 0.69,
    label: 'Under 70%',
    tone: 'danger',
    tint: Palette.danger.tint,
  },
];

export const getAccuracyLevel = accuracy =>
  ACCURACY_LEVELS.find(level => accuracy >= level.minAccuracy);

/** Never rounds up into the next level: 89.6% is shown as 89%. */
export const formatAccuracy = accuracy =>
  formatPercent(Math.min(accuracy, getAccuracyLevel(accuracy).maxAccuracy));
