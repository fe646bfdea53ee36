import { captureResult } from './result';

export const createHapticsService = ({ haptics }) => ({
  triggerImpact: () =>
    captureResult(() => haptics.trigger('impactMedium'), 'haptics_unavailable'),
});
