import { ensure, LIMITS, OPS, parseOp } from '#core';
import { newInviteCode, newLinkToken } from '../auth/secrets.js';
import { needTokenUser } from '../auth/tokens.js';
import { checkBeforeSeal } from '../evidence/seal.js';
import { createLane, turns } from '../turns.js';
import { openCursor } from './cursor.js';
import { applySlice, followSlice, readOutdatedTurnovers, SLICE } from './slice.js';
import { transact } from './transact.js';

// Checking an op takes microseconds, or a millisecond if it holds the worst of texts.
const PARSING = { ops: 10, ms: 15 };

// A push goes on after its sender has given up. The retry waits here, and then finds its results.
const inOrderSent = createLane({});
const parsing = createLane({ rests: true });

const laneAfter = (done, firstLane) => (done.length === 0 ? firstLane : turns.longWork);

const parseOps = async (user, sent) => {
  const ops = [];
  while (ops.length < sent.length) {
    await laneAfter(ops, parsing)([user.id], () => {
      const end = performance.now() + PARSING.ms;
      do ops.push(...sent.slice(ops.length, ops.length + PARSING.ops).map(parseOp));
      while (ops.length < sent.length && performance.now() < end);
    });
  }
  return ops;
};

// A seal is made from stored rows, so an op that seals has a slice to itself.
const canShareSlice = (first, op) =>
  op.workspaceId === first.workspaceId && !OPS[first.op].seals && !OPS[op.op].seals;

const leadingRun = ([first, ...others]) => {
  const end = others.findIndex((op) => !canShareSlice(first, op));
  return [first, ...(end < 0 ? others : others.slice(0, end))];
};

/** Resolves to each op's error, or null. */
const applyOps = async (app, tokenHash, ops, context) => {
  const { user } = context;
  const errors = [];
  let size = SLICE.ops;
  while (errors.length < ops.length) {
    const run = leadingRun(ops.slice(errors.length, errors.length + size));
    const [{ op, workspaceId }] = run;
    const parties = [user.id, workspaceId];
    if (OPS[op].seals) await turns.checks(parties, () => checkBeforeSeal(app, user, run[0]));
    const sliceErrors = await laneAfter(errors, turns.writes)(parties, () =>
      transact(app, [user.email, workspaceId], async (trx, wake) => {
        // The account may have been deleted since the push arrived.
        await needTokenUser(trx, tokenHash);
        const now = new Date(app.now()).toISOString();
        return applySlice(app, trx, wake, run, { now, ...context });
      }),
    );
    errors.push(...sliceErrors);
    // Rows that are read for ops which do not fit are read in vain.
    size = Math.min(SLICE.ops, 2 * (sliceErrors.length < run.length ? sliceErrors.length : size));
  }
  return errors;
};

const followChecklists = async (app, user, ops) => {
  const edits = ops.filter(({ op }) => OPS[op].right === 'manage');
  for (const workspaceId of new Set(edits.map((op) => op.workspaceId))) {
    while ((await readOutdatedTurnovers(app.db, workspaceId)).length > 0) {
      await turns.longWork([user.id, workspaceId], () =>
        transact(app, [workspaceId], (trx, wake) =>
          followSlice(trx, wake, workspaceId, new Date(app.now()).toISOString()),
        ),
      );
    }
  }
};

/** Applies a push slice by slice, taking turns with everyone else's work. */
export const answerPush = async (app, { user, tokenHash, arrivedAt, body }) => {
  ensure(body.ops.length <= LIMITS.pushOps, 'too_many_ops');
  const deviceId = body.deviceId ?? tokenHash.slice(0, 12);
  return inOrderSent([`${user.id}/${deviceId}`], async () => {
    if (body.since && (await openCursor(app.db, user.id, body.since)).restored) {
      return { results: [], restored: true };
    }
    const ops = await parseOps(user, body.ops);
    const wellFormed = ops.filter((op) => !op.refusal);
    const errors = await applyOps(app, tokenHash, wellFormed, {
      user,
      deviceId,
      clockErrorMs: Date.parse(body.sentAt) - arrivedAt,
      onServer: true,
      newInviteCode,
      newLinkToken,
    });
    await followChecklists(app, user, wellFormed);
    const results = ops.map((op, index) => {
      const id = op.id && body.ops[index].id;
      const error = op.refusal?.toJSON() ?? errors.shift();
      return error ? { id, status: 'rejected', error } : { id, status: 'applied' };
    });
    return { results };
  });
};
