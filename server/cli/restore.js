import { resolve } from 'node:path';
import { restoreBackup } from '../backup/restoreBackup.js';

const PROBLEMS = { changed: 'is damaged', missing: 'is missing or unreadable' };

export default async (settings, folder, { replace }) => {
  const { photos, faults, setAside } = await restoreBackup(settings, resolve(folder), { replace });
  console.log(
    `Restored the database, the signing key and ${photos} photo(s) to ${settings.dataDir}`,
  );
  if (setAside) console.log(`What was there before is now in ${setAside}`);
  if (faults.length === 0) return;
  for (const { file, problem } of faults)
    console.error(`The backup's ${file} ${PROBLEMS[problem]}.`);
  console.error(
    `${faults.length} photo(s) were left out. The server can start. Copy them in from ${setAside ? 'that folder or ' : ''}another backup.`,
  );
  process.exitCode = 1;
};
