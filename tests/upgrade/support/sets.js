import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { inRoot } from '../../../scripts/lib/paths.js';
import { makeFolder } from '../../../server/test/cli/command.js';
import { unpack } from '../../../server/test/evidence/support.js';
import { writeTestKey } from './testKey.js';

const FOLDER = inRoot('tests/upgrade/sets');

const readSet = async (fileName) => {
  const files = await unpack(readFileSync(join(FOLDER, fileName)));
  for (const [name, bytes] of files) assert.ok(!bytes.includes('PRIVATE KEY'), name);

  /** `[name, bytes]` pairs. */
  const filesIn = (folder) =>
    [...files]
      .filter(([name]) => name.startsWith(`${folder}/`))
      .map(([name, bytes]) => [name.slice(folder.length + 1), bytes]);

  return {
    commit: basename(fileName, '.zip'),
    ...JSON.parse(files.get('facts.json')),
    filesIn,
    evidenceZip: (turnoverId) => files.get(`evidence/${turnoverId}.zip`),

    /** The path of a new copy of the `data` folder or the `backup`. */
    copyOf(folder) {
      const copy = makeFolder();
      for (const [name, bytes] of filesIn(folder)) {
        mkdirSync(dirname(join(copy, name)), { recursive: true });
        writeFileSync(join(copy, name), bytes);
      }
      writeTestKey(copy);
      return copy;
    },
  };
};

/** What earlier releases stored, each as scripts/recordRelease kept it. */
export const SETS = await Promise.all(
  readdirSync(FOLDER)
    .filter((name) => name.endsWith('.zip'))
    .map(readSet),
);
assert.notEqual(SETS.length, 0);
