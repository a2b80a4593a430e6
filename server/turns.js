import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SECOND_MS } from '#core';

const STEP_MS = 10;
const LONGEST_REST = { timesTheWork: 8, ms: 250 };

// The latest request of the last two senders: enough to tell whether any one of them is alone.
let visits = [];

export const noteVisit = (sender) => {
  const other = visits.filter((visit) => visit.sender !== sender).slice(0, 1);
  visits = [{ sender, at: performance.now() }, ...other];
};

const isAlone = (parties) =>
  visits.every(({ sender, at }) => parties.includes(sender) || performance.now() - at > SECOND_MS);

/**
 * Leaves the thread to others until they have let it idle for `busyMs`, so the more they need, the less
 * heavy work gets. One pass of the event loop would not do: an upload needs about a dozen.
 */
const restAfter = async (busyMs) => {
  const start = performance.eventLoopUtilization();
  const longest = Math.min(LONGEST_REST.timesTheWork * busyMs, LONGEST_REST.ms);
  for (;;) {
    const { idle, active } = performance.eventLoopUtilization(start);
    const leftMs = Math.min(busyMs - idle, longest - idle - active);
    if (leftMs < 1) return;
    await sleep(leftMs);
  }
};

/**
 * Gives `inTurn(parties, work)`. At most `atOnce` pieces of work run, and at most `each` for one party.
 * The rest wait in their party's own queue, so parties take turns however much each has asked for.
 * Name the user, then the workspace. Each place has its own queues, since clients choose ids, unless
 * the parties are `alike`: those must come sorted.
 *
 * A party `rests` after its turns `always`, or only when it has `more waiting`, but never while it has the
 * server to itself. `work(rest)` can also rest between its parts.
 */
export const createLane = ({ atOnce = Infinity, each = 1, rests, alike }) => {
  const everyone = pLimit(atOnce);
  const queues = new Map();

  const keysOf = (parties) =>
    alike ? parties : parties.map((party, place) => `${place} ${party}`);

  const inQueues = async ([key, ...others], work) => {
    if (key === undefined) return everyone(work);
    const queue = queues.get(key) ?? { limit: pLimit(each), size: 0 };
    queues.set(key, queue);
    queue.size += 1;
    await queue.limit(inQueues, others, work);
    queue.size -= 1;
    if (queue.size === 0) queues.delete(key);
  };

  const hasMoreWaiting = (parties) => keysOf(parties).some((key) => queues.get(key)?.size > each);

  const isWanted = (parties) => everyone.pendingCount > 0 || hasMoreWaiting(parties);

  const inTurn = (parties, work) =>
    new Promise((resolve, reject) => {
      inQueues(keysOf(parties), async () => {
        let start = performance.eventLoopUtilization();
        const rest = async () => {
          const busyMs = performance.eventLoopUtilization(start).active;
          await setImmediate();
          const isOwed = rests === 'always' || (rests && hasMoreWaiting(parties));
          if (isOwed && !isAlone(parties)) await restAfter(busyMs);
          start = performance.eventLoopUtilization();
        };
        await Promise.resolve(rest).then(work).then(resolve, reject);
        await rest();
      });
    });

  return Object.assign(inTurn, { isWanted });
};

/** What all of a process's requests share: its thread, its memory and its database connections. */
export const turns = {
  // A token's requests start a few at a time, which paces all the queries that follow.
  tokens: createLane({ each: 2 }),
  // The same for those who sign in or come by a shared link, by their network.
  visitors: createLane({ atOnce: 1, rests: 'always' }),
  // Together with `longReads` and `longWork`, these leave some of PostgreSQL's pool free.
  writes: createLane({ atOnce: 4, rests: 'always' }),
  reads: createLane({ atOnce: 4, rests: 'more waiting' }),
  longReads: createLane({ atOnce: 2, rests: 'always' }),
  // The slices of all long jobs, which together get half of the time that others leave.
  longWork: createLane({ atOnce: 1, rests: 'always' }),
  // Computing, cut into steps. A job of a few waits for nobody else's; see `mapInSteps` for the others.
  steps: createLane({ rests: 'always' }),
  laterSteps: createLane({ atOnce: 1, rests: 'always' }),
  // Reading and hashing a turnover's files.
  checks: createLane({ atOnce: 2, rests: 'always' }),
  downloads: createLane({ atOnce: 6, each: 3, rests: 'more waiting' }),
  // Passwords and images leave one of Node's four worker threads free for files.
  threads: createLane({ atOnce: 3, each: 2 }),
  // Decoding one takes up to 130 MB.
  largeImages: createLane({ atOnce: 1 }),
  // These hold memory for as long as the peer takes: see http/holdTurn.js.
  exports: createLane({ atOnce: 6, each: 2 }),
  largePages: createLane({ atOnce: 9, each: 3 }),
  largeBodies: createLane({ each: 2 }),
  uploads: createLane({ each: 16, rests: 'more waiting' }),
};

/** Maps a list or a generator whose whole would keep the thread for long, a few milliseconds at a time. */
export const mapInSteps = async (parties, values, map = (value) => value) => {
  const iterator = values[Symbol.iterator]();
  const results = [];
  const step = () => {
    const end = performance.now() + STEP_MS;
    do {
      const { done, value } = iterator.next();
      if (done) return false;
      results.push(map(value));
    } while (performance.now() < end);
    return true;
  };
  let isMoreLeft = await turns.steps(parties, step);
  while (isMoreLeft) isMoreLeft = await turns.laterSteps(parties, step);
  return results;
};
