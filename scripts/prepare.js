// Puts the web app into the package, for `npm pack` and for installs from a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/paths.js';
import { runNode } from './lib/run.js';

const { npm_package_resolved, npm_config_global_prefix = '', npm_package_name } = process.env;

const isThisFolder = (path) => existsSync(path) && realpathSync(path) === realpathSync(ROOT);

/*
 * `npm install -g <git URL>` links the global folder to npm's temporary clone, unpacks into that
 * clone and deletes it. A real folder in place of the link mends that. The one entry in
 * bundleDependencies makes npm finish this package before it unpacks the others into the folder.
 */
const unlinkTemporaryClone = () => {
  const target = join(npm_config_global_prefix, 'lib/node_modules', npm_package_name);
  if (!isThisFolder(target)) return;
  unlinkSync(target);
  mkdirSync(target);
};

// npm also runs this after a plain install in a checkout, where nothing is being packed.
if (npm_package_resolved && isThisFolder(npm_package_resolved)) {
  const isTemporaryClone = ROOT.includes('git-clone');
  if (isTemporaryClone) unlinkTemporaryClone();
  const options = {
    // The web build needs no native module compiled.
    env: {
      npm_package_resolved: '',
      ...(isTemporaryClone && { npm_config_ignore_scripts: 'true' }),
    },
    // `npm pack` prints the file's name on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
  };
  await runNode(['scripts/install.js'], options);
  await runNode(['scripts/build.js'], options);
}
