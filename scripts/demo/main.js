// A server with sample data, which is deleted when it stops. It ignores DATA_DIR and DATABASE_URL.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describeFailure } from '../../server/cli/describeFailure.js';
import { listen } from '../../server/cli/listen.js';
import { readSettings } from '../../server/settings.js';
import { createClock } from '../../tests/support/index.js';
import { ACCOUNTS, HISTORY_MS, PASSWORD, seedDemo } from './seed.js';

const dataDir = mkdtempSync(join(tmpdir(), 'rental-checklist-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

let settings;
try {
  settings = readSettings({ ...process.env, DATA_DIR: dataDir, DATABASE_URL: '' });
  const clock = createClock(Date.now() - HISTORY_MS);
  const { url, stopped } = await listen({ ...settings, now: clock.now });
  console.log('Adding sample data.');
  await seedDemo(url, clock);

  console.log(`\nThe demo is running at ${url}\n`);
  for (const [role, { email }] of Object.entries(ACCOUNTS)) {
    console.log(`  ${role.padEnd(11)}${email.padEnd(24)}${PASSWORD}`);
  }
  console.log('\nFor two roles at once, open a private window. Ctrl-C deletes the demo.');
  await stopped;
} catch (error) {
  console.error(describeFailure(error, settings));
  process.exit(1);
}
