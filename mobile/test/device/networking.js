// The native module under React Native's own XMLHttpRequest and FormData, as strict as a phone's.
import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import { disk } from './disk';
import { radio, request } from './http';

const BOUNDARY = 'native-boundary';

const encodePart = ({ headers, string, uri }) => {
  if (string === undefined && !uri) throw new Error('Unrecognized FormData part.');
  if (uri && !headers['content-type']) {
    throw new Error('Binary FormData part needs a content-type header.');
  }
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = uri ? readFileSync(disk.pathOf(uri)) : string;
  return [`--${BOUNDARY}\r\n`, ...head, '\r\n', content, '\r\n'];
};

const encodeBody = (headers, data) => {
  const { string, formData, ...other } = convertRequestBody(data) ?? {};
  if (Object.keys(other).length > 0) throw new Error('Unsupported request body.');
  if (!formData) return { headers, body: string };
  // Android builds the body with the type that the app set; iOS replaces that type.
  const type = (Platform.OS === 'android' && headers['content-type']) || 'multipart/form-data';
  if (!type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  const pieces = [...formData.flatMap(encodePart), `--${BOUNDARY}--\r\n`];
  return {
    headers: { ...headers, 'content-type': `${type}; boundary=${BOUNDARY}` },
    body: Buffer.concat(pieces.map((piece) => Buffer.from(piece))),
  };
};

const events = new EventEmitter().setMaxListeners(0);
const running = new Map();
let lastId = 0;

export const nativeNetworking = {
  addListener(type, listener) {
    events.on(type, listener);
    return { remove: () => events.off(type, listener) };
  },

  async sendRequest(method, name, url, headers, data, responseType, incremental, timeout, started) {
    const id = (lastId += 1);
    running.set(id, new AbortController());
    radio.requests.push({ method, url, timeout, parts: data?.getParts?.() });
    started(id);
    try {
      const { signal } = running.get(id);
      const reply = await request({ url, method, signal, ...encodeBody(headers, data) });
      const text = reply.body.toString(responseType === 'base64' ? 'base64' : 'utf8');
      events.emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
      events.emit('didReceiveNetworkData', [id, text]);
      events.emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      await null;
      events.emit('didCompleteNetworkResponse', [id, error.message, false]);
    } finally {
      running.delete(id);
    }
  },

  abortRequest: (id) => running.get(id)?.abort(),
};
