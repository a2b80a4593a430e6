import { resolve } from 'node:path';
import { makeBackup } from '../backup/makeBackup.js';

const PROBLEMS = { changed: 'is changed', missing: 'is missing or unreadable' };

export default async (settings, folder, { previous }) => {
  const { photos, copied, faults, rotted } = await makeBackup(settings, resolve(folder), {
    previous: previous && resolve(previous),
  });
  console.log(`Saved the database, the signing key and ${photos} photo(s) in ${resolve(folder)}`);
  if (copied < photos) console.log(`${photos - copied} are shared with the previous backup.`);
  for (const path of rotted) console.warn(`${path} is damaged, and was not carried over.`);
  for (const { file, problem } of faults) {
    console.error(`On the server, ${file} ${PROBLEMS[problem]}.`);
  }
  if (faults.length > 0) process.exitCode = 1;
};
