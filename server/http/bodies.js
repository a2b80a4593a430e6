import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import { ensure, LIMITS, Refusal } from '#core';
import { noteVisit, turns } from '../turns.js';
import { holdTurn } from './holdTurn.js';

// Twice the push of an ordinary turnover.
const LARGE_BYTES = 64 * 1024;

const senderOf = (request) => request.user?.id ?? request.ip;

const mayBeLarge = (headers) =>
  headers['content-length'] > LARGE_BYTES || 'transfer-encoding' in headers;

const [QUOTE, ESCAPE, COMMA, LIST, OBJECT] = Buffer.from('"\\,[{');

// Parsing costs by the value, not by the byte: 2 MB of `{},` would take a quarter of a second.
const hasTooManyValues = (json) => {
  let values = 0;
  let inText = false;
  for (let index = 0; index < json.length && values <= LIMITS.jsonValues; index += 1) {
    const byte = json[index];
    if (byte === QUOTE) inText = !inText;
    else if (byte === ESCAPE) index += 1;
    else if (!inText && (byte === COMMA || byte === LIST || byte === OBJECT)) values += 1;
  }
  return values > LIMITS.jsonValues;
};

const ensureFewValues = (request, json) => {
  if (!hasTooManyValues(json)) return;
  throw new Refusal(
    request.routeOptions.config.tooManyValues ?? 'request_too_large',
    `A request holds at most ${LIMITS.jsonValues} values, and a push ${LIMITS.pushOps} ops.`,
  );
};

/** Sets `request.arrivedAt`. A large body stays with its sender until its turn to be read. */
export const readBodiesInTurn = (app) => {
  app.decorateRequest('arrivedAt', 0).decorateRequest('onAnswer', null);
  app.addHook('preParsing', async (request, reply) => {
    const { headers, routeOptions } = request;
    request.arrivedAt = app.now();
    noteVisit(senderOf(request));
    if (!mayBeLarge(headers)) return;
    const parties = [senderOf(request)];
    if (routeOptions.config.form && /^multipart\//i.test(headers['content-type'])) {
      await holdTurn(turns.uploads, parties, reply);
    } else {
      // The body stays in memory until it is answered, even if its sender has left.
      const alsoUntil = new Promise((resolve) => (request.onAnswer = resolve));
      await holdTurn(turns.largeBodies, parties, reply, { alsoUntil });
    }
  });
  app.addHook('onSend', (request, _reply, _payload, done) => {
    request.onAnswer?.();
    done();
  });

  const parseJson = promisify(app.getDefaultJsonParser('remove', 'remove'));
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (request, bytes) => {
    if (bytes.length === 0) return undefined;
    const parse = async (rest) => {
      ensure(isUtf8(bytes), 'malformed_request');
      ensureFewValues(request, bytes);
      await rest?.();
      const text = String(bytes);
      await rest?.();
      const body = await parseJson(request, text);
      await rest?.();
      return body;
    };
    return bytes.length > LARGE_BYTES ? turns.longWork([senderOf(request)], parse) : parse();
  });
  // Some clients give an empty POST this type.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async () => undefined,
  );
};
