import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE_MS, SECOND_MS } from '#core';
import { shootInForm } from './formShot.js';
import { backlogOn, photoOf, USUAL_BYTES, usualPhotos } from './support/backlog.js';
import { wireMs } from './support/wire.js';
import { onPath } from './support/world.js';

const MEGABYTE = 1_000_000;

const assertWithin = (value, limit) => assert.ok(value <= limit, `${value} is over ${limit}`);
const outcomesOf = (link) => link.uploads().map(({ outcome }) => outcome);

for (const [shape, count, limit] of [
  [{ kbps: 150, cutEveryMs: 25 * SECOND_MS }, 8, 1.3],
  [{ kbps: 1000 }, 20, 1.12],
  [{ kbps: 400, roundTripMs: 700 }, 10, 1.12],
  [{ kbps: 2500, roundTripMs: 120 }, 20, 1.12],
]) {
  test(`on ${JSON.stringify(shape)}, photos arrive within ${limit}× their wire time`, async (t) => {
    const { first, all } = await (await backlogOn(t, shape, usualPhotos(count))).drain();
    assertWithin(first, 2);
    assertWithin(all, limit);
  });
}

test('any link that can carry one photo between cuts empties the queue with no tap', async (t) => {
  const links = fc.record({
    kbps: fc.constantFrom(20, 50, 150, 400, 1000),
    roundTripMs: fc.integer({ min: 50, max: 600 }),
    spareMs: fc.integer({ min: 4000, max: 9000 }),
    downMs: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 40_000 })),
    firstCutMs: fc.integer({ min: 0, max: 5000 }),
  });
  const empties = async ({ spareMs, ...shape }) => {
    const cutEveryMs = 1.15 * wireMs(USUAL_BYTES, shape.kbps) + spareMs;
    const { phone, link, drain } = await backlogOn(t, { ...shape, cutEveryMs }, usualPhotos(4));
    await drain();
    assertWithin(outcomesOf(link).filter((outcome) => outcome === 'cut').length, 5);
    assert.deepEqual(phone.failedOps, []);
  };
  await fc.assert(fc.asyncProperty(links, empties), { seed: 26, numRuns: 8, endOnFailure: true });
});

test('cuts use no retries and cause no rest while photos keep arriving', async (t) => {
  const shape = { kbps: 150, cutEveryMs: 12 * SECOND_MS };
  const { phone, link, drain } = await backlogOn(t, shape, usualPhotos(12));
  let everFailing = false;
  phone.engine.store.subscribe(() => (everFailing ||= phone.status().sendFailing));
  await drain();
  assert.equal(everFailing, false);
  const uploads = link.uploads();
  assert.equal(uploads.length, 12 + 11);
  assertWithin(Math.max(...uploads.slice(1).map(({ at }, i) => at - uploads[i].endedAt)), 0);
});

test('a photo too large for the time between cuts lets the others go', async (t) => {
  const shape = { kbps: 150, cutEveryMs: 25 * SECOND_MS, downMs: 3 * SECOND_MS };
  const { world, phone, photos } = await backlogOn(t, shape, [MEGABYTE, ...usualPhotos(4)]);
  await world.pass(3 * MINUTE_MS);
  await world.assertArrived(photos.slice(1));
  assert.equal(phone.status().pendingPhotos, 1);
});

test('a fast link turns weak mid-queue: photos go one by one again', async (t) => {
  const shape = { kbps: 20_000, roundTripMs: 40, cutEveryMs: 25 * SECOND_MS };
  const { world, phone, link, drain } = await backlogOn(t, shape, usualPhotos(12));
  await world.finish(phone.until(({ sync }) => sync.pendingPhotos <= 8));
  link.kbps = 150;
  const weakSince = world.clock.now();
  await drain();
  assertWithin(world.clock.now() - weakSince, 5 * shape.cutEveryMs);
});

