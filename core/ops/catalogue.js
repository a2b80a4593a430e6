import { checklistOps } from './checklist.js';
import { issueOps } from './issue.js';
import { linkOps } from './link.js';
import { memberOps } from './member.js';
import { notificationOps } from './notification.js';
import { photoOps } from './photo.js';
import { propertyOps } from './property.js';
import { resultOps } from './results.js';
import { reviewOps } from './review.js';
import { runOps } from './run.js';
import { scheduleOps } from './schedule.js';
import { workspaceOps } from './workspace.js';

/**
 * Every write in the product. An op has:
 * - `payload`: its zod schema
 * - `run(scope, payload)`: writes through the scope, or throws a Refusal
 * - `subject`: the table of the row that `payload.id` names
 * - `right`: the right that the actor needs, if one covers the whole op
 * - `reads`, `serverReads`: `[table, value, field = 'id']` to load for a whole batch at once
 * - `outsider`: the sender is not a member yet
 * - `duringGrace`: still taken while the workspace waits to be erased
 * - `quiet`: holds nothing that the user typed or shot, so its refusal is no news
 * - `moot`: the refusals that are no news either, since they leave nothing to do
 * - `sets`: what it sets on its subject; it is not retried once a later op has set the same
 * - `hints`: fields that a server which does not know them can do without
 * - `follows(payload, earlier)`: it must not overtake that op, though it names none of its rows
 * - `seals`: the server seals its turnover in the same transaction
 * - `wrongGuess`: the refusal that counts as a failed attempt at its subject's secret
 */
export const OPS = {
  ...workspaceOps,
  ...memberOps,
  ...propertyOps,
  ...checklistOps,
  ...scheduleOps,
  ...runOps,
  ...resultOps,
  ...reviewOps,
  ...photoOps,
  ...issueOps,
  ...notificationOps,
  ...linkOps,
};
