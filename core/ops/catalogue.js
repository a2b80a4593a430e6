import { checklistOps } from './checklist.js';
import { issueOps } from './issue.js';
import { memberOps } from './member.js';
import { notificationOps } from './notification.js';
import { photoOps } from './photo.js';
import { propertyOps } from './property.js';
import { reviewOps } from './review.js';
import { runOps } from './run.js';
import { scheduleOps } from './schedule.js';
import { workspaceOps } from './workspace.js';

/**
 * Every write in the product. An op has:
 * - `payload`: its zod schema
 * - `run(scope, payload)`: writes through the scope, or throws a Refusal
 * - `right`: the right that the actor needs, if one covers the whole op
 * - `reads`, `serverReads`: `[table, value, field = 'id']` to load for a whole batch at once
 * - `outsider`: the sender is not a member yet
 * - `duringGrace`: still taken while the workspace waits to be erased
 * - `serverOnly`: needs a connection, and has no effect on the device ahead of the reply
 */
export const OPS = {
  ...workspaceOps,
  ...memberOps,
  ...propertyOps,
  ...checklistOps,
  ...scheduleOps,
  ...runOps,
  ...reviewOps,
  ...photoOps,
  ...issueOps,
  ...notificationOps,
};
