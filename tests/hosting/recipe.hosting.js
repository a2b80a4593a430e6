// The files in deploy/, with the real Caddy in front of the real server. This stands in for systemd:
// it runs each unit's command with the settings file.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { Agent, setGlobalDispatcher } from 'undici';
import { LIMITS } from '#core';
import { inRoot } from '../../scripts/lib/paths.js';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import { evidenceOf } from '../../server/test/evidence/support.js';
import * as story from '../support/index.js';
import { startCaddy } from './caddy.js';

const DEPLOY = inRoot('deploy');
const read = (name) => fs.readFileSync(join(DEPLOY, name), 'utf8');
const commandOf = (unit) => /^ExecStart=(.+)$/m.exec(read(unit))[1].split(' ');

const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

const followRecipe = async (t) => {
  const [PORT, httpsPort] = await Promise.all([freePort(), freePort()]);
  const fillIn = (name) =>
    read(name)
      .replace('clean.example.com', `127.0.0.1:${httpsPort}`)
      .replace(':3000 ', `:${PORT} `)
      .replaceAll(/\/var\/\S+/g, () => makeFolder());

  const bin = makeFolder();
  fs.symlinkSync(inRoot('server/cli/main.js'), join(bin, 'rental-checklist'));
  const PATH = [bin, DEPLOY, process.env.PATH].join(delimiter);
  const settings = { ...parseEnv(fillIn('rental-checklist.env')), PORT, PATH };

  const caddy = await startCaddy(fillIn('Caddyfile'), httpsPort);
  t.after(caddy.stop);
  const [program, ...args] = commandOf('rental-checklist.service');
  return {
    settings,
    serve: () => commandLine(program).serve(t, settings, args),
    connectFrom: (localAddress) =>
      setGlobalDispatcher(new Agent({ localAddress, connect: { ca: caddy.ca } })),
  };
};

test('the recipe', async (t) => {
  const { settings, serve, connectFrom } = await followRecipe(t);
  const site = { url: settings.PUBLIC_URL };
  const visitor = story.createClient(site);
  const server = await serve();
  connectFrom('127.0.0.1');
  const team = await story.createTeam(site, { roles: [] });
  const checklist = await story.createChecklist(team.owner);

  await t.test('after the host, only the invited can sign up', async () => {
    const email = 'carla@example.com';
    const invite = await story.invite(team.owner, email, 'cleaner');
    team.cleaner = await story.signUp(site, { email });
    Object.assign(team.cleaner, { workspaceId: team.workspaceId, memberId: invite.id });
    await team.cleaner.perform('member.accept', invite);
    await assert.rejects(story.signUp(site), { code: 'sign_up_closed' });
  });

  await t.test('the whole job works over HTTPS, with photos of the largest size', async () => {
    const { owner, cleaner } = team;
    await cleaner.sync();
    const waiting = cleaner.pull({ since: cleaner.replica.cursor, wait: LIMITS.pullWaitSeconds });
    const photoFor = async ({ id }) =>
      Buffer.concat([await story.drawPhoto(id)], LIMITS.photoBytes);
    const turnover = await story.approvedTurnover(team, checklist, { photoFor });
    assert.equal((await waiting).records.turnovers[0].id, turnover.id);

    const [photo] = turnover.photos;
    const { body, headers } = await owner.download(photo.id);
    assert.ok(body.equals(photo.bytes));
    assert.match(headers.get('strict-transport-security'), /^max-age=\d+/);
    // The server refuses this one before it has read the file.
    assert.deepEqual(story.refusalOf(await owner.upload(photo)), [403, 'forbidden']);

    const zip = join(makeFolder(), 'evidence.zip');
    fs.writeFileSync(zip, await evidenceOf(owner, turnover, 'evidence.zip'));
    assert.equal((await commandLine().run(['verify', zip])).code, 0);
  });

  await t.test("wrong passwords count against the visitor's true address", async () => {
    const guess = async (index) => {
      const account = { email: `${index}@example.com`, password: story.PASSWORD };
      const claim = { 'x-forwarded-for': `192.0.2.${index}` };
      return (await visitor.request('POST', '/auth/signin', account, claim)).status;
    };
    connectFrom('127.0.0.2');
    await Promise.all(story.times(LIMITS.attemptsPerAddress, guess));
    assert.equal(await guess(200), 429);
    connectFrom('127.0.0.1');
    assert.equal(await guess(201), 401);
  });

  await t.test('a request waits while the server restarts', async () => {
    assert.equal((await server.stop()).code, 0);
    const [health] = await Promise.all([visitor.request('GET', '/health'), serve()]);
    assert.equal(health.status, 200);
  });

  await t.test('the nightly backup deletes old ones only once it has finished', async () => {
    const { BACKUP_DIR, BACKUPS_KEPT } = settings;
    const earlier = story.times(Number(BACKUPS_KEPT), (year) => `${1980 + year}-01-01T033000Z`);
    const others = ['2020-01-01T033000Z', 'before-the-update'];
    for (const name of [...earlier, ...others]) fs.mkdirSync(join(BACKUP_DIR, name));
    for (const name of earlier) fs.writeFileSync(join(BACKUP_DIR, name, 'SHA256SUMS'), '');

    const [program, ...args] = commandOf('rental-checklist-backup.service');
    const backUp = (changes) => commandLine(program).run(args, { ...settings, ...changes });
    assert.equal((await backUp({ DATA_DIR: makeFolder() })).code, 1);
    assert.deepEqual(fs.readdirSync(BACKUP_DIR), [...earlier, ...others]);

    const { code, stdout } = await backUp();
    const [tonight] = /[\dT-]+Z$/m.exec(stdout);
    assert.equal(code, 0);
    assert.deepEqual(fs.readdirSync(BACKUP_DIR), [...earlier.slice(1), tonight, others[1]]);
    assert.equal((await commandLine().run(['restore', join(BACKUP_DIR, tonight)])).code, 0);
  });
});

test('systemd finds no fault in the units', (t) => {
  const units = fs.readdirSync(DEPLOY).filter((name) => /\.(service|timer)$/.test(name));
  const paths = units.map((name) => join(DEPLOY, name));
  const { error, status, stderr } = spawnSync('systemd-analyze', ['verify', ...paths]);
  if (error) return t.skip('needs systemd-analyze');
  assert.doesNotMatch(String(stderr), /rental-checklist/);
  assert.equal(status, 0);
});
