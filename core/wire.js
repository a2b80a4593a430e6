import * as z from 'zod';
import { fields } from './fields.js';
import { LIMITS } from './limits.js';

const { email, password, newPassword, name, code, id, time } = fields;
const cursor = z.string().max(16384);
// The same secret at each of a device's sign-ins, so that others' wrong guesses cannot lock it out.
const deviceKey = id.optional();

export const requests = {
  signUp: z.object({ email, password: newPassword, displayName: name, deviceKey }),
  signIn: z.object({ email, password, deviceKey }),
  changePassword: z.object({ password, newPassword }),
  resetPassword: z.object({ email, code, newPassword, deviceKey }),
  renameAccount: z.object({ displayName: name }),
  deleteAccount: z.object({ password }),
  findInvite: z.object({ code: fields.inviteCode }),
  push: z.object({
    sentAt: time,
    // Each op is checked by itself (parseOp), so that a malformed one is rejected alone.
    ops: z.array(z.unknown()),
    // Keeps one device's ops in order across sign-ins. Without it, the token stands for the device.
    deviceId: id.optional(),
    // The device's cursor. If it predates a restore, nothing is applied and `restored` is true.
    since: cursor.optional(),
  }),
  pull: z.object({
    since: cursor.optional(),
    // The app's RELEASE. When it or the server's changes, every row is sent again.
    release: z.string().max(40).optional(),
    // At most this many rows, for a link that cannot carry a whole page.
    limit: z.coerce.number().int().min(1).optional(),
    wait: z.coerce
      .number()
      .min(0)
      .transform((seconds) => Math.min(seconds, LIMITS.pullWaitSeconds))
      .default(0),
  }),
  upload: z.object({ id, capturedAt: time, resent: z.stringbool().default(false) }),
  photo: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
};

const serverTime = z.iso.datetime();
const user = z.object({ id: z.string(), email: z.string(), displayName: z.string() });
const error = z.object({ code: z.string(), message: z.string() });

// Rows are checked only for their id: a newer server may add fields and tables.
const isRowList = (rows) => rows.every((row) => typeof row?.id === 'string');

export const replies = {
  refusal: z.object({ error }),
  done: z.object({}),
  signedIn: z.object({ token: z.string().min(1), user }),
  account: z.object({ user }),
  invite: z.object({
    member: z.object({ id: z.string(), workspaceId: z.string(), role: z.string() }),
    workspace: z.object({ name: z.string() }),
  }),
  push: z.object({
    serverTime,
    results: z.array(
      z.object({
        id: z.string().nullable(),
        status: z.enum(['applied', 'rejected']),
        error: error.optional(),
      }),
    ),
    restored: z.boolean().optional(),
  }),
  // A device applies `resetWorkspaces`, then `removed`, then `records`.
  pull: z.object({
    serverTime,
    cursor: z.string(),
    more: z.boolean(),
    records: z.record(z.string(), z.array(z.unknown()).refine(isRowList)),
    // Ids by table, of rows that are gone or no longer visible.
    removed: z.record(z.string(), z.array(z.string())),
    // Workspaces whose rows the device drops; what it may still see arrives again.
    resetWorkspaces: z.array(z.string()).default([]),
    // The cursor predates a restore: the device drops all rows, and this reply starts over.
    restored: z.boolean().default(false),
    // The server's RELEASE and, if the app named another, the fields of each op that it knows.
    release: z.string().optional(),
    knownOps: z.record(z.string(), z.array(z.string())).optional(),
  }),
  upload: z.object({ storagePath: z.string(), uploadedAt: serverTime }),
  verify: z.looseObject({
    intact: z.boolean(),
    photos: z.array(z.looseObject({ id: z.string(), intact: z.boolean() })),
  }),
};
