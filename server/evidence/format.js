import { verify } from 'node:crypto';
import { sha256 } from '../checksums.js';

// The evidence ZIP's format, shared by its writer and by the checker that needs no server.

export const FILES = {
  manifest: 'manifest.json',
  manifestSignature: 'manifest.sig',
  publicKey: 'public-key.pem',
  // Only where the seal was made with an earlier key, for which the signed SHA256SUMS vouches.
  sealKey: 'seal-key.pem',
  report: 'report.pdf',
  readme: 'README.txt',
  sums: 'SHA256SUMS',
  sumsSignature: 'SHA256SUMS.sig',
};

export const PHOTO_FOLDER = 'photos';
export const AFTER_SEAL_FOLDER = 'after-seal';

export const pemOf = (publicKey) => publicKey.export({ type: 'spki', format: 'pem' });

/** The same as `sha256sum public-key.pem`. */
export const keyFingerprint = (publicKey) => sha256(pemOf(publicKey));

export const isSignedBy = (key, bytes, signature) =>
  key.asymmetricKeyType === 'ed25519' && verify(null, bytes, key, signature);
