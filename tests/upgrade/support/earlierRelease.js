import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { inRoot, ROOT } from '../../../scripts/lib/paths.js';
import { makeFolder } from '../../../server/test/cli/command.js';

// Every place where a commit has kept its test support.
const SUPPORT_FILES = [
  'server/test/support/index.js',
  'tests/support/index.js',
  'server/test/cli/command.js',
  'server/test/evidence/support.js',
  'tests/sync/formShot.js',
  'tests/sync/support/device.js',
  'tests/sync/support/storage.js',
  'tests/sync/support/world.js',
];

/** The commit's short hash, or '' if this checkout's history lacks it. */
export const findCommit = (name) => {
  const args = ['rev-parse', '--verify', '--short=7', '--end-of-options', `${name}^{commit}`];
  return String(spawnSync('git', args, { cwd: ROOT }).stdout ?? '').trim();
};

/**
 * A commit's own test support, as one object, which starts that commit's server and sync engine.
 * Only the installed packages are today's.
 */
export const loadRelease = async (commit) => {
  const outer = makeFolder();
  const root = join(outer, 'code');
  const ownPackages = join(root, 'node_modules/@rental-checklist');
  mkdirSync(ownPackages, { recursive: true });
  symlinkSync(inRoot('node_modules'), join(outer, 'node_modules'));
  symlinkSync(join(root, 'core'), join(ownPackages, 'core'));
  const input = execFileSync('git', ['archive', commit], { cwd: ROOT, maxBuffer: Infinity });
  execFileSync('tar', ['-xf', '-'], { cwd: root, input });

  const files = SUPPORT_FILES.map((file) => join(root, file)).filter(existsSync);
  return Object.assign(
    {},
    ...(await Promise.all(files.map((file) => import(pathToFileURL(file))))),
  );
};
