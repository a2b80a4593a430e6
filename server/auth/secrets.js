import { createHash, randomBytes, randomInt } from 'node:crypto';

// No 0, O, 1, I or L: people read these codes out and type them.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newCode = (length) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const newInviteCode = () => newCode(8);

// Hex, since chat apps drop a `-` or `_` from the end of an address.
export const newLinkToken = () => randomBytes(24).toString('hex');

export const digest = (text) => createHash('sha256').update(text).digest('hex');
