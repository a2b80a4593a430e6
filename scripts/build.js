// Builds the web app into dist/, unless dist/ was built from these same sources.
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { WEB_ROOT } from '../server/web/paths.js';
import { EXPO_ENV, makeExportFolder, resolveInMobile } from './lib/mobile.js';
import { inRoot } from './lib/paths.js';
import { runNode } from './lib/run.js';

const SOURCES = ['package-lock.json', 'core', 'mobile', 'scripts/lib', 'server/web/paths.js'];
const NOT_SOURCE = /^(\..*|node_modules|test|android|ios|dist)$/;
const STAMP = '.sources';

const filesUnder = (path) =>
  fs.statSync(inRoot(path)).isDirectory()
    ? fs
        .readdirSync(inRoot(path))
        .filter((name) => !NOT_SOURCE.test(name))
        .flatMap((name) => filesUnder(`${path}/${name}`))
    : [path];

const hashSources = () =>
  SOURCES.flatMap(filesUnder)
    .reduce(
      (hash, file) => hash.update(file).update(fs.readFileSync(inRoot(file))),
      createHash('sha256'),
    )
    .digest('hex');

const exportWeb = async (folder) => {
  const { writeIconFont } = await import('./lib/iconFont.js');
  const ICON_FONT = await writeIconFont(filesUnder('mobile/src'));
  const expo = resolveInMobile('expo/bin/cli');
  return runNode([expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: inRoot('mobile'),
    env: { ...EXPO_ENV, ICON_FONT },
  });
};

const build = async (sources) => {
  console.log('Building the web app.');
  const work = makeExportFolder();
  const fresh = join(work, 'new');
  const [{ precompress, writeServiceWorker }] = await Promise.all([
    import('./lib/webFiles.js'),
    exportWeb(fresh),
  ]);
  await writeServiceWorker(fresh);
  await precompress(fresh);
  fs.writeFileSync(join(fresh, STAMP), sources);

  // Swapped in whole, so that a failed build leaves the last good one.
  if (fs.existsSync(WEB_ROOT)) fs.renameSync(WEB_ROOT, join(work, 'old'));
  fs.renameSync(fresh, WEB_ROOT);
};

const sources = hashSources();
const stamp = join(WEB_ROOT, STAMP);
if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== sources) await build(sources);
