import { ERRORS } from '@rental-checklist/core';

/*
 * A report is rebuilt from an allow-list, never cleaned of known secrets: an error's message can
 * quote anything that a user typed.
 */

export const FAILED_OP = 'Sync op failed';

// Only the matched words are sent. JavaScript engines and our libraries make them from code alone.
const SAFE_MESSAGES = [
  /^Cannot (read|set) properties of (null|undefined)/,
  /^Cannot read property(?= ')/,
  /^Maximum (call stack size|update depth) exceeded/,
  /^Minified React error #\d+/,
  /^Request failed with status code \d+/,
  /^Network Error$/,
  /^timeout of \d+ms exceeded$/,
  /is not (a function|a constructor|iterable|defined)$/,
  /database or disk is full|database is locked|constraint failed/,
];
const SAFE_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
];
const SAFE_TAGS = ['op', 'code', 'attempts'];

// A line of a message can parse as a frame, and so can the page's address with its invite code.
const BUNDLE = /\/((?:index|main|worker|gestureParts)[\w.-]*\.(?:js|bundle|jsbundle))$/;

const pick = (object, keys) => object && Object.fromEntries(keys.map((key) => [key, object[key]]));

const identifier = (value) => (/^[\w.$]{1,60}$/.test(value ?? '') ? value : undefined);

const bundleOf = (address = '') => {
  const [, name] = BUNDLE.exec(address.split(/[?#]/)[0]) ?? [];
  return name && `app:///${name}`;
};

const safeMessage = (message = '') =>
  SAFE_MESSAGES.map((pattern) => pattern.exec(message)?.[0]).find(Boolean) ?? '(message withheld)';

const safeFrame = ({ filename, function: name, lineno, colno }) =>
  bundleOf(filename)
    ? { filename: bundleOf(filename), function: identifier(name), lineno, colno, in_app: true }
    : [];

const safeException = ({ type, value, mechanism, stacktrace }) => ({
  type: identifier(type) ?? 'Error',
  value: safeMessage(value),
  mechanism: pick(mechanism, ['type', 'handled']),
  stacktrace: stacktrace?.frames && { frames: stacktrace.frames.flatMap(safeFrame) },
});

// What ties a bundle to its source map.
const safeImage = ({ type, debug_id, code_file }) =>
  bundleOf(code_file) ? { type, debug_id, code_file: bundleOf(code_file) } : [];

export const filterReport = (event, hint) => {
  const code = hint?.originalException?.code;
  const given = { ...(Object.keys(ERRORS).includes(code) && { code }), ...event.tags };
  const tags = Object.fromEntries(SAFE_TAGS.map((tag) => [tag, identifier(given[tag])]));
  return {
    ...pick(event, SAFE_FIELDS),
    sdk: { ...pick(event.sdk, ['name', 'version']), settings: { infer_ip: 'never' } },
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['model']),
    },
    tags,
    ...(event.message === FAILED_OP
      ? { message: FAILED_OP, fingerprint: [FAILED_OP, `${tags.op}`, `${tags.code}`] }
      : {
          exception: { values: (event.exception?.values ?? []).map(safeException) },
          debug_meta: { images: (event.debug_meta?.images ?? []).flatMap(safeImage) },
        }),
  };
};
