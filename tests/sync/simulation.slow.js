import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSeeds, seedRange } from './simulation/run.js';

test('200 seeded runs keep every promise', async () => {
  const { failures, totals } = await runSeeds(seedRange(1, 200));
  assert.deepEqual(failures, []);
  for (const [name, count] of Object.entries(totals)) assert.ok(count > 0, `no ${name} at all`);
});
