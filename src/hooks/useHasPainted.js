import { useLayoutEffect, useState } from 'react';

/** Returns false until the component's first frame, and true after it. */
export const useHasPainted = () => {
  const [hasPainted, setHasPainted] = useState(false);
  useLayoutEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
};
