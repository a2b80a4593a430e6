import assert from 'node:assert/strict';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { sha256Of, startTestServer } from '../tests/support/index.js';
import { onServer } from './hostSteps.js';
import { isBlank, planTurnover, stateOf } from './runSteps.js';

// Steps for a phone from `support/webDriver/phone.js`.

export const signIn = async (phone, server, { email, password }) => {
  await phone.visit(server.url);
  await phone.type('E-mail', email);
  await phone.type('Password', password);
  await phone.tap('Sign in');
  await phone.sees('Casa Azul');
};

/** Plans a turnover of two items, and opens it on the cleaner's phone. */
export const startRun = async (phone, server) => {
  const story = await planTurnover(server, { rooms: { Hall: ['Keys in box', 'Floor swept'] } });
  await signIn(phone, server, story.cleaner);
  await phone.tap('Casa Azul');
  await phone.sees('Ready offline');
  return story;
};

/** Shoot, stop the server, restart the browser, shoot, finish, reconnect, approve. */
export const coreJourney = async (t, { name, folder, webRoot, newPhone }) => {
  const options = { webRoot, dataDir: mkdtempSync(join(folder, 'data-')) };
  let server = await startTestServer(options);
  t.after(() => server.close());
  const phone = await newPhone(t);
  const { owner, turnover } = await startRun(phone, server);
  await phone.until(() => Boolean(navigator.serviceWorker.controller));

  // The first photo has to outlast the restart on the phone alone.
  server.faults.fail(503, { path: '/photos' });
  await phone.tap('Take photos');
  await phone.tap('Take photo');
  await phone.sees('1/2');
  await phone.screenshot(`${name}-camera`);
  await server.close();

  await phone.restart();
  await phone.visit(server.url);
  await phone.tap('Casa Azul');
  await phone.sees('1 of 2 done');
  await phone.tap('Take photos');
  await phone.tap('Take photo');
  await phone.tap('Finish');
  await phone.tap('Finish and send');
  await phone.sees('Waiting to upload');
  await phone.screenshot(`${name}-waiting`);

  const offlineUntil = new Date().toISOString();
  server = await startTestServer({ ...options, port: Number(new URL(server.url).port) });
  await phone.sees('Sent for review');
  const photos = (await owner.sync()).photos.filter((photo) => photo.turnoverId === turnover.id);
  assert.equal(photos.length, 2);
  for (const photo of photos) {
    const { body } = await owner.download(photo.id);
    assert.equal(sha256Of(body), photo.sha256);
    assert.deepEqual([photo.width, photo.height], [1600, 1200]);
    assert.ok(photo.capturedAt < offlineUntil && offlineUntil < photo.uploadedAt);
    assert.equal(await isBlank(body), false);
  }

  const host = await newPhone(t);
  await signIn(host, server, owner);
  await host.tap('Casa Azul');
  await host.until(() =>
    [...document.images].some((one) => one.naturalWidth && /Keys in box/.test(one.alt)),
  );
  await host.screenshot(`${name}-review`);
  await host.tap('Approve');
  await host.tap('Approve and seal');
  await onServer(owner, stateOf, 'approved');
};
