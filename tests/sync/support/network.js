import { SECOND_MS } from '#core';
import { hasChanges } from '../../../mobile/src/sync/pull.js';
import { serializePage } from '../../../server/sync/page.js';

const BOUNDARY = 'a-boundary-that-no-photo-holds';

const encodeForm = async (form, alterFile = (bytes) => bytes) => {
  const parts = [];
  for (const [name, value] of form) {
    const isFile = typeof value !== 'string';
    const file = isFile ? `; filename="${value.name}"\r\nContent-Type: ${value.type}` : '';
    parts.push(
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${file}\r\n\r\n`,
      isFile ? alterFile(Buffer.from(await value.arrayBuffer())) : value,
      '\r\n',
    );
  }
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
};

/** Hands an axios request to the server in this process, and gives an axios response. */
export const inject = async (app, request, alterFile) => {
  const { method, url, params: { wait, ...query } = {}, headers, data, responseType } = request;
  const isForm = data instanceof FormData;
  const response = await app.inject({
    method,
    url,
    query,
    headers: isForm
      ? { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` }
      : headers,
    payload: isForm ? await encodeForm(data, alterFile) : data,
  });
  return {
    status: response.statusCode,
    headers: response.headers,
    data: responseType === 'arraybuffer' ? response.rawPayload : response.json(),
  };
};

// Tests read and alter a reply as data. A device that asks for text gets it as the server writes it.
const asText = (data) => {
  if (typeof data === 'string') return data;
  if (!data.records) return JSON.stringify(data);
  const lists = Object.entries(data.records).map(([table, rows]) => [table, rows.map(asText)]);
  return serializePage({ ...data, records: Object.fromEntries(lists) });
};

export const htmlPage = (status) => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<h1>Accept the terms to use this Wi-Fi</h1>',
});

/**
 * The way from devices to `app` on a virtual clock. A pull's `wait` is kept here, on that clock,
 * and the server is asked again after each of its writes.
 *
 * Set a link's `fault` to `(request) => plan`, where a plan may have:
 * - `reset`: no connection; `vanish`: the request goes nowhere; `answer`: a proxy's response
 * - `loseReply`; `repeatAfterMs`: the request also arrives a second time
 * - `alterFile(bytes)`, `alterReply(data)`; `delayMs`, `replyDelayMs`
 */
export const createNetwork = (clock) => {
  const waiting = new Set();
  // Empty pages that still stand, by token and cursor.
  const emptyPages = new Map();

  const network = {
    app: null,
    latency: () => 20,
    /** Every exchange that reached the server, as `{request, response}`. */
    log: [],
    beforeServe: null,
    afterServe: null,

    attach(app) {
      network.app = app;
      app.wakeUps.publish = async () => network.wakePulls();
      network.wakePulls();
    },

    wakePulls() {
      emptyPages.clear();
      for (const ask of waiting) clock.setTimeout(ask, 1);
      waiting.clear();
    },
  };

  const serve = async (request, alterFile) => {
    const key =
      request.url === '/sync/pull' && request.headers.Authorization + request.params.since;
    const standing = emptyPages.get(key);
    if (standing) {
      const serverTime = new Date(clock.now()).toISOString();
      return { ...standing, data: { ...standing.data, serverTime } };
    }
    await network.beforeServe?.(request);
    const response = await inject(network.app, request, alterFile);
    network.log.push({ request, response });
    if (key && response.status === 200 && !response.data.more) {
      const nothing = { records: {}, removed: {}, resetWorkspaces: [], restored: false };
      const empty = { ...response, data: { ...response.data, ...nothing } };
      emptyPages.set(request.headers.Authorization + response.data.cursor, empty);
    }
    await network.afterServe?.(request, response);
    return response;
  };

  const isEmptyPage = ({ status, data }) =>
    status === 200 && !data.more && !hasChanges({ ...data, unread: {} });

  const send = (link, request) =>
    new Promise((resolve, reject) => {
      const plan = link.fault?.(request) ?? {};
      const fail = (message) => () => reject(new Error(message));
      const later = (work, extraMs = 0) => clock.setTimeout(work, network.latency() + extraMs);
      const timeout = clock.setTimeout(fail('timeout'), request.timeout);
      request.signal.addEventListener('abort', fail('canceled'));
      if (plan.reset) return void later(fail('Network Error'));
      if (plan.vanish) return;

      const reply = (response) =>
        later(() => {
          const { reset, vanish } = link.fault?.(request) ?? {};
          if (vanish) return;
          clock.clearTimeout(timeout);
          if (plan.loseReply || reset) return reject(new Error('Network Error'));
          const data = plan.alterReply ? plan.alterReply(response.data) : response.data;
          resolve({ ...response, data: request.responseType === 'text' ? asText(data) : data });
        }, plan.replyDelayMs);
      if (plan.answer) return void reply(plan.answer);

      let waitIsOver = !request.params?.wait;
      const ask = async () => {
        if (!waitIsOver && request.signal.aborted) return;
        const response = await serve(request, plan.alterFile);
        if (!waitIsOver && isEmptyPage(response)) waiting.add(ask);
        else reply(response);
      };
      later(ask, plan.delayMs);
      if (plan.repeatAfterMs) later(() => serve(request), plan.repeatAfterMs);
      if (waitIsOver) return;
      clock.setTimeout(() => {
        waitIsOver = true;
        return waiting.delete(ask) && !request.signal.aborted && ask();
      }, request.params.wait * SECOND_MS);
    });

  /** One device's transport. `sent` lists what it tried, with the time. */
  network.link = () => {
    const link = {
      fault: null,
      sent: [],
      send(request) {
        link.sent.push({ ...request, at: clock.now() });
        return send(link, request);
      },
    };
    return link;
  };
  return network;
};
