import { useCallback, useMemo, useState } from 'react';
import { DRILLS } from '../atc/drills';
import { createRandom } from '../atc/random';
import { useProgressActions } from '../context/ProgressContext';
import { useServices } from '../context/ServicesContext';

export const MOTION_STEP_SECONDS = 1;

/**
 * The current item of a drill: the next of `items` when given, otherwise a
 * generated one. `displayedItem` is `initialItem` after the motion steps so far.
 */
export const useDrillItem = ({ mode, options, items }) => {
  const { getItemCount, motion } = DRILLS[mode];
  const { content } = useServices();
  const { getProgress } = useProgressActions();
  const [random] = useState(() => createRandom(content.createSeed()));

  const generateItem = previousItem =>
    content.createDrillItem(mode, {
      random,
      options,
      elementStats: getProgress().elementStats[mode] ?? {},
      previousItem,
    });

  const createState = (index, previousItem) => ({
    index,
    item: items ? items[index] : generateItem(previousItem),
    elapsedSeconds: 0,
  });

  const [{ index, item, elapsedSeconds }, setState] = useState(() =>
    createState(0),
  );

  // Memoized, because counting the steps of a flight generates all of them.
  const itemCount = useMemo(
    () => (items ? items.length : getItemCount(options)),
    [items, getItemCount, options],
  );

  const displayedItem = useMemo(
    () => (motion ? motion.moveItem(item, elapsedSeconds) : item),
    [motion, item, elapsedSeconds],
  );

  const stepMotion = useCallback(
    () =>
      setState(state => ({
        ...state,
        elapsedSeconds: state.elapsedSeconds + MOTION_STEP_SECONDS,
      })),
    [],
  );

  return {
    index,
    itemCount,
    initialItem: item,
    displayedItem,
    canMove: Boolean(motion) && elapsedSeconds < motion.durationSeconds,
    stepMotion,
    showNextItem: () => setState(createState(index + 1, item)),
  };
};
