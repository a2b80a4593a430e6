import { useEffect, useState } from 'react';

/** True once `condition` has held for `delayMs` without a break. */
export const useLingering = (condition, delayMs) => {
  const [lingering, setLingering] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setLingering(true), delayMs);
    return () => {
      clearTimeout(timer);
      setLingering(false);
    };
  }, [condition, delayMs]);
  return condition && lingering;
};
