import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, LIMITS, MINUTE_MS } from '#core';
import { makeBackup } from '../../backup/makeBackup.js';
import { restoreBackup } from '../../backup/restoreBackup.js';
import { purgeExpired } from '../../upkeep/purge.js';
import * as story from '../../../tests/support/index.js';
import { makeFolder } from '../cli/command.js';
import { pageAt, startWithLink, statusesOf, visit, wrongPath } from './support.js';

const { makeLink, PASSWORD, refusalOf, times } = story;
const [OPEN, ENDED] = [200, 404].map((status) => [status, status]);

test('hosts alone hold a link, which needs an approval and ends when revoked or old', async (t) => {
  const { server, clock, team, checklist, turnover, link, ...people } = await startWithLink(t);
  const { owner, cohost, cleaner, inspector } = people;
  assert.match(link.token, /^[0-9a-f]{48}$/);
  assert.equal((await cohost.sync()).links[0].token, link.token);
  for (const client of [cleaner, inspector]) assert.deepEqual((await client.sync()).links, []);
  const { id: turnoverId } = await story.submittedTurnover(team, checklist);
  const early = await owner.attempt('link.create', { id: randomUUID(), turnoverId });
  assert.equal(early, 'turnover_not_approved');

  const second = await makeLink(owner, turnover);
  await cohost.perform('link.revoke', { id: link.id });
  assert.deepEqual(await statusesOf(server, link, turnover), ENDED);
  assert.equal(
    await owner.attempt('link.create', { id: link.id, turnoverId: turnover.id }),
    'id_taken',
  );
  const inBrowser = (path) => pageAt(server, path, { accept: 'text/html,*/*;q=0.8' });
  assert.match(await inBrowser(link.path), /This link does not work/);
  assert.equal(await inBrowser(link.path), await inBrowser(wrongPath()));
  for (const token of ['null', '%00', '%20']) {
    assert.deepEqual(refusalOf(await visit(server, `/shared/${token}`)), [404, 'not_found']);
  }

  clock.advance(LIMITS.linkDays * DAY_MS - 10 * MINUTE_MS);
  assert.deepEqual(await statusesOf(server, second, turnover), OPEN);
  clock.advance(10 * MINUTE_MS);
  assert.deepEqual(await statusesOf(server, second, turnover), ENDED);
});

test('a link shows nothing while its property or workspace is deleted, and is purged', async (t) => {
  const { server, clock, owner, workspaceId, turnover, link } = await startWithLink(t);
  const property = { id: turnover.propertyId };
  await owner.perform('workspace.delete', { name: 'Seaside Stays' });
  assert.deepEqual(await statusesOf(server, link, turnover), ENDED);
  await owner.perform('workspace.restore', {});
  await owner.perform('property.delete', property);
  assert.deepEqual(await statusesOf(server, link, turnover), ENDED);
  const another = { id: randomUUID(), turnoverId: turnover.id };
  assert.equal(await owner.attempt('link.create', another), 'property_deleted');
  await owner.perform('property.restore', property);
  assert.deepEqual(await statusesOf(server, link, turnover), OPEN);

  await owner.perform('property.delete', property);
  clock.advance((LIMITS.graceDays + 1) * DAY_MS);
  await purgeExpired(server.app);
  const { links, turnovers } = await story.readWorkspace(server, workspaceId);
  assert.deepEqual([links.length, turnovers.length], [0, 1]);
});

const DEPARTURES = {
  'is removed': ({ owner, cohost }) => owner.perform('member.remove', { id: cohost.memberId }),
  'becomes a cleaner': ({ owner, cohost }) =>
    owner.perform('member.setRole', { id: cohost.memberId, role: 'cleaner' }),
  'deletes their account': ({ cohost }) =>
    cohost.request('DELETE', '/account', { password: PASSWORD }),
};

for (const [what, depart] of Object.entries(DEPARTURES)) {
  test(`when a host ${what}, their links end and the others' stay`, async (t) => {
    const { server, team, owner, cohost, turnover, link } = await startWithLink(t);
    const theirs = await makeLink(cohost, turnover);
    await depart(team);
    assert.deepEqual(await statusesOf(server, theirs, turnover), ENDED);
    assert.deepEqual(await statusesOf(server, link, turnover), OPEN);
    const { links } = await owner.sync();
    assert.equal(links.find(({ id }) => id === theirs.id).revokedFor, 'host_left');
  });
}

test('a restore brings back no link that was revoked after the backup', async (t) => {
  const { server, owner, turnover, link } = await startWithLink(t);
  const backup = makeFolder();
  await makeBackup(server, backup);
  await owner.perform('link.revoke', { id: link.id });
  const later = await makeLink(owner, turnover);

  const storage = { dataDir: makeFolder() };
  await restoreBackup(storage, backup);
  const restored = await story.serverFor(t, storage);
  assert.deepEqual(await statusesOf(restored, link, turnover), ENDED);
  const host = await story.signIn(restored, owner);
  const payload = { id: later.id, turnoverId: turnover.id };
  assert.equal(await host.attempt('link.create', payload, { resent: true }), 'applied');
  assert.deepEqual(
    (await host.sync()).links.map(({ token, revokedFor }) => [token, revokedFor]),
    times(2, () => [null, 'restore']),
  );
  assert.deepEqual(await statusesOf(restored, await makeLink(host, turnover), turnover), OPEN);
});

test('views and wrong guesses are limited, without closing a link to anyone else', async (t) => {
  const { server, clock, owner, turnover, link } = await startWithLink(t, { trustProxy: true });
  const countRefused = async (count, pathOf) => {
    const replies = await Promise.all(times(count, () => visit(server, pathOf())));
    return replies.filter(({ status }) => status === 429).length;
  };
  assert.equal(await countRefused(LIMITS.attemptsPerAddress + 2, wrongPath), 2);
  assert.equal(await countRefused(LIMITS.linkPagesPerAddress + 3, () => link.path), 3);
  assert.match(await pageAt(server, link.path, { accept: 'text/html' }), /Try again in 15 min/);
  assert.equal((await visit(server, link.path, { 'x-forwarded-for': '192.0.2.7' })).status, 200);
  assert.deepEqual(await statusesOf(server, await makeLink(owner, turnover), turnover), OPEN);
  clock.advance(LIMITS.attemptWindowMinutes * MINUTE_MS);
  assert.deepEqual(await statusesOf(server, link, turnover), OPEN);

  const create = () => owner.op('link.create', { id: randomUUID(), turnoverId: turnover.id });
  const { results } = await owner.push(times(LIMITS.turnoverLinks - 1, create));
  assert.deepEqual(
    results.flatMap(({ error }) => error?.code ?? []),
    ['too_many_links'],
  );
});
