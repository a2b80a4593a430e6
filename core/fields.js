import * as z from 'zod';
import { Refusal } from './errors.js';
import { LANGUAGES, LIMITS } from './limits.js';
import { PHOTO_PARENTS } from './photos.js';
import { findZone } from './timezones.js';

export const PRIORITIES = ['low', 'medium', 'high', 'urgent'];
export const ISSUE_STATUSES = ['open', 'in_progress', 'resolved'];
export const INVITABLE_ROLES = ['cohost', 'cleaner', 'inspector'];

/** A schema's error message is one of these keys, so that a form can translate it. */
export const FIELD_PROBLEMS = {
  name_length: `Enter 1 to ${LIMITS.nameMax} characters.`,
  street_length: `Use at most ${LIMITS.addressMax} characters.`,
  address_length: `Use at most ${LIMITS.addressNoteMax} characters.`,
  instruction_length: `Use at most ${LIMITS.instructionMax} characters.`,
  note_length: `Use at most ${LIMITS.noteMax} characters.`,
  reason_length: `Enter ${LIMITS.naReasonMin} to ${LIMITS.naReasonMax} characters.`,
  password_length: `Use ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`,
  email_length: `Use at most ${LIMITS.emailMax} characters.`,
  email_format: 'Enter an e-mail address, such as name@example.com.',
  timezone_unknown: 'Choose a timezone, such as Europe/Lisbon.',
  time_format: 'Enter a date and time.',
  invite_code: 'Enter the invite code, or paste the whole link.',
  required: 'This is required.',
};

// PostgreSQL refuses NUL and UTF-8 cannot hold half a surrogate pair; neither is ever meant.
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
// Zero-width and direction marks come along when text is pasted.
const INVISIBLE = /\p{Cf}/gu;
// No script needs this many marks on one letter, and sorting them takes quadratic time.
const HEAPED_MARKS = /(?:^|\P{M})\p{M}{31}/u;
const composed = (text) => (HEAPED_MARKS.test(text) ? text : text.normalize('NFC'));
const tidyText = (value) => {
  const text = composed(value.replace(UNSTORABLE, '')).trim();
  return text.replace(INVISIBLE, '').trim() ? text : '';
};
const tidyLine = (value) => tidyText(value).replace(/\s+/g, ' ');
const tidyEmail = (value) => tidyLine(value.replace(INVISIBLE, '')).toLowerCase();

// A character takes at most this many units before it is composed.
const UNITS_PER_CHARACTER = 4;

const asTyped = (password) => password.normalize('NFC');

/** Refuses a text that is far too long, before any work is spent on it. */
const measured = (tidy, max, problem, tooLong = problem) =>
  (tidy === asTyped ? z.string(problem) : z.string(problem).trim())
    .refine((value) => value.length <= max * UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .overwrite(tidy);

const sized = (tidy, min, max, problem, tooLong = problem) =>
  measured(tidy, max, problem, tooLong)
    .refine((value) => [...value].length >= min, problem)
    .refine((value) => [...value].length <= max, tooLong);

const emptyAsNull = (schema) => schema.nullable().transform((value) => value || null);

const knownZones = new Map();
const zoneSpelling = (zone) => {
  const key = zone.toLowerCase();
  if (!knownZones.has(key)) {
    try {
      const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions();
      // Intl may answer with an older alias (Asia/Calcutta); take only its letter case.
      knownZones.set(key, timeZone.toLowerCase() === key ? timeZone : zone);
    } catch {
      return findZone(zone) ? zone : '';
    }
  }
  return knownZones.get(key);
};

const emailAddress = z.email({ pattern: z.regexes.unicodeEmail });
// Zod's pattern takes any domain, and no mail is sent that would expose a stray comma or dot.
const EMAIL_DOMAIN = /@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]+$/u;

const typedCode = (problem) =>
  sized((value) => value.replace(/[\s-]/g, '').toUpperCase(), 1, 64, problem);

export const fields = {
  id: z.guid('required').toLowerCase(),
  name: sized(tidyLine, 1, LIMITS.nameMax, 'name_length'),
  address: emptyAsNull(sized(tidyLine, 0, LIMITS.addressMax, 'street_length')),
  addressNote: emptyAsNull(sized(tidyText, 0, LIMITS.addressNoteMax, 'address_length')),
  instruction: emptyAsNull(sized(tidyText, 0, LIMITS.instructionMax, 'instruction_length')),
  note: sized(tidyText, 0, LIMITS.noteMax, 'note_length'),
  itemNote: emptyAsNull(sized(tidyText, 0, LIMITS.noteMax, 'note_length')),
  // What the sender types into a report, such as a reservation or a cost.
  statement: emptyAsNull(sized(tidyLine, 0, LIMITS.nameMax, 'name_length')),
  naReason: sized(tidyText, LIMITS.naReasonMin, LIMITS.naReasonMax, 'reason_length'),
  email: measured(tidyEmail, LIMITS.emailMax, 'email_format', 'email_length')
    .max(LIMITS.emailMax, { error: 'email_length', abort: true })
    .refine(
      (value) => emailAddress.safeParse(value).success && EMAIL_DOMAIN.test(value),
      'email_format',
    ),
  newPassword: sized(asTyped, LIMITS.passwordMin, LIMITS.passwordMax, 'password_length'),
  password: sized(asTyped, 1, LIMITS.passwordMax, 'required', 'password_length'),
  code: typedCode('required'),
  inviteCode: z
    .string('invite_code')
    .overwrite((codeOrLink) => /[?&]code=(\w+)/i.exec(codeOrLink)?.[1] ?? codeOrLink)
    .pipe(typedCode('invite_code')),
  timezone: measured(zoneSpelling, LIMITS.nameMax, 'timezone_unknown').min(1, 'timezone_unknown'),
  time: z.iso
    .datetime({ offset: true, error: 'time_format' })
    .transform((value) => new Date(value).toISOString()),
  sha256: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
  round: z.int32().min(1),
  sortOrder: z.int32(),
  role: z.enum(INVITABLE_ROLES, 'required'),
  priority: z.enum(PRIORITIES, 'required'),
  issueStatus: z.enum(ISSUE_STATUSES, 'required'),
  purpose: z.enum(Object.keys(PHOTO_PARENTS)),
  language: z.enum(LANGUAGES),
};

export const invalidField = (field, problem) =>
  new Refusal('invalid_input', `${field}: ${FIELD_PROBLEMS[problem] ?? problem}`);

export const parseInput = (schema, value) => {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw invalidField(path.join('.') || 'input', message);
};
