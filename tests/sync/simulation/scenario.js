import fc from 'fast-check';

/** The owner has two phones. */
export const CAST = ['owner', 'owner', 'cohost', 'cleaner', 'cleaner', 'inspector'];

const WEIGHTS = {
  // What people do. `work` is the next step of a turnover, whatever the role.
  work: 30,
  raiseIssue: 3,
  editChecklist: 3,
  editProperty: 2,
  schedule: 2,
  reassign: 2,
  cancel: 0.5,
  changeTeam: 1,
  tendOutbox: 2,
  // What goes wrong.
  loseReplies: 3,
  repeatRequests: 2,
  slowNetwork: 2,
  partition: 2,
  airplaneMode: 2,
  loginPage: 1,
  cutUploads: 1,
  kill: 3,
  powerCut: 2,
  wrongClock: 1,
  fullDisk: 2,
  expireToken: 1,
};

const step = fc.record({
  event: fc.oneof(
    ...Object.entries(WEIGHTS).map(([event, weight]) => ({
      arbitrary: fc.constant(event),
      weight: weight * 2,
    })),
  ),
  // Which phone, which of its choices, and for how long.
  who: fc.nat(59),
  pick: fc.nat(9999),
  thenWaitMs: fc.constantFrom(0, 0, 10, 50, 300, 300, 1000, 3000),
});

export const scenarios = fc.record({
  // Seeds ids, latencies and the like.
  entropy: fc.noShrink(fc.nat()),
  pageSize: fc.constantFrom(1000, 1000, 25, 6),
  steps: fc.array(step, { maxLength: 70, size: 'max' }),
});

/** mulberry32, with the draws that the simulation needs. */
export const createRandom = (entropy) => {
  let state = entropy;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return (mixed ^ (mixed >>> 14)) >>> 0;
  };
  const hex = () => next().toString(16).padStart(8, '0');
  return {
    below: (limit) => next() % limit,
    oneIn: (count) => next() % count === 0,
    hex,
  };
};
