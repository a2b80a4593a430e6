import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, SECOND_MS } from '#core';
import { notSentQuery } from '../../mobile/src/queries/notSent.js';
import { watchQuery } from '../../mobile/src/sync/database/liveQuery.js';
import { htmlPage } from '../sync/support/network.js';
import { cleanerAtWork, goOffline, goOnline } from '../sync/support/world.js';

const cardsOn = (phone) =>
  new Promise((resolve, reject) => {
    const session = phone.engine.session();
    const memberIds = phone.account().memberships.map(({ member }) => member.id);
    const query = (db) => notSentQuery(db, { memberIds }, session);
    const unwatch = watchQuery(session.vault.db, query, ({ data, error }) => {
      unwatch();
      if (error) reject(error);
      else resolve(data);
    });
  });

const outline = ({ workspace, property, lines }) => [
  workspace,
  property,
  ...lines.map(({ op, about }) => `${op} ${about.item ?? about.issue ?? ''}`.trim()),
];

const TURNOVER = [
  'Seaside Stays',
  'Casa Azul',
  'photo.add Towels folded',
  'photo.add Sink clean',
  'turnover.submit',
];

const finishedOffline = async (t) => {
  const story = await cleanerAtWork(t);
  goOffline(story.phone);
  await story.world.runTurnover(story.phone);
  return story;
};

test('a turnover and an issue are a card each, and one refusal alerts once', async (t) => {
  const { world, cleaner, phone } = await finishedOffline(t);
  const [{ propertyId }] = await phone.find('turnovers');
  const id = randomUUID();
  await phone.actions.perform('issue.save', { id, propertyId, title: 'Leak' });
  await phone.actions.perform('issue.save', { id, note: 'Under the sink.' });
  await world.pass(SECOND_MS);
  const cards = [TURNOVER, ['Seaside Stays', 'Casa Azul', 'issue.save Leak']];
  assert.deepEqual((await cardsOn(phone)).underWay.map(outline), cards);

  await world.team.owner.perform('member.remove', { id: cleaner.memberId });
  goOnline(phone);
  await world.pass(10 * SECOND_MS);
  const { stuck, underWay } = await cardsOn(phone);
  assert.deepEqual([stuck.map(outline), underWay], [cards, []]);
  const { title, note } = stuck[1].lines[0].payload;
  assert.deepEqual([title, note], ['Leak', 'Under the sink.']);
  assert.equal(phone.alerts.filter(({ kind }) => kind === 'refused').length, 1);
});

test('a lost photo shares no card, and so no Discard, with one that will still be sent', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const [gone, slow] = await world.runTurnover(phone);
  phone.folder().remove(`${gone.id}.jpg`);
  phone.transport.fault = ({ data }) => data?.get?.('id') === slow.id && { answer: htmlPage(500) };
  await world.pass(HOUR_MS);
  const { stuck } = await cardsOn(phone);
  assert.deepEqual(
    stuck.map(({ entries }) => entries.map(({ id, state }) => [id, state])),
    [[[gone.id, 'lost']], [[slow.id, 'failed']]],
  );
});

test('work that 0.1.0 stored without names gets them from the rows', async (t) => {
  const { phone } = await finishedOffline(t);
  await phone.engine
    .session()
    .vault.db.write((sql) => sql.run(`UPDATE outbox SET about = '{"creates":true}'`));
  assert.deepEqual((await cardsOn(phone)).underWay.map(outline), [TURNOVER]);
});
