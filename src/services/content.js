import { DRILLS } from '../atc/drills';
import { createShift } from '../atc/tower/shift';

const SEED_RANGE = 2 ** 31;

const createRandomSeed = () => Math.floor(Math.random() * SEED_RANGE);

/** The source of seeds, drill items and shifts. Each method can be replaced. */
export const createContentService = ({
  createSeed = createRandomSeed,
  ...overrides
} = {}) => ({
  createSeed,
  createDrillItem: (mode, context) => DRILLS[mode].createItem(context),
  createShift: config => createShift({ seed: createSeed(), ...config }),
  ...overrides,
});
