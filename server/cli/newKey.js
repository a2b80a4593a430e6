import { openExistingDatabase } from '../backup/dataFolder.js';
import { whileStopped } from '../backup/folderLock.js';
import { pemOf } from '../evidence/format.js';
import { startNewKey } from '../evidence/newKey.js';
import { readPublicKeys } from './publicKeys.js';

export default async (settings, { earlier: keyFile }) => {
  const { dataDir } = settings;
  const unlistedPems = keyFile ? (await readPublicKeys(keyFile)).map(pemOf) : [];
  const db = await openExistingDatabase(settings);
  const { file, published, setAside, lacksKey } = await whileStopped(dataDir, () =>
    startNewKey(db, dataDir, unlistedPems),
  ).finally(() => db.destroy());

  const [present, ...earlier] = published;
  console.log(`New key:     ${present.fingerprint}`);
  for (const { fingerprint } of earlier) console.log(`Earlier key: ${fingerprint}`);
  console.log(`The new key is ${file}. Make a backup now: the older ones lack it.`);
  if (setAside) console.log(`What was there before is now in ${setAside}`);
  if (lacksKey) {
    console.warn(
      'Some seals were made with a key that this server has no record of, and fail their check. To mend them, delete the new key and run this again with --earlier and the public-key.pem of an evidence ZIP from that time.',
    );
  }
};
