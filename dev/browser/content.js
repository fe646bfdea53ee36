import { createContentService } from '../../src/services/content';

/**
 * Overrides of the content service. A `seed` other than null repeats the same
 * items and traffic, and the test panel can make a drill throw.
 */
export const createBrowserContent = (settings, seed) => {
  const { createDrillItem } = createContentService();
  return {
    ...(seed !== null && { createSeed: () => Number(seed) }),
    createDrillItem: (mode, context) => {
      if (settings.getValues().drillStatus === 'crashing') {
        throw new Error('Test panel: drills are crashing');
      }
      return createDrillItem(mode, context);
    },
  };
};
