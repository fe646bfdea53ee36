import { useMemo } from 'react';

/** Returns a copy of the JSON `value` whose identity changes only with its content. */
export const useStableValue = value => {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
};
