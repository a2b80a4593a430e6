import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { describeNote, ensure, isDamaged, LIMITS, photoWords, Refusal } from '#core';
import { sha256 } from '../checksums.js';
import { decodeInTurn } from '../photos/decodeInTurn.js';
import { issuerFacts } from './issuer.js';
import { facts, moved, stack, text } from './report/boxes.js';
import { muted, TEXT, tinted, TONES } from './report/style.js';
import { outlineOf } from './report/type.js';
import { wordingFor } from './wording.js';

// In points. About a phone's width, so that the strip can be read in a chat without zooming.
const STRIP = { width: 360, margin: 9 };
const MIN_PIXELS = 1000;
const HASH_LENGTH = 16;
const QUALITY = 85;

/** The dossier's photo `id`, if it has a picture. */
export const needPicture = ({ evidence }, id) => {
  // A photo that came after its seal is listed twice, and the later entry has its file.
  const photo = evidence.photos.findLast((each) => each.id === id);
  ensure(photo, 'not_found');
  ensure(photo.uploadedAt, 'photo_not_arrived');
  ensure(!photo.absence, isDamaged(photo) ? 'photo_damaged' : 'not_found');
  return photo;
};

/** The strip's text, as a box. */
export const layOutCaption = (dossier, language) => {
  const { evidence, photo, issuer } = dossier;
  const wording = wordingFor(dossier, language);
  const { t } = wording;
  const { propertyName, address } = evidence.turnover;
  const words = photoWords(photo, wording);
  const width = STRIP.width - 2 * STRIP.margin;
  const line = (parts, style, between = ' · ') => {
    const given = parts.filter(Boolean);
    return given.length > 0 && text(given.join(between), style, width);
  };
  const { state } = evidence.seal;
  const tags = new Set([...words.tags, state !== 'sealed' && t(`trail.seal.${state}.title`)]);
  const notes = photo.notes.map((code) => describeNote(code, photo, t));
  const hash = ['SHA-256', `${photo.sha256.slice(0, HASH_LENGTH)}…`];
  const lines = [
    line([propertyName, photo.roomName, words.title], TEXT.item, ' › '),
    line([address, words.name, ...tags], TEXT.note),
    facts([...words.facts, hash], TEXT.note, width),
    line(notes, tinted(TEXT.note, TONES.warning.ink)),
    facts(issuerFacts(issuer, wording), TEXT.tiny, width),
    line([t('captioned')], muted(TEXT.tiny)),
  ];
  return moved(stack(lines, 3), STRIP.margin, STRIP.margin);
};

// Letters go in as outlines, so the server needs no system font and no text reaches the SVG.
const drawStrip = ({ marks, height }, pixels) => {
  const points = height + STRIP.margin;
  const size = { width: pixels, height: Math.ceil((points * pixels) / STRIP.width) };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${STRIP.width} ${points}">${marks.map(outlineOf).join('')}</svg>`;
  return { ...size, input: Buffer.from(svg) };
};

const withStrip = async (bytes, caption) => {
  const edge = LIMITS.photoLongEdge;
  const picture = sharp(bytes, { autoOrient: true, limitInputPixels: LIMITS.photoPixels ** 2 });
  const { data, info } = await picture
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new Refusal('photo_damaged');
    });
  const { input, width, height } = drawStrip(caption, Math.max(info.width, MIN_PIXELS));
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return sharp({ create: { width, height: info.height + height, channels: 3, background: '#fff' } })
    .composite([
      { input: data, raw, left: (width - info.width) >> 1, top: 0 },
      { input, left: 0, top: info.height },
    ])
    .jpeg({ quality: QUALITY })
    .toBuffer();
};

const captionPhoto = (dossier, language) =>
  decodeInTurn(dossier.pathOf(dossier.photo), async (path) => {
    const bytes = await readFile(path);
    // The strip vouches for these very bytes.
    ensure(sha256(bytes) === dossier.photo.sha256, 'photo_damaged');
    return withStrip(bytes, layOutCaption(dossier, language));
  });

const chunksOf = async function* (opening, language) {
  yield captionPhoto(await opening, language);
};

/** A JPEG of the dossier's `photo`, whole, above a strip with its facts. */
export const streamCaptioned = (opening, language) =>
  Readable.from(chunksOf(opening, language), { objectMode: false });
