import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paceByFocus } from '../../mobile/src/store/paceByFocus.js';

const screenFor = (t, focused, coveredDelayMs) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const screen = { refreshes: 0 };
  const navigation = {
    isFocused: () => focused,
    addListener: (event, listener) => {
      screen[event] = listener;
      return () => delete screen[event];
    },
  };
  const pace = paceByFocus(navigation, coveredDelayMs);
  const commit = () => pace.schedule(() => (screen.refreshes += 1));
  return Object.assign(screen, { commit, stop: pace.stop });
};

test('the screen in view reads again at once, and only once', (t) => {
  const screen = screenFor(t, true);
  screen.commit();
  assert.equal(screen.refreshes, 1);
  t.mock.timers.tick(5000);
  assert.equal(screen.refreshes, 1);
});

test('a covered screen reads once a second, however many commits come', (t) => {
  const screen = screenFor(t, false);
  const seen = [1, 2, 3, 4].map(() => {
    screen.commit();
    t.mock.timers.tick(500);
    return screen.refreshes;
  });
  assert.deepEqual(seen, [0, 1, 1, 2]);
});

test('an uncovered screen catches up at once, if it missed something', (t) => {
  const screen = screenFor(t, false);
  screen.commit();
  screen.focus();
  assert.equal(screen.refreshes, 1);
  screen.focus();
  t.mock.timers.tick(5000);
  assert.equal(screen.refreshes, 1);
});

test('a screen that waits without end reads only when it is uncovered', (t) => {
  const screen = screenFor(t, false, Infinity);
  screen.commit();
  screen.commit();
  t.mock.timers.tick(60_000);
  assert.equal(screen.refreshes, 0);
  screen.focus();
  assert.equal(screen.refreshes, 1);
});

test('a closed screen reads no more', (t) => {
  const screen = screenFor(t, false);
  screen.commit();
  screen.stop();
  t.mock.timers.tick(5000);
  assert.deepEqual([screen.refreshes, screen.focus], [0, undefined]);
});
