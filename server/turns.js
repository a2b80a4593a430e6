import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SECOND_MS } from '#core';

const LONG_TURN_MS = 25;

// The latest request of the last two senders: enough to tell whether any one of them is alone.
let visits = [];

export const noteVisit = (sender) => {
  const other = visits.filter((visit) => visit.sender !== sender).slice(0, 1);
  visits = [{ sender, at: performance.now() }, ...other];
};

const isAlone = (parties) =>
  visits.every(({ sender, at }) => parties.includes(sender) || performance.now() - at > SECOND_MS);

/**
 * Gives `inTurn(parties, work)`. At most `atOnce` pieces of work run, and at most `each` for one party.
 * The rest wait in their party's own queue, so parties take turns however much each has asked for.
 * Name the user, then the workspace. Each place has its own queues, since clients choose ids, unless
 * the parties are `alike`: those must come sorted.
 *
 * Work that keeps the main thread busy `rests` afterwards for as long as it took. One pass of the
 * event loop would not do: an upload needs about twenty.
 */
export const createLane = ({ atOnce = Infinity, each = 1, rests = false, alike = false }) => {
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

  const isWanted = (parties) =>
    everyone.pendingCount > 0 || keysOf(parties).some((key) => queues.get(key)?.size > each);

  const giveWay = async (parties, busyMs) => {
    await setImmediate();
    const isHeavy = busyMs > LONG_TURN_MS || isWanted(parties);
    if (rests && isHeavy && !isAlone(parties)) await sleep(busyMs);
  };

  const inTurn = (parties, work) =>
    new Promise((resolve, reject) => {
      inQueues(keysOf(parties), async () => {
        const start = performance.eventLoopUtilization();
        await Promise.resolve().then(work).then(resolve, reject);
        await giveWay(parties, performance.eventLoopUtilization(start).active);
      });
    });

  return Object.assign(inTurn, { isWanted });
};

/** What all of a process's requests share: its thread, its memory and its database connections. */
export const turns = {
  // A token's requests start a few at a time, which paces all the queries that follow.
  tokens: createLane({ each: 2 }),
  // The same for those who come by a shared link, by their network.
  visitors: createLane({ atOnce: 1, rests: true }),
  // Together with `longReads` and `longWork`, these leave some of PostgreSQL's pool free.
  writes: createLane({ atOnce: 4, rests: true }),
  reads: createLane({ atOnce: 4, rests: true }),
  longReads: createLane({ atOnce: 2, rests: true }),
  // The slices of all long jobs, which together get half of the main thread while others want it.
  longWork: createLane({ atOnce: 1, rests: true }),
  // Reading and hashing a turnover's files.
  checks: createLane({ atOnce: 2, rests: true }),
  downloads: createLane({ atOnce: 6, each: 3 }),
  // Passwords and images leave one of Node's four worker threads free for files.
  threads: createLane({ atOnce: 3, each: 2 }),
  // Decoding one takes up to 130 MB.
  largeImages: createLane({ atOnce: 1 }),
  // These hold memory for as long as the peer takes: see http/holdTurn.js.
  exports: createLane({ atOnce: 6, each: 2 }),
  largePages: createLane({ atOnce: 9, each: 3 }),
  largeBodies: createLane({ each: 2 }),
  uploads: createLane({ each: 16 }),
};
