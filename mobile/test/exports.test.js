// Exports on their way to the share sheet, from a server that sends each piece when the test says.
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate/browser';
import { Provider } from 'react-redux';
import ShareSheet from '../src/components/evidence/ShareSheet';
import { engine, store } from '../src/store';
import { shareExport, sharePhotosWithText } from '../src/store/sharing';
import { signInCleaner } from './cleaner';
import { disk } from './device/disk';
import { system } from './device/system';
import './steps';

signInCleaner();

const server = createServer();
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { api } = engine.session();
  const { requestFor } = api;
  const url = `http://127.0.0.1:${server.address().port}`;
  api.requestFor = async (path) => ({ ...(await requestFor(path)), url: url + path });
});
afterAll(() => server.close());
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  shareAsync.mockClear();
});

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
// `waitFor` would move the clock on while real sockets are at work.
const until = async (isDone) => {
  while (!isDone()) await act(nextTurn);
};
const sees = (words) => until(() => screen.queryByText(words));
const copies = (format) => readdirSync(join(disk.cache, 'shared', format));
const sharedText = async () => {
  await until(() => shareAsync.mock.lastCall);
  return readFileSync(disk.pathOf(shareAsync.mock.lastCall[0]), 'latin1');
};

/** The server's end of the request that `cause` leads to. */
const replyTo = async (cause) => {
  const [[, reply]] = await Promise.all([once(server, 'request'), cause()]);
  return reply;
};

const turnover = {
  id: 'one',
  propertyNameSnapshot: 'Casa',
  dueAt: '2027-01-06T12:00:00Z',
  timezoneSnapshot: 'UTC',
  sealedAt: '2027-01-06T15:00:00Z',
};
const evidence = { sealed: true, seal: { state: 'sealed' }, photos: [], rooms: [] };
const tapReport = () =>
  replyTo(() => {
    const sheet = <ShareSheet {...{ turnover, evidence }} />;
    render(<Provider store={store}>{sheet}</Provider>);
    fireEvent.press(screen.getByRole('button', { name: 'Full report (PDF)' }));
  });

const PIECE = 'x'.repeat(100_000);
const STALLED = 'The download has stalled';

const cutAfterPiece = async (reply) => {
  await pass(1);
  reply.write(PIECE);
  await sees('Downloading: 0.1 MB');
  reply.destroy();
};

test('a late and slow export arrives whole, with the screen on, and says when it stalls', async () => {
  const reply = await tapReport();
  for (const megabytes of [0.1, 0.2, 0.3, 0.4, 0.5]) {
    await pass(50);
    expect(screen.getByText(STALLED)).toBeOnTheScreen();
    reply.write(PIECE);
    await sees(`Downloading: ${megabytes} MB`);
  }
  expect(system.screenStaysOn()).toBe(true);
  reply.write('%%E');
  reply.end('OF\n');
  expect(await sharedText()).toBe(`${PIECE.repeat(5)}%%EOF\n`);
  expect(system.screenStaysOn()).toBe(false);
});

test('one that is cut off starts again with no tap', async () => {
  await cutAfterPiece(await tapReport());
  await sees(STALLED);
  (await replyTo(() => pass(2))).end('whole %%EOF');
  expect(await sharedText()).toBe('whole %%EOF');
});

test('one that is always cut off says so, and leaves nothing behind', async () => {
  await cutAfterPiece(await tapReport());
  for (const seconds of [2, 4, 8]) {
    await sees(STALLED);
    await cutAfterPiece(await replyTo(() => pass(seconds)));
  }
  await sees(/^The download keeps breaking off/);
  expect([copies('pdf'), shareAsync.mock.calls, system.screenStaysOn()]).toEqual([[], [], false]);
});

test('a minute without an answer ends it, and so does closing the sheet', async () => {
  await tapReport();
  await pass(60);
  await sees('The server cannot be reached.');
  screen.unmount();

  const reply = await tapReport();
  screen.unmount();
  await once(reply, 'close');
  expect([copies('pdf'), shareAsync.mock.calls]).toEqual([[], []]);
});

const shareJpeg = async (answer, options) => {
  const file = { path: '/any', format: 'jpg', fileName: 'one.jpg', onProgress: () => {} };
  server.once('request', (request, reply) => answer(reply, request));
  await shareExport({ ...file, signal: new AbortController().signal, ...options });
};
const wholeJpeg = (reply) => reply.end(Buffer.from([0xff, 0xd8, 0xff, 0xd9]));

test('any path and query can be shared, and only the latest copy of a format is kept', async () => {
  await shareJpeg(wholeJpeg);
  const answer = jest.fn(wholeJpeg);
  const query = { note: 'Zoë & co #1', cost: 0, empty: '', none: null };
  await shareJpeg(answer, { path: '/photos/1/captioned', query, fileName: 'two.jpg' });
  const { url, headers } = answer.mock.lastCall[1];
  expect(url).toBe('/photos/1/captioned?note=Zo%C3%AB+%26+co+%231&cost=0');
  expect(headers.authorization).toMatch(/^Bearer ./);
  expect(copies('jpg')).toEqual(['two.jpg']);
});

test('one that ends behind another app is offered on return', async () => {
  system.setAppState('background');
  const onProgress = jest.fn();
  const sharing = shareJpeg(wholeJpeg, { onProgress });
  await until(() => onProgress.mock.lastCall?.[0].state === 'complete');
  expect(shareAsync).not.toHaveBeenCalled();
  system.setAppState('active');
  await sharing;
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

const refusal = JSON.stringify({ error: { code: 'not_found', message: 'Not found.' } });

test.each([
  ['a refusal', 'not_found', (reply) => reply.writeHead(404).end(refusal)],
  ['a proxy’s 404', 'server_unreachable', (reply) => reply.writeHead(404).end('<h1>Oops</h1>')],
  ['a Wi-Fi login page', 'server_unreachable', (reply) => reply.end('<h1>Log in</h1>')],
  ['a full phone', 'device_full', (reply) => reply.end(PIECE)],
])('%s is told as %s, and nothing is shared', async (_, code, answer) => {
  const room = jest.replaceProperty(disk, 'freeBytes', 100);
  await expect(shareJpeg(answer)).rejects.toMatchObject({ code });
  room.restore();
  expect([copies('jpg'), shareAsync.mock.calls]).toEqual([[], []]);
});

test('a ZIP that is made on the phone keeps its text', async () => {
  await sharePhotosWithText([], 'Spiegel gesprungen – 5 €', 'notes.zip');
  const files = unzipSync(new Uint8Array(readFileSync(disk.pathOf(shareAsync.mock.lastCall[0]))));
  expect(strFromU8(files['notes.txt'])).toBe('Spiegel gesprungen – 5 €');
});
