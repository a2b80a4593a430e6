import { zonedTime } from './time.js';

// Two such parts and a time stay within the 255 bytes that file systems allow.
const PART_BYTES = 90;

const utf8Length = (text) => encodeURIComponent(text).replace(/%../g, '.').length;

/** Letters and digits of any script, joined by hyphens. */
const namePart = (text) => {
  const characters = [...(text?.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []).join('-')];
  while (utf8Length(characters.join('')) > PART_BYTES) characters.pop();
  return characters.join('').replace(/-$/, '');
};

const joinParts = (parts, extension) => `${parts.filter(Boolean).join('_')}.${extension}`;

const timeParts = (iso, timezone) => {
  const { day, clock, offset } = zonedTime(iso, timezone);
  return [day, clock.replace(/:/g, '-'), `UTC${offset.replace(':', '')}`];
};

/** Such as `Casa-Azul_Towels-folded_2027-01-06_14-03-22_UTC+0100.jpg`. */
export const sharedPhotoFileName = ({ propertyName, title, capturedAt, timezone }) => {
  const when = capturedAt ? timeParts(capturedAt, timezone) : ['gallery'];
  return joinParts([namePart(propertyName), namePart(title), ...when], 'jpg');
};

/** The name of a turnover's PDF or ZIP, such as `Casa-Azul_2027-01-06_evidence.pdf`. */
export const evidenceFileName = (turnover, extension, kind = 'evidence') => {
  const { propertyNameSnapshot, timezoneSnapshot, startedAt, dueAt, sealedAt } = turnover;
  const { day } = zonedTime(startedAt ?? dueAt, timezoneSnapshot);
  const parts = [namePart(propertyNameSnapshot), day, kind, !sealedAt && 'UNSEALED'];
  return joinParts(parts, extension);
};

export const shortReportFileName = (turnover) => evidenceFileName(turnover, 'pdf', 'short-report');

/** Such as `Casa-Azul_Cracked-tile_2027-01-06_damage-report.pdf`. */
export const damageReportFileName = ({ propertyName, title, createdAt, timezone }) => {
  const { day } = zonedTime(createdAt, timezone);
  return joinParts([namePart(propertyName), namePart(title), day, 'damage-report'], 'pdf');
};
