import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { times } from '../../tests/support/index.js';
import { createLane, mapInSteps } from '../turns.js';

test('parties take turns, however much each has asked for', async () => {
  const inTurn = createLane({ atOnce: 1 });
  let order = '';
  await Promise.all([...'aaaaabbc'].map((party) => inTurn([party], () => (order += party))));
  assert.equal(order, 'abcabaaa');
});

test("a workspace's many members together get no more turns than its neighbour's one", async () => {
  const inTurn = createLane({ atOnce: 1 });
  let order = '';
  await Promise.all([
    ...times(5, (member) => inTurn([member, 'large'], () => (order += 'L'))),
    ...times(2, () => inTurn(['host', 'small'], () => (order += 's'))),
  ]);
  assert.equal(order, 'LsLsLLL');
});

test('no mix of work and failures passes a limit, loses a result or keeps a turn', async () => {
  const job = fc.record({
    user: fc.constantFrom('ana', 'bo', 'cy'),
    workspace: fc.constantFrom('east', 'ana', 'bo'),
    passes: fc.nat(3),
    fails: fc.boolean(),
  });
  const size = fc.integer({ min: 1, max: 3 });
  const property = fc.asyncProperty(fc.array(job), size, size, async (jobs, atOnce, each) => {
    const inTurn = createLane({ atOnce, each });
    const running = new Set();
    const run = async (own, index) => {
      running.add(own);
      assert.ok(running.size <= atOnce);
      for (const party of ['user', 'workspace']) {
        assert.ok([...running].filter((other) => other[party] === own[party]).length <= each);
      }
      for (let pass = 0; pass < own.passes; pass += 1) await setImmediate();
      running.delete(own);
      return own.fails ? Promise.reject(index) : index;
    };
    const outcomes = await Promise.allSettled(
      jobs.map((own, index) => inTurn([own.user, own.workspace], () => run(own, index))),
    );
    assert.deepEqual(
      outcomes,
      jobs.map(({ fails }, index) =>
        fails ? { status: 'rejected', reason: index } : { status: 'fulfilled', value: index },
      ),
    );
  });
  await fc.assert(property, { seed: 1 });
});

test('the event loop runs between two turns, even if the work never waits', async () => {
  const inTurn = createLane({ atOnce: 1 });
  let done = 0;
  const all = Promise.all(times(10, () => inTurn(['a'], () => (done += 1))));
  await setImmediate();
  assert.equal(done, 1);
  await all;
});

test('a long map keeps its order, and lets the event loop run on the way', async () => {
  const passes = [];
  let pass = 0;
  const counting = setInterval(() => (pass += 1));
  const doubled = await mapInSteps(['a'], times(40, Number), (value) => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 2);
    passes.push(pass);
    return 2 * value;
  }).finally(() => clearInterval(counting));
  assert.deepEqual(
    doubled,
    times(40, (value) => 2 * value),
  );
  assert.ok(new Set(passes).size >= 4);
});
