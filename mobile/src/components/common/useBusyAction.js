import { useRef, useState } from 'react';
import { showError } from './errorText';

/** `[run, busy]`: runs `action` once at a time, and shows what it throws. */
export const useBusyAction = (action) => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = async () => {
    if (running.current) return;
    running.current = true;
    try {
      const outcome = action();
      if (!outcome?.then) return;
      setBusy(true);
      await outcome;
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [run, busy];
};
