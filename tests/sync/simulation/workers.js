import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import pMap from 'p-map';
import { addCounts, runSeeds } from './run.js';

const THIS_FILE = fileURLToPath(import.meta.url);
const SEEDS_PER_WORKER = 200;

const runInWorker = async (seeds) => {
  const worker = fork(THIS_FILE, { execArgv: [] });
  worker.send(seeds);
  const ended = once(worker, 'exit').then(() => Promise.reject(new Error('A worker died.')));
  const [outcome] = await Promise.race([once(worker, 'message'), ended]);
  ended.catch(() => {});
  worker.disconnect();
  return outcome;
};

/** Like `runSeeds`, in `workers` processes. `onShare(seeds, outcome)` hears of each one's end. */
export const runSeedsInWorkers = async (seeds, workers, onShare) => {
  const size = Math.min(SEEDS_PER_WORKER, Math.ceil(seeds.length / workers));
  const shares = [];
  for (let from = 0; from < seeds.length; from += size) shares.push(seeds.slice(from, from + size));
  const [totals, failures] = [{}, []];
  const run = async (share) => {
    const outcome = await runInWorker(share);
    onShare?.(share, outcome);
    addCounts(totals, outcome.totals);
    failures.push(...outcome.failures);
  };
  await pMap(shares, run, { concurrency: workers });
  return { totals, failures };
};

if (process.argv[1] === THIS_FILE) {
  process.on('message', async (seeds) => process.send(await runSeeds(seeds)));
}
