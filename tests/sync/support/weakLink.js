import { gzipSync } from 'node:zlib';
import pLimit from 'p-limit';
import { createWire } from './wire.js';

const HEADER_BYTES = 600;
/** As in Android's HTTP client. */
export const REQUESTS_PER_HOST = 5;
const TICK_MS = 20;

const bytesUp = ({ data }) =>
  data instanceof FormData ? data.get('file').size : (JSON.stringify(data)?.length ?? 0);

const bytesDown = ({ data }) =>
  typeof data === 'string' ? gzipSync(data).length : (data.length ?? JSON.stringify(data).length);

/**
 * Puts a phone behind a weak link, on the virtual clock. Its requests share `kbps` each way, five at
 * a time as on Android, and a body reports all its progress at once, as large buffers make it do.
 * Every `cutEveryMs` all requests are closed, and for `downMs` after that new ones are refused.
 *
 * Tests may change those fields. `hang(path)` silences the requests to that path for good, and new
 * ones until `mend()`. `log` lists each request as `{url, photoId, at, endedAt, outcome}`.
 */
export const weaken = ({ clock, transport }, shape) => {
  const open = new Set();
  const inTurn = pLimit(REQUESTS_PER_HOST);
  const passOn = transport.send;
  let [downUntil, hangingPath] = [0, null];
  const hangs = ({ url }) => hangingPath !== null && url.startsWith(hangingPath);

  const link = {
    roundTripMs: 300,
    downMs: 0,
    ...shape,
    log: [],
    uploads: () => link.log.filter(({ url }) => url === '/photos'),
    hang(path = '/') {
      hangingPath = path;
      for (const connection of open) if (hangs(connection)) connection.silence();
    },
    mend: () => void (hangingPath = null),
  };
  const [up, down] = [0, 1].map(() => createWire(clock, () => link.kbps, TICK_MS));

  const cut = () => {
    downUntil = clock.now() + link.downMs;
    for (const connection of open) connection.close('cut');
    clock.setTimeout(cut, link.downMs + link.cutEveryMs);
  };
  if (link.cutEveryMs) clock.setTimeout(cut, link.firstCutMs ?? link.cutEveryMs);

  const travel = async (request, connection) => {
    const step = (start) =>
      new Promise((resolve) => {
        if (!connection.isSilent) start((value) => void (connection.isSilent || resolve(value)));
      });
    const carry = (wire, bytes, onProgress) =>
      step((done) => {
        connection.flow = wire(() => (connection.flow.left > 0 ? onProgress?.() : done()));
        connection.flow.add(HEADER_BYTES + bytes);
      });
    const halfTrip = () => step((done) => clock.setTimeout(done, link.roundTripMs / 2));

    if (clock.now() < downUntil) return halfTrip().then(() => connection.close('refused'));
    request.onUploadProgress?.();
    await carry(up, bytesUp(request));
    await halfTrip();
    const response = await step((done) =>
      passOn(request).then(done, () => connection.close('cut')),
    );
    await halfTrip();
    await carry(down, bytesDown(response), request.onDownloadProgress);
    return response;
  };

  const connect = (request, entry) =>
    new Promise((resolve, reject) => {
      const end = (outcome) => {
        connection.silence();
        if (open.delete(connection)) Object.assign(entry, { outcome, endedAt: clock.now() });
      };
      const connection = {
        url: request.url,
        isSilent: hangs(request),
        silence() {
          connection.isSilent = true;
          connection.flow?.close();
        },
        close(outcome) {
          end(outcome);
          reject(new Error(outcome));
        },
      };
      open.add(connection);
      if (request.signal.aborted) return connection.close('aborted');
      request.signal.addEventListener('abort', () => connection.close('aborted'));
      clock.setTimeout(() => connection.close('timeout'), request.timeout);
      travel(request, connection).then((response) => {
        end('answered');
        resolve(response);
      });
    });

  transport.send = (request) => {
    const { url, data } = request;
    const entry = { url, photoId: data?.get?.('id'), at: clock.now() };
    link.log.push(entry);
    return inTurn(connect, request, entry);
  };
  return link;
};
