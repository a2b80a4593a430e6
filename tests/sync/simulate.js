import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError } from 'commander';
import pLimit from 'p-limit';
import { addCounts, replaySeed, runSeeds, seedRange } from './simulation/run.js';

const wholeNumber = (text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1.');
  return Number(text);
};

const SEEDS_PER_WORKER = 200;

const runInWorker = async (seeds) => {
  const worker = fork(fileURLToPath(import.meta.url));
  worker.send(seeds);
  const ended = once(worker, 'exit').then(() => Promise.reject(new Error('A worker died.')));
  const [outcome] = await Promise.race([once(worker, 'message'), ended]);
  ended.catch(() => {});
  worker.disconnect();
  for (const { seed, message } of outcome.failures) console.log(`Seed ${seed}: ${message}`);
  console.log(`Ran seeds ${seeds[0]} to ${seeds.at(-1)}.`);
  return outcome;
};

const simulate = async ({ seeds: count, from, workers, replay, shrink }) => {
  if (replay) {
    await replaySeed(replay, { shrink });
    return console.log(`Seed ${replay} keeps every promise.`);
  }
  const started = performance.now();
  const seeds = seedRange(from, count);
  const share = Math.min(SEEDS_PER_WORKER, Math.ceil(count / workers));
  const inTurn = pLimit(workers);
  const runs = [];
  while (seeds.length > 0) runs.push(inTurn(runInWorker, seeds.splice(0, share)));
  const outcomes = await Promise.all(runs);
  const totals = {};
  for (const outcome of outcomes) addCounts(totals, outcome.totals);
  const failures = outcomes.flatMap((outcome) => outcome.failures);
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(`${count} seeds in ${seconds} s, ${failures.length} failed.`, totals);
  if (failures.length === 0) return;
  console.log(`Replay one with: npm run simulate -- --replay ${failures[0].seed} --shrink`);
  process.exitCode = 1;
};

if (process.send) {
  process.on('message', async (seeds) => process.send(await runSeeds(seeds)));
} else {
  await new Command('simulate')
    .description("Run the app's sync against the real server, under seeded faults.")
    .option('--seeds <count>', 'how many seeds to run', wholeNumber, 10_000)
    .option('--from <seed>', 'the first seed', wholeNumber, 1)
    .option('--workers <count>', 'processes', wholeNumber, availableParallelism())
    .option('--replay <seed>', 'run one seed, and show its error in full', wholeNumber)
    .option('--shrink', 'with --replay: look for the fewest steps that still fail')
    .action(simulate)
    .parseAsync();
}
