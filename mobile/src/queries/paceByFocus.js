const COVERED_DELAY_MS = 1000;

/**
 * A `schedule` for `watchQuery`. The database answers one query at a time, so a covered screen
 * waits a second, or until it is uncovered, and the one in view goes first.
 */
export const paceByFocus = (navigation) => {
  let waiting = null;
  let timer;

  const catchUp = () => {
    clearTimeout(timer);
    waiting?.();
    waiting = null;
  };
  const stopListening = navigation?.addListener('focus', catchUp);

  return {
    schedule(refresh) {
      if (!waiting) timer = setTimeout(catchUp, COVERED_DELAY_MS);
      waiting = refresh;
      if (!navigation || navigation.isFocused()) catchUp();
    },
    stop() {
      clearTimeout(timer);
      stopListening?.();
    },
  };
};
