// The web app as it leaves the front: system notifications and the screen lock.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam, scheduleTurnover } from '../tests/support/index.js';
import { button, eventually, field, phoneOf, tab, text } from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld({ cachesApp: true, wholeBrowser: true })));
after(() => world.close());

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

// The strictest of each phone browser: Android's Chrome has no constructor, and Safari wants taps.
const actLikeAPhone = () => {
  if (!window.isSecureContext) return;
  const duringTap = () => window.event?.type === 'click';
  window.Notification = class {
    static permission = 'default';
    static async requestPermission() {
      return (this.permission = duringTap() ? 'granted' : 'denied');
    }
    constructor() {
      throw new TypeError('Illegal constructor.');
    }
  };

  let trusted = false;
  window.locks = new Set();
  document.addEventListener('visibilitychange', () => document.hidden && window.locks.clear());
  navigator.wakeLock.request = async () => {
    trusted ||= duringTap();
    if (!trusted || document.hidden) throw new DOMException('Not now.', 'NotAllowedError');
    const lock = { release: async () => window.locks.delete(lock) };
    window.locks.add(lock);
    return lock;
  };
};

const strictPhoneOf = async (t, client, path) => {
  const phone = await phoneOf(t, world, client);
  await phone.context.grantPermissions(['camera', 'notifications']);
  await phone.context.addInitScript(actLikeAPhone);
  await phone.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await phone.page.goto(path);
  return phone;
};

// Only a real tap lets a worker focus or open a window, so those calls are recorded instead.
const tapNotification = (worker) =>
  worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    return new Promise((resolve) => {
      self.WindowClient.prototype.focus = function () {
        resolve(`focus ${new URL(this.url).pathname}`);
      };
      self.clients.openWindow = (path) => resolve(`open ${path}`);
      const tap = new self.NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(Object.assign(tap, { waitUntil: () => {} }));
    });
  });

test('fault 30: the service worker shows a notification, and a tap opens its subject', async (t) => {
  const { owner, cleaner } = await createTeam(world.server);
  const { propertyId } = await createChecklist(owner, { references: false });
  const { page, context } = await strictPhoneOf(t, cleaner, '/');
  const [worker] = context.serviceWorkers();
  const inTray = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title, body }) => `${title}: ${body}`),
    );
  const assignUnseen = async (title) => {
    await setHidden(page, true);
    const assigneeId = cleaner.memberId;
    await owner.perform('issue.save', { id: randomUUID(), propertyId, title, assigneeId });
    await eventually(inTray, [`Issue assigned to you: ${title}`]);
  };
  const showsIssue = (where, title) => eventually(() => field(where, 'Title').inputValue(), title);

  await tab(page, 'Inbox').click();
  await text(page, 'Notifications are off').waitFor();
  await checkScreen(page, 'inbox-offer');
  await button(page, 'Turn on notifications').click();
  await text(page, 'Notifications are off').waitFor({ state: 'hidden' });

  const spareTab = await context.newPage();
  await spareTab.goto('/settings');
  await assignUnseen('Tap drips');
  assert.equal(await tapNotification(worker), 'focus /');
  await showsIssue(page, 'Tap drips');
  await spareTab.close();

  await assignUnseen('Bulb gone');
  await page.close();
  assert.equal(await tapNotification(worker), 'open /');
  const opened = await context.newPage();
  await opened.goto('/');
  await showsIssue(opened, 'Bulb gone');
});

test('the screen stays on while photos are going, also after a visit to another app', async (t) => {
  const team = await createTeam(world.server);
  const checklist = await createChecklist(team.owner, { rooms: { Hall: ['Floor mopped'] } });
  const { id } = await scheduleTurnover(team, checklist);
  const { page, context } = await strictPhoneOf(t, team.cleaner, `/run/${id}`);
  const locks = () => page.evaluate(() => window.locks.size);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await context.route('**/photos', (route) => held.then(() => route.continue()));

  for (const name of ['Take photos', 'Take photo', 'Finish', 'Finish and send']) {
    await button(page, name).click();
  }
  await page.getByText('1 photo left to upload. Keep the app open').waitFor();
  await checkScreen(page, 'run-sending');
  await eventually(locks, 1);
  await setHidden(page, true);
  await setHidden(page, false);
  await eventually(locks, 1);

  letThrough();
  await text(page, 'Sent for review').waitFor();
  await eventually(locks, 0);
  await button(page, 'Turn on notifications').waitFor();
  await checkScreen(page, 'run-sent-offer');
});
