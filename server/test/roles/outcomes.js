import { each, HOSTS, OUTSIDERS, STAFF } from './people.js';

/**
 * A row of the op table:
 * - `op`, and `of` to tell the rows of one op apart
 * - `payload(team)`: makes fresh rows and resolves to a payload that is valid for them
 * - `outcomes`: 'applied' or the refusal's code, for everyone
 * - `foreign`: for each id in the payload, the refusal when it is another workspace's
 * - `undo(team, payload)`: puts the team back after the op was applied
 * - `workspaceOf(payload)`: the workspace to send it to, if not the team's
 */

export const outcomes = (allowed, others, exceptions) => ({
  ...each([...HOSTS, ...STAFF], others),
  ...each(OUTSIDERS, 'not_a_member'),
  ...each(allowed, 'applied'),
  ...exceptions,
});

export const OWNER_ONLY = outcomes(['owner'], 'forbidden');
export const HOSTS_ONLY = outcomes(HOSTS, 'forbidden');
export const ITS_CLEANER = outcomes(['cleaner'], 'not_assigned');
export const ITS_REVIEWERS = outcomes([...HOSTS, 'inspector'], 'forbidden', {
  otherInspector: 'not_assigned',
});
