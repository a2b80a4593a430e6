import { ensure, LIMITS, OPS, parseOp } from '#core';
import { newInviteCode, newLinkToken } from '../auth/secrets.js';
import { checkBeforeSeal } from '../evidence/seal.js';
import { createLane, mapInSteps, turns } from '../turns.js';
import { openCursor } from './cursor.js';
import { runSlice } from './runSlice.js';
import { planFollowing, planOps, readOutdatedTurnovers, SLICE } from './slice.js';

// A push goes on after its sender has given up. The retry waits here, and then finds its results.
const inOrderSent = createLane({});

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
    const lane = errors.length === 0 ? turns.writes : turns.longWork;
    const sliceErrors = await lane(parties, (rest) =>
      runSlice(app, { workspaceId, email: user.email, tokenHash, rest }, (trx, now) =>
        planOps(app, trx, run, { now, ...context }),
      ),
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
      await turns.longWork([user.id, workspaceId], (rest) =>
        runSlice(app, { workspaceId, rest }, (trx, now) => planFollowing(trx, workspaceId, now)),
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
    const ops = await mapInSteps([user.id], body.ops, parseOp);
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
