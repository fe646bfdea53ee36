import { useDeferredValue } from 'react';

/**
 * While `enabled`, updates `children` in a background render, so that the rest
 * of the screen, such as a verdict, is painted first.
 */
export const Deferred = ({ enabled = true, children }) => {
  const deferredChildren = useDeferredValue(children);
  return enabled ? deferredChildren : children;
};
