import assert from 'node:assert/strict';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, before, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { API_PATH, SETTINGS_MARK } from '../../web/paths.js';
import { makeFolder } from '../cli/command.js';
import { startTestServer } from '../../../tests/support/index.js';

const BUNDLE = '_expo/static/js/web/index-abc.js';
const webRoot = join(makeFolder(), 'web');
let server;

const get = (url, headers, { app } = server) => app.inject({ url, headers });

before(async () => {
  cpSync(new URL('../../../mobile/public', import.meta.url), webRoot, { recursive: true });
  mkdirSync(dirname(join(webRoot, BUNDLE)), { recursive: true });
  writeFileSync(join(webRoot, BUNDLE), 'start()');
  writeFileSync(join(webRoot, `${BUNDLE}.br`), brotliCompressSync('start()'));
  writeFileSync(join(webRoot, 'sw.js'), `precache("${SETTINGS_MARK}")`);
  writeFileSync(join(webRoot, '../secret.txt'), 'secret');
  server = await startTestServer({ webRoot });
});
after(() => server.close());

test("the app's paths get its page, which is never cached unchecked", async () => {
  for (const url of ['/', '/index.html', '/invite?code=A&email=a@example.com', '/accounts/1']) {
    const { body, headers } = await get(url);
    assert.match(body, /<div id="root">/, url);
    assert.equal(headers['cache-control'], 'no-cache');
  }
});

test('API paths and missing files never get the page', async () => {
  const urls = ['/sync', '/sync/nope?a=1', '/auth/signin', '/photos/a/b', '/gone.js', '/assets/a'];
  for (const url of urls) {
    const reply = await get(url);
    assert.deepEqual([reply.statusCode, reply.json().error.code], [404, 'not_found'], url);
    assert.doesNotMatch(reply.headers['cache-control'] ?? '', /immutable/);
  }
});

test('every route of the API is one that the service worker leaves alone', async () => {
  const paths = Object.keys((await get('/openapi.json')).json().paths);
  assert.ok(paths.includes('/sync/pull'));
  for (const path of paths) assert.match(path, API_PATH);
});

test('odd paths get a refusal, and no file outside the build', async () => {
  for (const url of ['/..%2fsecret.txt', '/assets/..%2f..%2fsecret.txt', '/a%00.js', '/assets/']) {
    const { statusCode } = await get(url);
    assert.ok(statusCode >= 400 && statusCode < 500, `${url}: ${statusCode}`);
  }
});

test('hashed files are precompressed and cached for good', async () => {
  const { headers } = await get(`/${BUNDLE}`, { 'accept-encoding': 'gzip, br' });
  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['cache-control'], /immutable/);
  assert.match(headers.vary, /accept-encoding/i);
  assert.equal((await get(`/${BUNDLE}`)).body, 'start()');
  assert.doesNotMatch((await get('/manifest.webmanifest')).headers['cache-control'], /immutable/);
});

test('the security policy allows no other host, and works over plain HTTP', async () => {
  const policy = (await get('/')).headers['content-security-policy'];
  assert.match(policy, /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /http|\*|upgrade-insecure-requests/);
});

test("a DSN reaches the page and its policy, and renews browsers' copy", async (t) => {
  const sentryDsn = 'https://key@sentry.example.com/1?a="><b>$&';
  const reporting = await startTestServer({ webRoot, sentryDsn });
  t.after(reporting.close);
  const { body, headers } = await get('/', {}, reporting);
  assert.equal(decodeURIComponent(/"sentry-dsn" content="(.*?)"/.exec(body)[1]), sentryDsn);
  assert.match(
    headers['content-security-policy'],
    /connect-src[^;]* https:\/\/sentry.example.com;/,
  );
  assert.notEqual((await get('/sw.js', {}, reporting)).body, (await get('/sw.js')).body);
});
