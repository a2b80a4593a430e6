import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { inRoot } from '../../scripts/lib/paths.js';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import { signIn } from '../support/index.js';

test('the demo has a turnover in each state, sign-ins that work, and leaves nothing', async (t) => {
  const [TMPDIR, DATA_DIR] = [makeFolder(), makeFolder()];
  const script = [inRoot('scripts/demo/main.js')];
  const server = await commandLine(process.execPath).serve(t, { TMPDIR, DATA_DIR }, script);

  const owner = await signIn(server, { email: 'owner@example.com', password: 'demo-password' });
  const { turnovers, photos, issues, members } = await owner.sync();
  assert.deepEqual(turnovers.map(({ state }) => state).sort(), [
    'approved',
    'in_progress',
    'needs_fixes',
    'scheduled',
    'submitted',
  ]);
  assert.ok(photos.every((photo) => photo.uploadedAt && !photo.reused));
  assert.equal(issues.length, 5);
  const damage = issues.find(({ photoIds }) => photoIds.length > 0);
  const report = await owner.request('GET', `/issues/${damage.id}/claim.pdf`);
  assert.equal(report.body.toString('latin1').match(/\/DCTDecode/g).length, 3);
  for (const { email } of members) await signIn(server, { email, password: owner.password });

  const { code, stdout } = await server.stop('SIGINT');
  assert.equal(code, 0);
  for (const { email } of members) assert.match(stdout, new RegExp(`${email} +${owner.password}`));
  assert.deepEqual([...readdirSync(TMPDIR), ...readdirSync(DATA_DIR)], []);
});
