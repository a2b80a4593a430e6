import { can, groupBy, OPS } from '@rental-checklist/core';
import { readDepartures } from '../sync/departures.js';
import { idsIn, readAbout } from '../sync/outbox/about.js';
import { ENTRY_TABLES } from '../sync/outbox/entries.js';
import { itemQuery } from './checklist.js';
import { issueQuery } from './issues.js';

export const hasFile = ({ kind, state }) => kind === 'photo' && state !== 'lost';

// Work from 0.1.0 was stored without its names, and a member's is never stored.
const withNames = async (db, entry) => {
  const { op, payload, place, about, turnoverId } = entry;
  if (about.property) return entry;
  const table = OPS[op]?.subject;
  const ids = { ...payload, ...(payload && idsIn(table, payload)), ...place, turnoverId };
  const person = table === 'members' && (await db.get('members', payload.id));
  const known = { ...about, person: person?.displayName || person?.email };
  return { ...entry, about: await readAbout(db.get, ids, known) };
};

// Unsaved photos go together only if one form can take them all back.
const subjectOf = ({ id, state, purpose, place, about, workspaceId }) => {
  if (state === 'unsaved') return purpose === 'issue' ? workspaceId + JSON.stringify(place) : id;
  // A card has one piece of advice and one Discard, so lost work takes no sound work with it.
  return `${state} ${about.turnoverId ?? about.issueId ?? about.propertyId ?? workspaceId}`;
};

/** Several saves of one row read as one. */
const linesOf = (entries) => {
  const lines = new Map();
  for (const entry of entries) {
    const key = entry.kind === 'photo' ? entry.id : `${entry.op} ${entry.payload.id}`;
    lines.set(key, { ...entry, payload: { ...lines.get(key)?.payload, ...entry.payload } });
  }
  return [...lines.values()];
};

const cardsOf = async (db, entries, workspaceNames) => {
  const shown = [];
  for (const entry of entries) {
    if (entry.kind !== 'op' || !OPS[entry.op].quiet) shown.push(await withNames(db, entry));
  }
  return [...groupBy(shown, subjectOf)].map(([id, group]) => {
    const [{ workspaceId }] = group;
    const named = (name) => group.findLast(({ about }) => about[name])?.about[name];
    return {
      id,
      workspaceId,
      workspace: workspaceNames.get(workspaceId),
      property: named('property'),
      dueAt: named('dueAt'),
      timezone: named('timezone'),
      entries: group,
      lines: linesOf(group),
    };
  });
};

const formStillOpens = async (db, member, { purpose, place, id }) =>
  purpose === 'reference'
    ? can(member, 'manage') && itemQuery(db, { ...place, workspaceId: member.workspaceId })
    : member && (await issueQuery(db, { ...place, member, unsavedIds: [id] }))?.editable;

/**
 * All that the server does not have, as a card for each turnover or other subject: `stuck` ones need
 * the user, and those `underWay` do not. `waiting` lists the entries that will go by themselves.
 */
export const notSentQuery = async (db, { memberIds }, session) => {
  const { waiting, notSent } = await db.direct(ENTRY_TABLES, session.readEntries);
  const members = await db.getMany('members', memberIds);
  const workspaceIds = members.map(({ workspaceId }) => workspaceId);
  const workspaces = [
    ...(await db.direct(['meta'], readDepartures)),
    ...(await db.getMany('workspaces', workspaceIds)),
  ];
  const names = new Map(workspaces.map(({ id, name }) => [id, name]));
  const inState = (wanted) => waiting.filter(({ state }) => state === wanted);

  const stuck = await cardsOf(db, [...notSent, ...inState('failed')], names);
  for (const card of stuck.filter(({ entries }) => entries[0].state === 'unsaved')) {
    const member = members.find(({ workspaceId }) => workspaceId === card.workspaceId);
    card.formOpens = Boolean(await formStillOpens(db, member, card.entries[0]));
  }
  return { stuck, underWay: await cardsOf(db, inState('waiting'), names), waiting };
};
