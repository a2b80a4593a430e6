import { availableParallelism } from 'node:os';
import { Command, InvalidArgumentError } from 'commander';
import { replaySeed, seedRange } from './simulation/run.js';
import { runSeedsInWorkers } from './simulation/workers.js';

const wholeNumber = (text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1.');
  return Number(text);
};

const report = (seeds, { failures }) => {
  for (const { seed, message } of failures) console.log(`Seed ${seed}: ${message}`);
  console.log(`Ran seeds ${seeds[0]} to ${seeds.at(-1)}.`);
};

const simulate = async ({ seeds: count, from, workers, replay, shrink }) => {
  if (replay) {
    await replaySeed(replay, { shrink });
    return console.log(`Seed ${replay} keeps every promise.`);
  }
  const started = performance.now();
  const { totals, failures } = await runSeedsInWorkers(seedRange(from, count), workers, report);
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(`${count} seeds in ${seconds} s, ${failures.length} failed.`, totals);
  if (failures.length === 0) return;
  console.log(`Replay one with: npm run simulate -- --replay ${failures[0].seed} --shrink`);
  process.exitCode = 1;
};

await new Command('simulate')
  .description("Run the app's sync against the real server, under seeded faults.")
  .option('--seeds <count>', 'how many seeds to run', wholeNumber, 10_000)
  .option('--from <seed>', 'the first seed', wholeNumber, 1)
  .option('--workers <count>', 'processes', wholeNumber, availableParallelism())
  .option('--replay <seed>', 'run one seed, and show its error in full', wholeNumber)
  .option('--shrink', 'with --replay: look for the fewest steps that still fail')
  .action(simulate)
  .parseAsync();
