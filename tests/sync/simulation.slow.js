import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedRange } from './simulation/run.js';
import { runSeedsInWorkers } from './simulation/workers.js';

test('200 seeded runs keep every promise', async () => {
  // The test runner watches every promise of its own process, which would add two thirds to the time.
  const { failures, totals } = await runSeedsInWorkers(seedRange(1, 200), 2);
  assert.deepEqual(failures, []);
  for (const [name, count] of Object.entries(totals)) assert.ok(count > 0, `no ${name} at all`);
});