for (const [kbps, bytes] of [
  [20, USUAL_BYTES],
  [50, USUAL_BYTES],
  [20, MEGABYTE],
  [150, MEGABYTE],
]) {
  test(`${bytes} bytes at ${kbps} kbit/s are slow and not stalled`, async (t) => {
    const { link, drain } = await backlogOn(t, { kbps }, [bytes, bytes]);
    assertWithin((await drain()).all, 1.12);
    assert.deepEqual(outcomesOf(link), ['answered', 'answered']);
  });
}

for (const kbps of [20, 150, 1000]) {
  test(`Send now and the foreground spare uploads that move at ${kbps} kbit/s`, async (t) => {
    const { world, phone, link } = await backlogOn(t, { kbps }, usualPhotos(3));
    for (let tap = 0; tap < 100 && !phone.isDrained(); tap += 1) {
      await world.pass(wireMs(USUAL_BYTES, kbps) / 7);
      if (tap % 2) phone.setInFront(true);
      else phone.actions.syncNow();
    }
    assert.deepEqual(outcomesOf(link), ['answered', 'answered', 'answered']);
  });
}

test('photos crawl where small requests are quick: patience grows until they arrive', async (t) => {
  const { phone, link, drain } = await backlogOn(t, { kbps: 5000 }, usualPhotos(5));
  phone.transport.fault = onPath('/photos', { replyDelayMs: 40 * SECOND_MS });
  await drain();
  const outcomes = outcomesOf(link);
  assert.equal(outcomes.indexOf('answered'), outcomes.length - 5);
});

for (const [name, path] of [
  ['the link hangs', '/'],
  ['only uploads hang', '/photos'],
]) {
  /** From the end of the hang until an upload starts that then arrives. */
  const msUntilMoving = async (t, { kbps, seconds, sendNow }) => {
    const { world, phone, link, arrivals, drain } = await backlogOn(t, { kbps }, usualPhotos(4));
    await world.finish(phone.until(({ sync }) => sync.pendingPhotos === 3));
    link.hang(path);
    await world.pass(seconds * SECOND_MS);
    const { online, sendFailing } = phone.status();
    assert.ok(seconds < 50 || !online || sendFailing, 'The banner says nothing of it.');
    link.mend();
    const mendedAt = world.clock.now();
    if (sendNow) phone.actions.syncNow();
    await drain();
    return arrivals()[1].at - mendedAt;
  };

  test(`${name}: photos move again within 30 s of its end`, async (t) => {
    for (const [kbps, seconds] of [
      [150, 11],
      [150, 50],
      [1000, 16],
      [1000, 140],
    ]) {
      assertWithin(await msUntilMoving(t, { kbps, seconds }), 30 * SECOND_MS);
    }
  });

  test(`${name}: Send now starts them again at once`, async (t) => {
    for (const [kbps, seconds] of [
      [150, 20],
      [1000, 10],
      [1000, 100],
    ]) {
      assertWithin(await msUntilMoving(t, { kbps, seconds, sendNow: true }), 2 * SECOND_MS);
    }
  });
}

test("an issue goes past the photos' bytes, and its photo ahead of the backlog", async (t) => {
  const { world, phone, arrivals, drain } = await backlogOn(t, { kbps: 150 }, usualPhotos(6));
  await world.pass(5 * SECOND_MS);
  const { id: turnoverId } = world.turnover;
  const issue = { id: phone.newId(), propertyId: world.checklist.propertyId, turnoverId };
  const photoId = await shootInForm(phone, { turnoverId }, await photoOf(USUAL_BYTES));
  await phone.actions.saveForm({
    before: [['issue.save', { ...issue, title: 'Water leak', priority: 'urgent' }]],
    photoIds: [photoId],
    place: { issueId: issue.id },
  });
  await world.pass(SECOND_MS);
  assert.deepEqual((await world.serverRow('issues', issue.id)).photoIds, [photoId]);
  await drain();
  assert.equal(arrivals()[1].photoId, photoId);
});
