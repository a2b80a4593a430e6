import { createHash, createPrivateKey } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { KEY_FILE } from '../../../server/evidence/key.js';

// An Ed25519 key in PKCS #8 is this header and 32 bytes of seed.
const HEADER = Buffer.from('302e020100300506032b657004220420', 'hex');
const SEED = createHash('sha256').update('upgrade tests').digest();

/** Gives a data folder or a backup the key that signed every recorded set. */
export const writeTestKey = (folder) => {
  const key = createPrivateKey({
    key: Buffer.concat([HEADER, SEED]),
    format: 'der',
    type: 'pkcs8',
  });
  writeFileSync(join(folder, KEY_FILE), key.export({ format: 'pem', type: 'pkcs8' }));
};
