import { CANCEL } from 'redux-saga';
import { MINUTE_MS, RELEASE, replies, SECOND_MS } from '@rental-checklist/core';
import { SyncError } from '../utils/syncError.js';
import { createLanes } from './link/lanes.js';
import { NoAnswer } from './link/noAnswer.js';
import { createWatchdog } from './link/watchdog.js';
import { parsePullReply } from './pullReply.js';

const TIMEOUT_MS = 30 * SECOND_MS;
// The server's own limit. Within it, the watchdog tells a slow transfer from a dead one.
const TRANSFER_TIMEOUT_MS = 10 * MINUTE_MS;
// How late the answer to a waiting pull may be.
const LATE_MS = 5 * SECOND_MS;

const isPassing = (status) => status === 408 || status === 429 || status >= 500;

/** Undefined for a body that `read` cannot make sense of, such as a proxy's page. */
const ifReadable = (read) => {
  try {
    return read();
  } catch {
    return undefined;
  }
};

const refusalIn = ({ data }, responseType) => {
  const body = responseType === 'arraybuffer' ? new TextDecoder().decode(data) : data;
  return replies.refusal.parse(responseType ? JSON.parse(body) : body).error;
};

const parsedBy = (schema) => (response) => schema.parse(response.data);
// A Wi-Fi login page also answers 200.
const noContent = ({ headers }) => !/html/.test(headers['content-type'] ?? '');
const imageBytes = ({ headers, data }) =>
  /^image\//.test(headers['content-type']) && data.byteLength > 0 && new Uint8Array(data);

const abortable = (start) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  return Object.assign(start(controller.signal, abort), { [CANCEL]: abort });
};

/**
 * The routes of one server. A call resolves to a checked reply or throws a SyncError, and a saga
 * that is cancelled aborts its call. Pushes, pulls and photos need the `clock`.
 */
export const createApi = ({ transport, clock, serverUrl, ...session }) => {
  const { isConnected, readToken, onUnauthorized } = session;
  const authorization = async () =>
    readToken ? { Authorization: `Bearer ${await readToken()}` } : {};

  const exchange = async (request, readReply) => {
    const headers = { ...request.headers, ...(await authorization()) };
    const response = await transport
      .send({ baseURL: serverUrl, timeout: TIMEOUT_MS, ...request, headers })
      .catch((cause) => {
        throw new NoAnswer(isConnected() ? 'server_unreachable' : 'offline', { cause });
      });
    const succeeded = response.status >= 200 && response.status < 300;
    const reply = succeeded && ifReadable(() => readReply(response));
    if (reply) return reply;

    const refusal = !succeeded && ifReadable(() => refusalIn(response, request.responseType));
    if (!refusal) throw new SyncError('server_unreachable');
    const expired = response.status === 401 && refusal.code === 'unauthorized';
    if (expired) onUnauthorized?.();
    throw new SyncError(refusal.code, { final: !expired && !isPassing(response.status) });
  };

  const call = (request, readReply) =>
    abortable((signal) => exchange({ ...request, signal }, readReply));

  const post = (url, data, readReply) => call({ method: 'POST', url, data }, readReply);

  /** A call that is safe to repeat, and may take as long as it keeps moving. */
  const transfer = ({ bytes, patienceMs, ...request }, readReply) =>
    abortable((signal, abort) =>
      watchdog.guard({ bytes, patienceMs, abort }, (onProgress) => {
        const progress = { onUploadProgress: onProgress, onDownloadProgress: onProgress };
        return exchange(
          { ...request, ...progress, signal, timeout: TRANSFER_TIMEOUT_MS },
          readReply,
        );
      }),
    );

  const push = (data, bytes) =>
    transfer({ method: 'POST', url: '/sync/push', data, bytes }, parsedBy(replies.push));

  // A push of no ops changes nothing, and every release reads all of it before it answers.
  const watchdog = createWatchdog(clock, (bytes) =>
    push({ sentAt: new Date(clock.now()).toISOString(), ops: [], padding: ' '.repeat(bytes) }),
  );

  return {
    lanes: createLanes(clock),
    hurry: watchdog.hurry,

    signUp: (data) => post('/auth/signup', data, parsedBy(replies.signedIn)),
    signIn: (data) => post('/auth/signin', data, parsedBy(replies.signedIn)),
    resetPassword: (data) => post('/auth/reset', data, parsedBy(replies.signedIn)),
    changePassword: (data) => post('/auth/password', data, noContent),
    signOut: () => post('/auth/signout', {}, noContent),
    deleteAccount: (data) => call({ method: 'DELETE', url: '/account', data }, noContent),
    renameAccount: (data) =>
      call({ method: 'PATCH', url: '/account', data }, parsedBy(replies.account)),
    findInvite: (data) => post('/invites/find', data, parsedBy(replies.invite)),

    push: (data) => push(data, JSON.stringify(data).length),

    pull: ({ since, wait, limit }) =>
      transfer(
        {
          method: 'GET',
          url: '/sync/pull',
          params: { release: RELEASE, limit, ...(since && { since }), ...(wait && { wait }) },
          responseType: 'text',
          ...(wait && { patienceMs: wait * SECOND_MS + LATE_MS }),
        },
        (response) => parsePullReply(response.data),
      ),

    /** `file` is what the platform's FormData takes: a Blob, or `{uri, name, type}` on a phone. */
    upload({ id, capturedAt, resent, file, bytes, patienceMs }) {
      const data = new FormData();
      data.append('id', id);
      data.append('capturedAt', capturedAt);
      if (resent) data.append('resent', 'true');
      data.append('file', file);
      const headers = { 'Content-Type': 'multipart/form-data' };
      return transfer(
        { method: 'POST', url: '/photos', data, headers, bytes, patienceMs },
        parsedBy(replies.upload),
      );
    },

    download: (photoId, size) =>
      transfer(
        {
          method: 'GET',
          url: `/photos/${photoId}`,
          params: size === 'thumb' ? { size } : {},
          responseType: 'arraybuffer',
        },
        imageBytes,
      ),

    verify: (turnoverId) =>
      call({ method: 'GET', url: `/turnovers/${turnoverId}/verify` }, parsedBy(replies.verify)),

    requestFor: async (path) => ({ url: serverUrl + path, headers: await authorization() }),
  };
};
