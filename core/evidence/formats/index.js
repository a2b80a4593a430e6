import * as format1 from './format1.js';
import * as format2 from './format2.js';

/**
 * Every manifest format, from 1 up. Each exports `NAME`, `buildRecord`, `photoNotes`, `withFiles`
 * and `writeManifest`, and may import only earlier formats.
 */
export const SEAL_FORMATS = [format1, format2];

/** The format that an approval is sealed in. */
export const CURRENT_SEAL_FORMAT = SEAL_FORMATS.length;

/** That of its seal, or else the newest, which also shows a seal that is newer than this app. */
export const formatOf = ({ sealedAt, sealFormat }) =>
  (sealedAt && SEAL_FORMATS[(sealFormat ?? 1) - 1]) || SEAL_FORMATS[CURRENT_SEAL_FORMAT - 1];
