import assert from 'node:assert/strict';
import { once } from 'node:events';
import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { createClient, PASSWORD, signIn, signUp } from '../../../tests/support/index.js';
import { commandLine, makeFolder } from './command.js';

const { run, serve } = commandLine();

const assertOneLine = ({ code, stderr }, pattern) => {
  assert.equal(code, 1);
  assert.match(stderr, pattern);
  assert.equal(stderr.trimEnd().split('\n').length, 1);
};

const listenOnAnyPort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: server.address().port };
};

test('--help names every command and --version the version', async () => {
  const { stdout } = await run(['--help'], { PORT: 'settings are not read' });
  for (const name of 'serve backup restore verify new-key reset-password DATA_DIR'.split(' ')) {
    assert.match(stdout, new RegExp(`^  ${name}`, 'm'));
  }
  const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
  assert.equal((await run(['--version'])).stdout, `${version}\n`);
});

test('a bad setting gets one line', async () => {
  assertOneLine(await run(['serve'], { PORT: 'eighty' }), /^PORT must be/);
  assertOneLine(await run(['serve'], { DATABASE_URL: 'mysql://x' }), /^DATABASE_URL must/);
});

test('a taken port gets one line', async (t) => {
  const { server, port } = await listenOnAnyPort();
  t.after(() => server.close());
  assertOneLine(await run(['serve'], { PORT: port }), new RegExp(`^Port ${port} is taken`));
});

test('a data folder that cannot be used gets one line', async () => {
  const folder = makeFolder();
  writeFileSync(join(folder, 'database.sqlite'), 'Not a database. '.repeat(100));
  assertOneLine(await run(['serve'], { DATA_DIR: folder }), /not a database.*DATA_DIR/);
  const underFile = join(folder, 'database.sqlite', 'data');
  assertOneLine(await run(['serve'], { DATA_DIR: underFile }), /file is in the way.*DATA_DIR/);
});

test('a read-only folder gets one line', { skip: process.getuid() === 0 }, async () => {
  const folder = makeFolder();
  chmodSync(folder, 0o500);
  assertOneLine(await run(['serve'], { DATA_DIR: folder }), /permission denied.*DATA_DIR/);
});

test('an unreachable database gets one line, without its password', async () => {
  const { server, port } = await listenOnAnyPort();
  await once(server.close(), 'close');
  const result = await run(['serve'], { DATABASE_URL: `postgres://a:hunter2@127.0.0.1:${port}/b` });
  assertOneLine(result, /DATABASE_URL.*ECONNREFUSED/);
  assert.doesNotMatch(result.stderr, /hunter2/);
});

test('a database that never answers gets one line', async (t) => {
  const { server, port } = await listenOnAnyPort();
  t.after(() => server.close());
  const result = await run(['serve'], { DATABASE_URL: `postgres://a:b@127.0.0.1:${port}/c` });
  assertOneLine(result, /DATABASE_URL: timeout expired/);
});

test("data goes to the user's own folder, closed to others", async (t) => {
  const HOME = makeFolder();
  await serve(t, { HOME });
  const dataDir = join(HOME, '.local/share/rental-checklist');
  const names = readdirSync(dataDir);
  assert.ok(names.includes('database.sqlite') && names.includes('evidence-key.pem'));
  for (const name of ['.', ...names]) assert.equal(statSync(join(dataDir, name)).mode & 0o77, 0);
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal} lets open requests finish, and waits for no idle connection`, async (t) => {
    const server = await serve(t);
    const { email } = await signUp(server);
    const idle = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
    t.after(() => idle.destroy());

    // The server answers "continue" once it has begun on the request.
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const open = request(`${server.url}/auth/signin`, { method: 'POST', headers });
    await once(open, 'continue');
    const stopped = server.stop(signal);
    const isUp = () =>
      fetch(`${server.url}/health`).then(
        (reply) => reply.ok,
        () => false,
      );
    while (await isUp());
    // Under npm, one Ctrl-C arrives twice.
    server.stop(signal);

    open.end(JSON.stringify({ email, password: PASSWORD }));
    const [response] = await once(open, 'response');
    response.resume();
    assert.equal(response.statusCode, 200);
    assert.equal((await stopped).code, 0);
  });
}

test('reset-password prints a code that sets a new password', async (t) => {
  const settings = { DATA_DIR: makeFolder() };
  assertOneLine(await run(['reset-password', 'a@example.com'], settings), /has no database/);
  assert.deepEqual(readdirSync(settings.DATA_DIR), []);

  const server = await serve(t, settings);
  const { email } = await signUp(server);
  assertOneLine(await run(['reset-password', 'a@example.com'], settings), /^No account has/);

  const [, code] = /: (\S+)\n/.exec((await run(['reset-password', email], settings)).stdout);
  const newPassword = 'a new password';
  await createClient(server).request('POST', '/auth/reset', { email, code, newPassword });
  assert.ok((await signIn(server, { email, password: newPassword })).token);
});
