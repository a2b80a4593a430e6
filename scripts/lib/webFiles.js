import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { API_PATH, HASHED_FILE, SETTINGS_MARK } from '../../server/web/paths.js';

const markPage = (entries) => ({
  manifest: entries.map((entry) =>
    entry.url === 'index.html' ? { ...entry, revision: entry.revision + SETTINGS_MARK } : entry,
  ),
});

/** Caches the whole app for offline use. A new version waits until the page asks for it. */
export const writeServiceWorker = async (folder) => {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out SQLite, whose path contains node_modules. Sentry is of no use
    // offline, and most servers never turn it on.
    globIgnores: ['metadata.json', '**/sentry-*.js'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: HASHED_FILE,
    manifestTransforms: [markPage],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH],
    importScripts: ['/notifications.js'],
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
};

const ENCODINGS = {
  gz: (bytes) => promisify(gzip)(bytes),
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
};

export const precompress = async (folder) => {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => /\.(js|css|wasm|ttf)$/.test(name) && name !== 'sw.js');
  await Promise.all(
    files.flatMap((name) =>
      Object.entries(ENCODINGS).map(async ([suffix, encode]) => {
        const file = join(folder, name);
        await writeFile(`${file}.${suffix}`, await encode(await readFile(file)));
      }),
    ),
  );
};
