import { useDeferredValue } from 'react';

/**
 * While `enabled`, updates `children` in a background render, so that the rest
 * of the screen, such as a verdict, is painted first. A `placeholder`, which
 * can be null, defers the first render too.
 */
export const Deferred = ({ enabled = true, placeholder, children }) => {
  const deferredChildren = useDeferredValue(children, placeholder);
  return enabled ? deferredChildren : children;
};
