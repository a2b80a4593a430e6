import { resolve } from 'node:path';
import { restoreBackup } from '../backup/restoreBackup.js';

export default async (settings, folder, { replace }) => {
  const { photos, setAside } = await restoreBackup(settings, resolve(folder), { replace });
  console.log(
    `Restored the database, the signing key and ${photos} photo(s) to ${settings.dataDir}`,
  );
  if (setAside) console.log(`What was there before is now in ${setAside}`);
};
