/**
 * A `schedule` for `watchQuery`. The database answers one query at a time, so a covered screen
 * waits `coveredDelayMs`, or until it is uncovered, and the one in view goes first.
 */
export const paceByFocus = (navigation, coveredDelayMs = 1000) => {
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
      if (!waiting && coveredDelayMs < Infinity) timer = setTimeout(catchUp, coveredDelayMs);
      waiting = refresh;
      if (!navigation || navigation.isFocused()) catchUp();
    },
    stop() {
      clearTimeout(timer);
      stopListening?.();
    },
  };
};
