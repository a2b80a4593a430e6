import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { KEY_FILE, loadSigningKey } from '../../evidence/key.js';

const emptyFolder = async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'evidence-key-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
};

test('servers that start together share one key, which only their user can read', async (t) => {
  const folder = await emptyFolder(t);
  const script = `
    import { loadSigningKey } from '${new URL('../../evidence/key.js', import.meta.url)}';
    const keys = await Promise.all([1, 2, 3, 4].map(() => loadSigningKey(process.argv[1])));
    console.log(keys.map((key) => key.fingerprint).join('\\n'));`;
  const start = () =>
    promisify(execFile)(process.execPath, ['--input-type=module', '-e', script, folder]);
  const outputs = await Promise.all([start(), start(), start()]);

  const seen = new Set(outputs.flatMap(({ stdout }) => stdout.trim().split('\n')));
  assert.deepEqual([...seen], [(await loadSigningKey(folder)).fingerprint]);
  assert.deepEqual(await readdir(folder), [KEY_FILE]);
  assert.equal((await stat(join(folder, KEY_FILE))).mode & 0o777, 0o600);
});

test('a damaged key stops the start and is left as it is', async (t) => {
  const folder = await emptyFolder(t);
  await writeFile(join(folder, KEY_FILE), 'half a key');
  await assert.rejects(loadSigningKey(folder), /evidence-key\.pem .* Restore it from a backup/);
  assert.equal(await readFile(join(folder, KEY_FILE), 'utf8'), 'half a key');
});
