import { describeNote } from '#core';
import { isDamaged } from '../dossier.js';
import { facts, notice, stack, text } from './boxes.js';
import { TEXT, tinted, TONES } from './style.js';

const absence = (photo, t) => t(photo.neverArrived ? 'trail.neverArrived' : 'trail.waiting');

/** The whole photo, never cropped, within `width` by `height`; or the reason that it is absent. */
export const picture = (photo, width, height, { t }) => {
  if (isDamaged(photo)) return notice(t(`damaged.${photo.status}`), TONES.bad, width, height);
  if (!photo.uploadedAt) return notice(absence(photo, t), TONES.warning, width, height);
  const scale = Math.min(width / photo.width, height / photo.height);
  const size = {
    width: Math.max(1, photo.width * scale),
    height: Math.max(1, photo.height * scale),
  };
  const instead = notice(t('undecodable'), TONES.warning, width, height);
  return { height, marks: [{ kind: 'photo', photo, x: 0, y: 0, ...size, instead }] };
};

/** Such as "Turnover photo · Round 2". */
export const photoLabel = (photo, { t, record, later }) =>
  [
    later.photos.includes(photo) && t('trail.seal.unsealed.title'),
    photo.replaced ? t('trail.replaced') : t(`trail.kind.${photo.kind}`),
    record.turnover.round > 1 && photo.round && t('trail.round', photo),
  ]
    .filter(Boolean)
    .join(' · ');

const HASH_LINE_WIDTH = 240;
const NARROW = 170;

/** Both times, who took it, the notes and the fingerprint. */
export const photoFacts = (photo, width, { t, time, nameOf }) => {
  const notes = photo.notes.map((code) => describeNote(code, photo, t)).join(' · ');
  const times = [
    [t('trail.captured'), time(photo.capturedAt)],
    [t('trail.uploaded'), photo.uploadedAt ? time(photo.uploadedAt) : absence(photo, t)],
    [t('trail.takenBy'), nameOf(photo.takenBy)],
  ];
  const hash = width < HASH_LINE_WIDTH ? photo.sha256.replace(/.{32}/, '$& ') : photo.sha256;
  const style = width < NARROW ? TEXT.tiny : TEXT.small;
  return stack([
    facts(times, style, width),
    notes && text(notes, tinted(style, TONES.warning.ink), width),
    text(hash, TEXT.hash, width),
  ]);
};
