import { createPublicKey } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { SEAL_FORMATS } from '#core';
import { readSums, sha256OfStream } from '../checksums.js';
import { AFTER_SEAL_FOLDER, FILES, isSignedBy, keyFingerprint } from './format.js';

// No true manifest comes near this; it bounds what a crafted ZIP can make us hold in memory.
const MAX_HELD_BYTES = 64 * 1024 * 1024;

const FORMAT_NAME = /^rental-checklist-evidence\/[1-9]\d*$/;

const orNull = async (read) => {
  try {
    return await read();
  } catch {
    return null;
  }
};

const listEntries = async (zip, fail) => {
  const entries = new Map();
  for await (const entry of zip.eachEntry()) {
    const name = entry.fileName;
    // Packing a folder again adds entries for its subfolders.
    if (name.endsWith('/') && entry.uncompressedSize === 0) continue;
    if (entries.has(name)) fail(name, 'duplicate: the ZIP holds more than one file of this name');
    entries.set(name, entry);
  }
  return entries;
};

const checkContents = async (zip, trustedKeys) => {
  const failures = new Map();
  const fail = (file, problem) => {
    if (!failures.has(file)) failures.set(file, { file, problem });
    return null;
  };
  const entries = await listEntries(zip, fail);
  const read = async (file, consume) => {
    if (!entries.has(file)) return fail(file, 'missing');
    const entry = entries.get(file);
    if (consume === buffer && entry.uncompressedSize > MAX_HELD_BYTES) return fail(file, 'too big');
    const value = await orNull(async () => consume(await zip.openReadStreamPromise(entry)));
    return value ?? fail(file, 'unreadable');
  };

  const readKey = async (file) => {
    const pem = await read(file, buffer);
    return (await orNull(() => createPublicKey(pem))) ?? fail(file, 'not a public key');
  };
  const ownKey = await readKey(FILES.publicKey);
  const isTrusted = !trustedKeys || trustedKeys.some((trusted) => ownKey?.equals(trusted));
  if (!isTrusted) fail(FILES.publicKey, 'another key than the one given');
  const key = isTrusted ? ownKey : trustedKeys[0];

  const checkSignature = async (file, bytes, signatureFile, signer) => {
    const signature = await read(signatureFile, buffer);
    if (signer && bytes && signature && !isSignedBy(signer, bytes, signature)) {
      fail(file, `does not match ${signatureFile}: edited, or signed with another key`);
    }
  };
  const sumsBytes = await read(FILES.sums, buffer);
  await checkSignature(FILES.sums, sumsBytes, FILES.sumsSignature, key);
  const sums = readSums(String(sumsBytes));
  const earlierKey = sums.has(FILES.sealKey) ? await readKey(FILES.sealKey) : null;

  const manifestBytes = await read(FILES.manifest, buffer);
  const manifest = await orNull(() => JSON.parse(manifestBytes));
  const format = typeof manifest?.format === 'string' ? manifest.format : '';
  const unsealed = manifest?.sealed === false;
  if (unsealed) fail(FILES.manifest, 'unsealed: the turnover had not been approved');
  else
    await checkSignature(FILES.manifest, manifestBytes, FILES.manifestSignature, earlierKey ?? key);
  const isKnown = SEAL_FORMATS.some(({ NAME }) => NAME === format);
  if (!isKnown && FORMAT_NAME.test(format)) {
    fail(FILES.manifest, `in the newer format ${format}: update rental-checklist to check it`);
  }
  const understood = isKnown && Array.isArray(manifest.photos);
  if (!understood) fail(FILES.manifest, 'not an evidence manifest');

  // For a photo the seal has the last word, whatever SHA256SUMS says.
  const photos = new Map(
    (understood ? manifest.photos : []).filter((p) => p?.file).map((p) => [p.file, p]),
  );
  const afterSeal = [...sums.keys()].filter((file) => file.startsWith(`${AFTER_SEAL_FOLDER}/`));
  const known = new Set([...Object.values(FILES), ...photos.keys(), ...afterSeal]);
  if (unsealed) known.delete(FILES.manifestSignature);
  if (!earlierKey) known.delete(FILES.sealKey);
  for (const file of known) {
    const found = await read(file, sha256OfStream);
    const expected = photos.get(file)?.sha256 ?? sums.get(file);
    if (found && expected && found !== expected) fail(file, 'changed');
  }
  // Without a manifest every photo would look added, which would only bury the real failure.
  for (const file of understood ? entries.keys() : []) {
    if (!known.has(file)) fail(file, 'added: not part of the evidence');
  }

  const named = ({ file, problem }) => ({
    file,
    problem: photos.has(file) ? `${problem} (photo ${photos.get(file).id})` : problem,
  });
  return {
    failures: [...failures.values()].map(named),
    fingerprint: key && keyFingerprint(key),
    earlierFingerprint: earlierKey && keyFingerprint(earlierKey),
    manifest,
    afterSeal,
  };
};

/**
 * Checks an evidence ZIP with nothing but its own contents and, if given, trusted public keys.
 * `failures` names each file that is wrong, once; the ZIP is sound only when it is empty.
 */
export const checkArchive = async (file, trustedKeys) => {
  let zip;
  try {
    zip = await yauzl.openPromise(file, { autoClose: false, strictFileNames: true });
    return await checkContents(zip, trustedKeys);
  } catch (error) {
    return { failures: [{ file, problem: `cannot be read as a ZIP (${error.message})` }] };
  } finally {
    zip?.close();
  }
};
