import { ERRORS } from '@rental-checklist/core';

/*
 * A report is rebuilt from an allow-list, never cleaned of known secrets: an error's message can
 * quote anything that a user typed.
 */

// Sentences that JavaScript engines and our libraries make from code alone.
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
const SAFE_TAGS = ['op', 'code', 'attempts'];
const IDENTIFIER = /^[\w.$]{1,60}$/;

const pick = (object, keys) => object && Object.fromEntries(keys.map((key) => [key, object[key]]));

const identifier = (value) => (IDENTIFIER.test(value ?? '') ? value : undefined);

const safeMessage = (message = '') =>
  SAFE_MESSAGES.map((pattern) => message.match(pattern)?.[0]).find(Boolean) ?? '(message withheld)';

// Only frames in the app's own bundles. A line of a message can parse as a frame, and so can the
// page's address with its invite code.
const BUNDLE = /[\w.-]+\.(js|bundle|jsbundle)$/;
const safeFrames = (frames) =>
  frames.flatMap(({ filename = '', function: name, lineno, colno }) => {
    const bundle = filename.split(/[?#]/)[0].match(BUNDLE)?.[0];
    if (!bundle || !lineno) return [];
    return {
      filename: `app:///${bundle}`,
      function: identifier(name),
      lineno,
      colno,
      in_app: true,
    };
  });

const safeException = ({ type, value, mechanism, stacktrace }) => ({
  type: identifier(type) ?? 'Error',
  value: safeMessage(value),
  mechanism: pick(mechanism, ['type', 'handled']),
  stacktrace: stacktrace?.frames && { frames: safeFrames(stacktrace.frames) },
});

export const FAILED_OP = 'Sync op failed';

export const filterReport = (event, hint) => {
  const thrownCode = hint?.originalException?.code;
  const tags = { ...(Object.hasOwn(ERRORS, thrownCode) && { code: thrownCode }), ...event.tags };
  const isFailedOp = event.message === FAILED_OP;
  return {
    ...pick(event, [
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
    ]),
    sdk: { ...pick(event.sdk, ['name', 'version']), settings: { infer_ip: 'never' } },
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['family', 'model', 'free_storage', 'free_memory']),
    },
    tags: Object.fromEntries(SAFE_TAGS.map((tag) => [tag, identifier(tags[tag])])),
    ...(isFailedOp
      ? { message: FAILED_OP, fingerprint: [FAILED_OP, '{{ tags.op }}', '{{ tags.code }}'] }
      : { exception: { values: (event.exception?.values ?? []).map(safeException) } }),
  };
};
