import { resolve } from 'node:path';
import { makeBackup } from '../backup/makeBackup.js';

export default async (settings, folder) => {
  const { photos, faults } = await makeBackup(settings, resolve(folder));
  console.log(`Saved the database, the signing key and ${photos} photo(s) in ${resolve(folder)}`);
  for (const { file, problem } of faults) console.error(`On the server, ${file} is ${problem}.`);
  if (faults.length > 0) process.exitCode = 1;
};
