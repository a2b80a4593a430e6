import { CANCEL } from 'redux-saga';
import { MINUTE_MS, RELEASE, replies, SECOND_MS } from '@rental-checklist/core';
import { SyncError } from '../utils/syncError.js';
import { parsePullReply } from './pullReply.js';

const TIMEOUT_MS = 30 * SECOND_MS;
// Android's timeout covers the whole call, and a photo may crawl over a weak signal.
const PHOTO_TIMEOUT_MS = 3 * MINUTE_MS;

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

/**
 * The routes of one server. A call resolves to a checked reply or throws a SyncError, and a saga
 * that is cancelled aborts its call.
 */
export const createApi = ({ transport, serverUrl, isConnected, readToken, onUnauthorized }) => {
  const authorization = async () =>
    readToken ? { Authorization: `Bearer ${await readToken()}` } : {};

  const exchange = async (request, readReply) => {
    const headers = { ...request.headers, ...(await authorization()) };
    const response = await transport
      .send({ baseURL: serverUrl, timeout: TIMEOUT_MS, ...request, headers })
      .catch((cause) => {
        throw new SyncError(isConnected() ? 'server_unreachable' : 'offline', { cause });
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

  const call = (request, readReply) => {
    const controller = new AbortController();
    const reply = exchange({ ...request, signal: controller.signal }, readReply);
    return Object.assign(reply, { [CANCEL]: () => controller.abort() });
  };

  const post = (url, data, readReply) => call({ method: 'POST', url, data }, readReply);

  return {
    signUp: (data) => post('/auth/signup', data, parsedBy(replies.signedIn)),
    signIn: (data) => post('/auth/signin', data, parsedBy(replies.signedIn)),
    resetPassword: (data) => post('/auth/reset', data, parsedBy(replies.signedIn)),
    changePassword: (data) => post('/auth/password', data, noContent),
    signOut: () => post('/auth/signout', {}, noContent),
    deleteAccount: (data) => call({ method: 'DELETE', url: '/account', data }, noContent),

    push: (data) => post('/sync/push', data, parsedBy(replies.push)),

    pull: (since, wait = 0) =>
      call(
        {
          method: 'GET',
          url: '/sync/pull',
          params: { release: RELEASE, ...(since && { since }), ...(wait && { wait }) },
          responseType: 'text',
          timeout: TIMEOUT_MS + wait * SECOND_MS,
        },
        (response) => parsePullReply(response.data),
      ),

    /** `file` is what the platform's FormData takes: a Blob, or `{uri, name, type}` on a phone. */
    upload({ id, capturedAt, resent, file }) {
      const data = new FormData();
      data.append('id', id);
      data.append('capturedAt', capturedAt);
      if (resent) data.append('resent', 'true');
      data.append('file', file);
      const headers = { 'Content-Type': 'multipart/form-data' };
      return call(
        { method: 'POST', url: '/photos', data, headers, timeout: PHOTO_TIMEOUT_MS },
        parsedBy(replies.upload),
      );
    },

    download: (photoId, size) =>
      call(
        {
          method: 'GET',
          url: `/photos/${photoId}`,
          params: size === 'thumb' ? { size } : {},
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        },
        imageBytes,
      ),

    verify: (turnoverId) =>
      call({ method: 'GET', url: `/turnovers/${turnoverId}/verify` }, parsedBy(replies.verify)),

    requestFor: async (path) => ({ url: serverUrl + path, headers: await authorization() }),

    evidenceRequest: async (turnoverId, format, language) => ({
      url: `${serverUrl}/turnovers/${turnoverId}/evidence.${format}?lang=${language}`,
      headers: await authorization(),
    }),
  };
};
