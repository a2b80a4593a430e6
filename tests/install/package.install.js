// Installs the package as a user would, outside the checkout, and runs the whole job on it.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { launchBrowser } from '../../e2e/support/browser.js';
import { signIn } from '../../e2e/support/steps.js';
import { inRoot, ROOT } from '../../scripts/lib/paths.js';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import * as story from '../support/index.js';

// Where npm cannot download SQLite's binary it compiles one, which takes minutes if optimised.
const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0' };

const exec = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity })).stdout;

const commitWorkTree = async () => {
  const repository = makeFolder();
  const files = await exec(ROOT, 'git', 'ls-files', '-z', '-co', '--exclude-standard');
  for (const file of files.split('\0').filter((name) => name && existsSync(inRoot(name)))) {
    cpSync(inRoot(file), join(repository, file));
  }
  const git = (...args) =>
    exec(repository, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args);
  await git('init');
  await git('add', '.');
  await git('commit', '-m', 'Test');
  return repository;
};

const assertAppOpens = async (t, url, account) => {
  const browser = await launchBrowser();
  t.after(() => browser.close());
  const page = await browser.newPage({ baseURL: url, locale: 'en-US' });
  await signIn(page, account);
  await page.getByText('Casa Azul').first().waitFor();
  // It takes control only if every file that it lists was in the package.
  await page.waitForFunction(() => globalThis.navigator.serviceWorker.controller);
};

const assertWholeJob = async (t, prefix, program) => {
  const installed = readdirSync(prefix, { recursive: true }).sort();
  const unwanted = /node_modules\/(expo|react|react-native|rental-checklist\/(mobile|scripts))$/;
  assert.deepEqual(
    installed.filter((path) => unwanted.test(path)),
    [],
  );

  const { run, serve } = commandLine(program);
  const succeed = async (args, settings) => {
    const { code, stderr } = await run(args, settings);
    assert.equal(code, 0, stderr);
  };
  const settings = { HOME: makeFolder() };
  const server = await serve(t, settings);
  const team = await story.createTeam(server);
  const turnover = await story.approvedTurnover(team, await story.createChecklist(team.owner));
  await assertAppOpens(t, server.url, team.owner);

  const backup = makeFolder();
  const key = join(makeFolder(), 'key.pem');
  writeFileSync(key, (await team.owner.request('GET', '/evidence-key')).body);
  await succeed(['backup', backup], settings);
  assert.equal((await server.stop()).code, 0);

  const elsewhere = { DATA_DIR: makeFolder() };
  await succeed(['restore', backup], elsewhere);
  const owner = await story.signIn(await serve(t, elsewhere), team.owner);
  const zip = join(makeFolder(), 'evidence.zip');
  writeFileSync(
    zip,
    story.bodyOf(await owner.request('GET', `/turnovers/${turnover.id}/evidence.zip`)),
  );
  await succeed(['verify', zip, '--key', key]);

  assert.deepEqual(readdirSync(prefix, { recursive: true }).sort(), installed);
};

test('installed from npm pack into a folder', async (t) => {
  const [packed, prefix] = [makeFolder(), makeFolder()];
  await exec(ROOT, 'npm', 'pack', '--pack-destination', packed);
  const [name] = readdirSync(packed);
  await exec(prefix, 'npm', 'install', '--prefix', prefix, join(packed, name));
  await assertWholeJob(t, prefix, join(prefix, 'node_modules/.bin/rental-checklist'));
});

test('installed from a git URL, globally', async (t) => {
  const prefix = makeFolder();
  const url = `git+${pathToFileURL(await commitWorkTree())}`;
  await exec(prefix, 'npm', 'install', '--global', '--prefix', prefix, url);
  await assertWholeJob(t, prefix, join(prefix, 'bin/rental-checklist'));
});
