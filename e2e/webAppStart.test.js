import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam, invite, signUp } from '../tests/support/index.js';
import { button, field, phoneOf, text } from './hostSteps.js';
import { phoneFor, reloadInGerman } from './runSteps.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Mobile Safari/604.1';
const ANDROID = 'Mozilla/5.0 (Linux; Android 10; K) Mobile';
const OFFER = 'Add the app to your Home Screen';

let world;
let owner;
before(async () => {
  world = await startWorld();
  ({ owner } = await createTeam(world.server, { roles: [] }));
  await createChecklist(owner, { references: false });
});
after(() => world.close());

const OBSTACLES = {
  'fault 31: a private window': {
    title: 'A private window cannot keep your photos',
    script: () => {
      navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'UnknownError'));
    },
  },
  'a browser without navigator.storage': {
    title: 'This browser cannot store photos offline',
    script: () => delete Navigator.prototype.storage,
  },
};

for (const [name, { title, script }] of Object.entries(OBSTACLES)) {
  test(`${name} is told so before anyone signs in`, async (t) => {
    const { page } = await phoneFor(t, world);
    await page.addInitScript(script);
    await page.goto('/');
    await text(page, title).waitFor();
    assert.equal(await button(page, 'Sign in').count(), 0);
    await checkScreen(page, title);
  });
}

test('Retry starts the app once its storage can be opened', async (t) => {
  const { page, context } = await phoneOf(t, world, owner);
  await text(page, 'Casa Azul').waitFor();
  await page.goto('/health');
  const other = await context.newPage();
  await other.goto('/health');
  const writer = await other.evaluateHandle(async () => {
    const root = await navigator.storage.getDirectory();
    const { value: file } = await (await root.getDirectoryHandle('expo-sqlite')).values().next();
    const take = () => file.createWritable({ keepExistingData: true }).catch(take);
    return take();
  });
  await page.goto('/');
  await text(page, 'The app cannot open its storage').waitFor();
  await checkScreen(page, 'storage-error');
  await writer.evaluate((held) => held.abort());
  await button(page, 'Retry').click();
  await text(page, 'Casa Azul').waitFor();
});

const acceptInviteOn = async (t, options) => {
  const account = await signUp(world.server);
  const { code } = await invite(owner, account.email, 'cohost');
  const { page } = await phoneFor(t, world, options);
  await signIn(page, account);
  await field(page, 'Invite code').fill(code);
  await button(page, 'Accept invite').click();
  await text(page, OFFER).waitFor();
  return page;
};

test('an iPhone is offered the Home Screen after the invite, but not while work is unsent', async (t) => {
  const page = await acceptInviteOn(t, { userAgent: IPHONE });
  await page.getByText('You will sign in again there.').waitFor();
  await checkScreen(page, 'install-ios');

  world.server.faults.fail(503, { path: '/sync/push' });
  t.after(world.server.faults.clear);
  await button(page, 'Add property').click();
  await field(page, 'Name').fill('Loft');
  await button(page, 'Save').click();
  await button(page, 'Edit checklist').waitFor();
  await page.goBack();
  await text(page, 'Casa Azul').waitFor();
  assert.equal(await text(page, OFFER).count(), 0);

  world.server.faults.clear();
  await page.setViewportSize({ width: 320, height: 568 });
  await reloadInGerman(page);
  await page.getByText('Dort melden Sie sich erneut an.').waitFor();
  await checkScreen(page, 'install-ios-de');
});

test('Android is offered the browser’s own prompt where there is one, and only once', async (t) => {
  const page = await acceptInviteOn(t, { userAgent: ANDROID });
  await page.getByText('In the browser’s menu').waitFor();
  await page.evaluate(() => {
    const prompt = async () => (window.prompted = true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await checkScreen(page, 'install-prompt');
  await button(page, 'Install').click();
  assert.equal(await page.evaluate(() => window.prompted), true);
  await page.reload();
  await text(page, 'Casa Azul').waitFor();
  assert.equal(await text(page, OFFER).count(), 0);
});
