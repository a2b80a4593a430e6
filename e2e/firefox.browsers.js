import { test } from 'node:test';
import { serverFor } from '../tests/support/index.js';
import { coreJourney } from './journey.js';
import { launch } from './support/webDriver/firefox.js';
import { openPhone } from './support/webDriver/phone.js';
import { copyBuild } from './support/world.js';

const { folder, webRoot } = copyBuild();
const newPhone = (t, preferences) =>
  openPhone(t, folder, (profile) => launch(profile, preferences));

test('Firefox: a turnover outlasts a stopped server and a restart, and is approved', (t) =>
  coreJourney(t, { name: 'firefox', folder, webRoot, newPhone }));

test('Firefox: with cookies blocked, the app names that as the cause', async (t) => {
  const phone = await newPhone(t, { 'network.cookie.cookieBehavior': 2 });
  await phone.visit((await serverFor(t, { webRoot })).url);
  await phone.sees('This browser blocks cookies and site data');
});

test('Firefox, fault 31: a private window is told so before anyone signs in', async (t) => {
  const phone = await newPhone(t, { 'browser.privatebrowsing.autostart': true });
  await phone.visit((await serverFor(t, { webRoot })).url);
  await phone.sees('A private window cannot keep your photos');
});
