import * as z from 'zod';
import { ensure, Refusal } from '../errors.js';
import { fields, parseInput } from '../fields.js';
import { deriveId } from '../ids.js';
import { correctedTime } from '../merge.js';
import { can } from '../roles.js';
import { OPS } from './catalogue.js';
import { createScope } from './scope.js';

export const opEnvelope = z.object({
  id: fields.id,
  op: z.string(),
  workspaceId: fields.id,
  at: fields.time,
  payload: z.unknown(),
  // Sent again because the server was restored from a backup.
  resent: z.boolean().default(false),
});

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  throw error;
};

// A newer app's field must never be dropped from an op that then counts as applied.
const parsePayload = (schema, payload) => {
  const given =
    payload && typeof payload === 'object' && !Array.isArray(payload) ? Object.keys(payload) : [];
  const field = given.find((name) => !Object.hasOwn(schema.shape, name));
  if (field === undefined) return parseInput(schema, payload);
  throw new Refusal('unknown_field', `The server does not know the field "${field.slice(0, 80)}".`);
};

/** A checked op, or `{id, refusal}`: one malformed op never fails its batch. */
export const parseOp = (raw) => {
  try {
    const envelope = parseInput(opEnvelope, raw);
    ensure(Object.hasOwn(OPS, envelope.op), 'unknown_op');
    return { ...envelope, payload: parsePayload(OPS[envelope.op].payload, envelope.payload) };
  } catch (error) {
    return { id: typeof raw?.id === 'string' ? raw.id : null, refusal: asRefusal(error) };
  }
};

/** The id of the event that an op logs, if it logs one. */
export const eventIdFor = (userId, opId) => deriveId(userId, opId, 'event');

/** Loads what a batch of parsed ops will read, with one query per table and field. */
export const preloadOps = async (rows, ops, { user, onServer }) => {
  const wanted = new Map();
  const want = ([table, value, field = 'id']) => {
    const key = `${table}.${field}`;
    if (!wanted.has(key)) wanted.set(key, { table, field, values: [] });
    wanted.get(key).values.push(value);
  };
  for (const { id, op, workspaceId, payload } of ops.filter(({ refusal }) => !refusal)) {
    want(['workspaces', workspaceId]);
    want(['events', eventIdFor(user.id, id)]);
    if (OPS[op].subject) want([OPS[op].subject, payload.id]);
    OPS[op].reads?.(payload).forEach(want);
    if (onServer) OPS[op].serverReads?.(payload).forEach(want);
  }
  for (const { table, field, values } of wanted.values()) await rows.load(table, field, values);
};

const runOp = async (rows, { id, op, workspaceId, at, payload, resent }, context) => {
  const { user, now, deviceId, clockErrorMs = 0, onServer = false } = context;
  const definition = OPS[op];
  const workspace = await rows.get('workspaces', workspaceId);
  const own = { userId: user.id, state: 'active' };
  const [actor] = await rows.where('members', 'workspaceId', workspaceId, own);
  if (!definition.outsider) {
    ensure(actor && workspace, 'not_a_member');
    ensure(!definition.right || can(actor, definition.right), 'forbidden');
    ensure(definition.duringGrace || !workspace.deletedAt, 'workspace_deleted');
  }

  const time = correctedTime(at, clockErrorMs, now);
  const scope = createScope(rows, {
    opId: id,
    workspaceId,
    workspace,
    user,
    actor,
    now,
    at: new Date(time).toISOString(),
    deviceAt: at,
    stamp: { time, writer: `${actor?.id}/${deviceId}`, now: Date.parse(now) },
    clockErrorMs,
    resent,
    onServer,
    newInviteCode: context.newInviteCode,
    newLinkToken: context.newLinkToken,
  });
  await definition.run(scope, payload);
};

/**
 * Runs one parsed op on a working set, all or nothing. The device runs it for the instant result,
 * the server for the truth.
 *
 * `context` is `{user: {id, email, displayName}, now, deviceId, clockErrorMs?}`, and on the server
 * also `{onServer: true, newInviteCode, newLinkToken}`.
 */
export const applyOp = async (rows, op, context) => {
  try {
    if (op.refusal) throw op.refusal;
    await rows.attempt(() => runOp(rows, op, context));
    return { id: op.id, status: 'applied' };
  } catch (error) {
    return { id: op.id, status: 'rejected', error: asRefusal(error).toJSON() };
  }
};
