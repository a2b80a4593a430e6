import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam } from '../tests/support/index.js';
import { button, eventually, field, goBack, onServer, phoneOf, text } from './hostSteps.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

const PLAIN_HOST = 'plain.test';

let world;
let owner;
before(async () => {
  world = await startWorld({
    cachesApp: true,
    wholeBrowser: true,
    browserArgs: [`--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`, '--no-proxy-server'],
  });
  ({ owner } = await createTeam(world.server, { roles: [] }));
  await createChecklist(owner, { references: false });
});
after(() => world.close());

const newPage = async (t) => {
  const { context, page } = await world.newPhone();
  t.after(() => context.close());
  return page;
};

const cachedForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('it can be added to a home screen, asks to keep its storage, and calls no other host', async (t) => {
  const page = await newPage(t);
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await signIn(page, owner);
  await cachedForOffline(page);

  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  const obstacles = installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito');
  assert.deepEqual(obstacles, []);
  assert.equal(await page.evaluate(() => window.askedToPersist), true);
  assert.deepEqual([...origins], [world.server.url]);
});

test('with the server gone it still starts, and API paths are not answered from the cache', async (t) => {
  const { context, page } = await phoneOf(t, world, owner);
  await text(page, 'Casa Azul').waitFor();
  await cachedForOffline(page);
  assert.deepEqual(await (await page.goto('/health')).json(), { status: 'ok' });

  // Playwright's offline switch does not reach the service worker's own requests.
  world.server.faults.fail(503);
  t.after(world.server.faults.clear);
  await context.setOffline(true);
  await page.goto('/');
  await text(page, 'Casa Azul').waitFor();
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
});

test('a second tab explains itself, and starts once the first has closed', async (t) => {
  const { context, page: first } = await phoneOf(t, world, owner);
  await text(first, 'Casa Azul').waitFor();
  const second = await context.newPage();
  await second.goto('/');
  await text(second, 'The app is open in another tab').waitFor();
  await checkScreen(second, 'second-tab');
  await first.close();
  await text(second, 'Casa Azul').waitFor();
});

test('over plain HTTP it explains that it needs HTTPS', async (t) => {
  const page = await newPage(t);
  await page.goto(world.server.url.replace('127.0.0.1', PLAIN_HOST));
  await text(page, 'This address needs HTTPS').waitFor();
  await checkScreen(page, 'needs-https');
});

test('a new version waits until the user takes it', async (t) => {
  const { page } = await phoneOf(t, world, owner);
  await cachedForOffline(page);
  await button(page, 'Add property').click();
  await field(page, 'Name').fill('Half typed');

  const edit = (name, from, to) => {
    const file = join(world.webRoot, name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
  };
  edit('index.html', '<body>', '<body data-version="2">');
  edit('sw.js', '%SETTINGS%', '2%SETTINGS%');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  await eventually(() => page.evaluate(isWaiting), true);
  assert.equal(await field(page, 'Name').inputValue(), 'Half typed');

  await goBack(page);
  await button(page.getByRole('dialog'), 'Discard').click();
  await button(page, 'Update now').click();
  await page.locator('body[data-version="2"]').getByText('Casa Azul').waitFor();
});

test('Sentry hears of errors and failed ops, nothing private, and is not missed', async (t) => {
  const received = [];
  const sentry = createServer(async (request, response) => {
    const { url, headers } = request;
    received.push({ url, headers, body: await readText(request) });
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  const stopSentry = () => sentry.close().closeAllConnections();
  t.after(stopSentry);
  const reports = () => received.map(({ body }) => JSON.parse(body.split('\n')[2]));

  const own = await startWorld({
    cachesApp: true,
    sentryDsn: `http://key@127.0.0.1:${sentry.address().port}/1`,
  });
  t.after(own.close);
  const accounts = { cohost: { email: 'secret@example.com', displayName: 'Secret Name' } };
  const team = await createTeam(own.server, { name: 'Secret Stays', roles: ['cohost'], accounts });
  const { context, page } = await own.newPhone();
  const tokens = new Set();
  page.on('request', (request) => tokens.add(request.headers().authorization?.split(' ')[1]));
  await signIn(page, team.cohost);

  const addProperty = async (name) => {
    await button(page, 'Add property').click();
    await field(page, 'Name').fill(name);
    await field(page, 'Address note').fill('12 Secret Street');
    await button(page, 'Save').click();
    await field(page, 'Address note').waitFor({ state: 'hidden' });
  };
  const setRole = (role) =>
    team.owner.perform('member.setRole', { id: team.cohost.memberId, role });

  await button(page, 'Add property').waitFor();
  own.server.faults.fail(503, { path: '/sync' });
  await context.setOffline(true);
  await addProperty('Secret Villa');
  own.server.faults.clear();
  await setRole('cleaner');
  await context.setOffline(false);
  await eventually(
    () => reports().map(({ tags }) => `${tags.op} ${tags.code}`),
    ['property.save forbidden'],
  );

  const throwInPage = async () => {
    const thrown = page.waitForEvent('pageerror');
    await page.evaluate(() => {
      history.replaceState(null, '', '?code=SECRETCODE');
      console.error('Secret log');
      setTimeout(() => {
        throw new RangeError(`Secret text ${Math.random()}`);
      });
    });
    await thrown;
    assert.match(own.pageErrors.pop(), /Secret text/);
  };
  await throwInPage();
  await eventually(() => reports()[1]?.exception.values[0].type, 'RangeError');

  const everything = JSON.stringify(received);
  assert.doesNotMatch(everything, /secret|blob:|data:image/i);
  tokens.delete(undefined);
  assert.equal(tokens.size, 1);
  for (const secret of [...tokens, team.cohost.password, team.cohost.user.id]) {
    assert.ok(!everything.includes(secret));
  }
  assert.ok(!JSON.stringify(reports()).includes(new URL(own.server.url).host));

  stopSentry();
  await throwInPage();
  await setRole('cohost');
  await page.goto('/');
  await addProperty('Made without Sentry');
  await onServer(team.owner, ({ properties }) => properties.length, 1);
});
