import assert from 'node:assert/strict';
import {
  applyOp,
  createWorkingSet,
  deriveId,
  followChecklist,
  MINUTE_MS,
  newRow,
  parseOp,
  recordPhotoArrival,
  TABLE_NAMES,
  turnoverItemIdFor,
} from '../index.js';

/** A stable id for a readable name. */
export const id = deriveId;

const TEAM = ['owner', 'cleaner', 'inspector'];
const workspaceId = id('workspace');

export const TURNOVER = id('turnover');
export const TOWELS = turnoverItemIdFor(TURNOVER, id('towels'));
export const WINDOW = turnoverItemIdFor(TURNOVER, id('window'));

/** A workspace in memory that runs ops as the server does. Each op takes a minute. */
export const createWorkspace = () => {
  const tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()]));
  const put = (table, values) =>
    tables[table].set(values.id, newRow(table, { workspaceId, ...values }));
  put('workspaces', { id: workspaceId, name: 'Seaside Stays', ownerId: id('owner') });
  for (const role of TEAM) put('members', { id: id(role), userId: role, role, state: 'active' });

  let minute = 0;
  const timeAt = (minutes) => new Date(Date.UTC(2027, 0, 6) + minutes * MINUTE_MS).toISOString();
  const all = (table) => [...tables[table].values()];

  const transact = async (work) => {
    minute += 1;
    const rows = createWorkingSet(async (table, field, values) =>
      all(table).filter((row) => values.includes(row[field])),
    );
    const result = await work(rows, timeAt(minute));
    for (const { after } of rows.changes()) {
      if (after.checklistChanged) await followChecklist(rows, after.id, timeAt(minute));
    }
    for (const { table, after } of rows.changes()) tables[table].set(after.id, after);
    return result;
  };

  /** Resolves to 'applied' or the refusal's code. An op made offline has `minutesAgo`. */
  const attempt = (who, op, payload, { minutesAgo = 0 } = {}) =>
    transact(async (rows, now) => {
      const raw = {
        id: id('op', minute),
        op,
        workspaceId,
        at: timeAt(minute - minutesAgo),
        payload,
      };
      const context = { user: { id: who }, now, deviceId: 'phone', onServer: true };
      const { status, error } = await applyOp(rows, parseOp(raw), context);
      return error?.code ?? status;
    });

  return {
    all,
    put,
    attempt,
    get: (table, rowId) => tables[table].get(rowId),
    perform: async (...op) => assert.equal(await attempt(...op), 'applied', op[1]),
    upload: (photoId) =>
      transact((rows, now) => recordPhotoArrival(rows, photoId, { now, storagePath: photoId })),
  };
};

/** A bathroom with towels, which need a photo, and a window, which does not. */
export const withChecklist = async () => {
  const workspace = createWorkspace();
  const save = (op, name, values) => workspace.perform('owner', op, { id: id(name), ...values });
  await save('property.save', 'casa', { name: 'Casa Azul', timezone: 'Europe/Lisbon' });
  await save('room.save', 'bathroom', { propertyId: id('casa'), name: 'Bathroom' });
  const roomId = id('bathroom');
  await save('item.save', 'towels', { roomId, title: 'Towels folded' });
  await save('item.save', 'window', {
    roomId,
    title: 'Window shut',
    photoRequired: false,
    sortOrder: 1,
  });
  return workspace;
};

export const ASSIGNMENT = {
  id: TURNOVER,
  propertyId: id('casa'),
  cleanerId: id('cleaner'),
  inspectorId: id('inspector'),
  dueAt: '2027-01-06T15:00:00Z',
};

export const photoOfTowels = (name, round) => ({
  id: id(name),
  turnoverItemId: TOWELS,
  round,
  capturedAt: '2027-01-06T00:00:00Z',
  sha256: 'a'.repeat(64),
  width: 1600,
  height: 1200,
});

export const shootTowels = async ({ perform, upload }, name, { round, arrives = true } = {}) => {
  await perform('cleaner', 'photo.add', photoOfTowels(name, round));
  await perform('cleaner', 'turnoverItem.complete', { id: TOWELS, photoId: id(name), round });
  if (arrives) await upload(id(name));
};

/** A workspace whose turnover has reached `state` in round 1. */
export const withTurnover = async (state, { arrives } = {}) => {
  const workspace = await withChecklist();
  const { perform } = workspace;
  const first = { id: TURNOVER, round: 1 };
  await perform('owner', 'turnover.create', ASSIGNMENT);
  if (state === 'scheduled') return workspace;
  await perform('cleaner', 'turnover.open', first);
  await shootTowels(workspace, 'first shot', { arrives });
  if (state === 'in_progress') return workspace;
  await perform('cleaner', 'turnover.submit', first);
  if (state === 'approved') await perform('inspector', 'turnover.approve', first);
  if (state === 'needs_fixes') {
    await perform('inspector', 'turnoverItem.review', {
      id: TOWELS,
      verdict: 'flagged',
      note: 'Stain on towel',
    });
    await perform('inspector', 'turnover.requestFixes', first);
  }
  return workspace;
};
