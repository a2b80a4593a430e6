import { sql } from 'kysely';
import { TABLE_NAMES } from '#core';
import { IS_UNFINISHED, isDropped, pathsTo, visibleAt, visibleSince } from './visibility.js';

/**
 * A pass takes a device from the state `held` to the state `target` in steps. A step selects rows of
 * one table to send or, with `removes`, to drop. The same two states always give the same steps.
 * Conditions are functions, so that a step that is skipped costs nothing.
 */

const allOf = (...conditions) =>
  conditions.every(Boolean) ? sql.join(conditions, sql` and `) : null;

const inWorkspace = (workspaceId) => sql`r."workspaceId" = ${workspaceId}`;

const sendStep = (target, table, narrow, traits) => ({
  table,
  condition: () => allOf(narrow, visibleSince(table, target)),
  ...traits,
});

const removeStep = (held, target, table, narrow, traits) => ({
  table,
  removes: true,
  condition: () =>
    allOf(narrow, visibleAt(table, held), sql`not (${visibleSince(table, target) ?? sql`false`})`),
  ...traits,
});

/** Every way in which rows hang on the turnovers and issues that `targets` selects. */
const pathsFrom = (targets) =>
  TABLE_NAMES.flatMap((table) =>
    pathsTo(table, (column) => sql`${column} in ${targets}`, { fromHeld: true }).map((path) => [
      table,
      path,
    ]),
  );

/** The grants whose `edge`, fromSeq or untilSeq, lies between the two states. */
export const grantsBetween = (edge, held, target) =>
  sql`(select "targetId" from "grants" where "holderId" = ${held.memberId}
    and ${sql.ref(edge)} > ${held.seq} and ${sql.ref(edge)} <= ${target.seq})`;

const changeSteps = (workspaceId, held, target) => {
  const own = inWorkspace(workspaceId);
  const recent = { above: held.seq };
  const changed = [
    ...TABLE_NAMES.filter(isDropped).map((table) =>
      removeStep(held, target, table, allOf(own, isDropped(table)), recent),
    ),
    ...TABLE_NAMES.map((table) => sendStep(target, table, own, recent)),
  ];
  if (target.view !== 'assigned') return changed;
  const lost = pathsFrom(grantsBetween('untilSeq', held, target)).map(([table, path]) =>
    removeStep(held, target, table, path, { edge: 'untilSeq' }),
  );
  const gained = pathsFrom(grantsBetween('fromSeq', held, target)).map(([table, path]) =>
    sendStep(target, table, sql`${path} and r."seq" <= ${held.seq}`, { edge: 'fromSeq' }),
  );
  return [...lost, ...changed, ...gained];
};

// A turnover never reopens, so one that closes between two pages is sent twice, never missed.
const everythingSteps = (workspaceId, target) => {
  const open = sql`(select "id" from "turnovers" where "workspaceId" = ${workspaceId}
    and ${IS_UNFINISHED})`;
  const own = inWorkspace(workspaceId);
  const first = (table, narrow = own) => sendStep(target, table, narrow);
  const later = (table, narrow) => sendStep(target, table, allOf(own, narrow), { history: true });
  // Looked up by turnover, all of them are sorted for each page. Past one page, `own` is quicker.
  const ofOpenWork = (table) => ({
    table,
    condition: ({ resuming }) =>
      allOf(
        resuming ? own : sql`true`,
        sql`r."turnoverId" in ${open}`,
        visibleSince(table, target),
      ),
  });
  const children = ['turnoverItems', 'photos', 'events'];
  const headings = ['workspaces', 'members', 'properties'];
  const placed = [...headings, 'turnovers', 'issues', ...children];
  const rest = TABLE_NAMES.filter((table) => !placed.includes(table));
  return [
    ...headings.map((table) => first(table)),
    first('turnovers', sql`r."id" in ${open}`),
    first('issues', sql`${own} and r."status" <> 'resolved'`),
    ...children.map(ofOpenWork),
    first('photos', sql`${own} and r."turnoverId" is null`),
    ...rest.map((table) => first(table)),
    later('turnovers', sql`r."id" not in ${open}`),
    later('issues', sql`r."status" = 'resolved'`),
    ...children.map((table) =>
      later(table, sql`r."turnoverId" is not null and r."turnoverId" not in ${open}`),
    ),
  ];
};

export const isSameViewer = (a, b) =>
  a.memberId === b.memberId && a.view === b.view && a.releases === b.releases;

export const stepsOf = (workspaceId, held, target) => {
  if (!held) return everythingSteps(workspaceId, target);
  if (isSameViewer(held, target)) return changeSteps(workspaceId, held, target);
  // Another role or release sees other rows, and other fields of the same rows.
  return [
    ...TABLE_NAMES.map((table) => removeStep(held, target, table, inWorkspace(workspaceId))),
    ...everythingSteps(workspaceId, target),
  ];
};
