// Runs suites by name, e.g. `node scripts/test.js node jest`. Node 20's runner takes no globs.
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { resolveInMobile } from './lib/mobile.js';
import { inRoot } from './lib/paths.js';
import { runNode } from './lib/run.js';

const NODE_FOLDERS = ['core/test', 'server/test', 'tests'];

// These try layout, wording or plumbing, which are the same on either database.
const SAME_ON_POSTGRES =
  /\/(caption|exports|openApi|settings|shortReport|turns|verifyCommand|waitingRoom|webFiles|wording)\./;

const nodeTests = (folders, suffix, { except } = {}) => {
  const files = folders
    .filter((folder) => existsSync(inRoot(folder)))
    .flatMap((folder) =>
      readdirSync(inRoot(folder), { recursive: true }).map((name) => join(folder, name)),
    )
    .filter((file) => file.endsWith(suffix) && !except?.test(file));
  if (files.length === 0) throw new Error(`No *${suffix} files in ${folders.join(', ')}.`);
  return runNode(['--test', '--test-reporter=spec', '--test-concurrency=2', ...files.sort()]);
};

const SUITES = {
  node: () => nodeTests(NODE_FOLDERS, '.test.js'),
  jest: () => runNode([resolveInMobile('jest/bin/jest')], { cwd: inRoot('mobile') }),
  postgres: () =>
    nodeTests(['server/test', 'tests/upgrade'], '.test.js', { except: SAME_ON_POSTGRES }),
  e2e: () => nodeTests(['e2e'], '.test.js'),
  browsers: () => nodeTests(['e2e'], '.browsers.js'),
  slow: () => nodeTests(NODE_FOLDERS, '.slow.js'),
  tools: () => nodeTests(NODE_FOLDERS, '.tools.js'),
  hosting: () => nodeTests(['tests/hosting'], '.hosting.js'),
  install: () => nodeTests(['tests/install'], '.install.js'),
  phones: () => nodeTests(['tests/install'], '.phones.js'),
};

for (const name of process.argv.slice(2)) {
  if (!Object.hasOwn(SUITES, name)) {
    console.error(`Unknown suite "${name}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
    process.exit(2);
  }
  await SUITES[name]();
}
