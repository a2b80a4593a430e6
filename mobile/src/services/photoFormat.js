import piexif from 'piexifjs';

// This tag is newer than the library's table.
const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: 'OffsetTimeOriginal', type: 'Ascii' };

const [JFIF, EXIF_OR_XMP, IPTC, START_OF_SCAN] = [0xe0, 0xe1, 0xed, 0xda];
const HEIC_BRAND = /^ftyp(hei[cxms]|hev[cxms]|m[is]f1)$/;

const exifSegment = (capturedAt) => {
  const moment = new Date(capturedAt);
  const offsetMs = -moment.getTimezoneOffset() * 60_000;
  const [day, time, fraction] = new Date(+moment + offsetMs).toISOString().split(/[T.Z]/);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  const exif = piexif.dump({
    Exif: {
      [piexif.ExifIFD.DateTimeOriginal]: `${day.replace(/-/g, ':')} ${time}`,
      [OFFSET_TIME_ORIGINAL]: `${offsetMs < 0 ? '-' : '+'}${offset}`,
      [piexif.ExifIFD.SubSecTimeOriginal]: fraction,
    },
  });
  const length = exif.length + 2;
  const body = Array.from(exif, (character) => character.charCodeAt(0));
  return [0xff, EXIF_OR_XMP, length >> 8, length & 0xff, ...body];
};

/**
 * An encoder's JPEG with the capture time as its only metadata. Only the headers are read:
 * piexif's own `insert` would turn the whole picture into a string and back.
 */
export const stampJpeg = (jpeg, capturedAt) => {
  const leading = [jpeg.subarray(0, 2)];
  const trailing = [];
  let at = 2;
  while (at < jpeg.length && jpeg[at + 1] !== START_OF_SCAN) {
    const marker = jpeg[at + 1];
    const end = at + 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
    if (marker === JFIF) leading.push(jpeg.subarray(at, end));
    else if (marker !== EXIF_OR_XMP && marker !== IPTC) trailing.push(jpeg.subarray(at, end));
    at = end;
  }

  const stamp = capturedAt ? [exifSegment(capturedAt)] : [];
  const parts = [...leading, ...stamp, ...trailing, jpeg.subarray(at)];
  const stamped = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let written = 0;
  for (const part of parts) {
    stamped.set(part, written);
    written += part.length;
  }
  return stamped;
};

/** The error for a file that this platform could not decode, going by its first bytes. */
export const undecodable = (bytes, cause) => {
  const heic = HEIC_BRAND.test(String.fromCharCode(...bytes.subarray(4, 12)));
  const code = heic ? 'photo_format_heic' : 'photo_unreadable';
  return Object.assign(new Error(code, { cause }), { code });
};
