import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#core';
import * as story from '../../tests/support/index.js';
import { photoOf, planFor } from './checklists.js';

export const HISTORY_MS = 10 * DAY_MS;
export const PASSWORD = 'demo-password';

export const ACCOUNTS = Object.fromEntries(
  Object.entries({
    owner: 'Olivia Marsh',
    cohost: 'Hugo Reis',
    cleaner: 'Carla Mendes',
    inspector: 'Inês Duarte',
  }).map(([role, displayName]) => [
    role,
    { email: `${role}@example.com`, password: PASSWORD, displayName },
  ]),
);

const TOWELS = 'Towels folded';
const SOFA = 'Sofa and table';

/**
 * Plays ten days of a small rental business through the API, and ends at the present.
 * `clock` is the server's, set back by HISTORY_MS.
 */
export const seedDemo = async (url, clock) => {
  const travelTo = (msAgo) => clock.advance(Date.now() - msAgo - clock.now());
  const team = await story.createTeam(
    { url, now: clock.now },
    { name: 'Seaside Stays', roles: ['cohost', 'cleaner', 'inspector'], accounts: ACCOUNTS },
  );
  const { owner, cleaner, inspector } = team;

  const addProperty = (name, rooms) =>
    story.createChecklist(owner, { name, rooms, photoFor: (item) => photoOf(item) });

  const schedule = (checklist) => {
    const dueAt = new Date(Math.ceil(clock.now() / HOUR_MS + 5) * HOUR_MS).toISOString();
    return story.scheduleTurnover(team, checklist, { dueAt });
  };

  const clean = async (
    checklist,
    { count = Infinity, stained = [], offlineMs = 0, onArrival } = {},
  ) => {
    const turnover = await schedule(checklist);
    const { id, round, items } = turnover;
    await cleaner.perform('turnover.open', { id, round });
    await onArrival?.(turnover);
    const held = [];
    for (const item of items.slice(0, count)) {
      clock.advance(7.3 * MINUTE_MS);
      const bytes = await photoOf(item, stained.includes(item.title));
      const target = { turnoverItemId: item.id };
      const photo = await story.addPhoto(cleaner, target, { bytes, upload: !offlineMs });
      await cleaner.perform('turnoverItem.complete', { id: item.id, photoId: photo.id });
      if (offlineMs) held.push(photo);
    }
    if (count >= items.length) await cleaner.perform('turnover.submit', { id, round });
    clock.advance(offlineMs);
    await story.uploadAll(cleaner, held);
    return turnover;
  };

  const review = ({ id, round, items }, decision, notes = {}) => {
    clock.advance(25 * MINUTE_MS);
    const verdicts = items.map(({ id: itemId, title }) => [
      'turnoverItem.review',
      { id: itemId, verdict: notes[title] ? 'flagged' : 'ok', note: notes[title] },
    ]);
    return inspector.performAll([...verdicts, [decision, { id, round }]]);
  };

  const raise = (client, { propertyId }, issue) =>
    client.perform('issue.save', { id: randomUUID(), propertyId, ...issue });

  const reportWine = async (turnover) => {
    const sofa = turnover.items.find(({ title }) => title === SOFA);
    const shoot = async (target, closeUp) => {
      clock.advance(MINUTE_MS);
      return story.addPhoto(cleaner, target, { bytes: await photoOf(sofa, true, closeUp) });
    };
    const id = randomUUID();
    await shoot({ turnoverItemId: sofa.id, purpose: 'found' });
    await raise(cleaner, turnover, {
      id,
      turnoverItemId: sofa.id,
      title: 'Red wine on the sofa',
      note: 'It was there when I arrived. It has soaked into the seat and does not come out.',
      priority: 'high',
    });
    const photo = await shoot({ issueId: id }, { focus: [240, 180, 2] });
    await cleaner.perform('issue.save', { id, photoIds: [photo.id] });
  };

  const casa = await addProperty('Casa Azul', planFor());
  await owner.perform('property.save', {
    id: casa.propertyId,
    address: 'Rua do Farol 12, Cascais',
  });
  const loft = await addProperty('Harbour Loft', planFor(['Bedroom', 'Bathroom']));

  travelTo(8 * DAY_MS);
  await review(await clean(casa, { offlineMs: 26 * HOUR_MS }), 'turnover.approve');
  await raise(cleaner, casa, { title: 'Bedside bulb is out', priority: 'low', status: 'resolved' });

  travelTo(DAY_MS);
  await review(await clean(loft, { stained: [TOWELS] }), 'turnover.requestFixes', {
    [TOWELS]: 'Stain on towel',
  });
  await raise(inspector, loft, {
    title: 'Shower drains slowly',
    note: 'Water stands for a minute. Guests arrive on Friday.',
    priority: 'urgent',
    assigneeId: team.cohost.memberId,
  });

  travelTo(3 * HOUR_MS);
  await clean(casa, { stained: [TOWELS, SOFA], onArrival: reportWine });
  await raise(cleaner, casa, { title: 'Dishwasher tablets are running low', priority: 'medium' });

  travelTo(HOUR_MS / 2);
  await clean(loft, { count: 2 });

  travelTo(0);
  await schedule(casa);
  return team;
};
