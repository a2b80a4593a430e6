import { useEffect } from 'react';

/** Calls `action` each time `condition` becomes true, with what that render knows. */
export const useWhen = (condition, action) =>
  useEffect(() => {
    if (condition) action();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `action` is no reason to act again
  }, [condition]);
