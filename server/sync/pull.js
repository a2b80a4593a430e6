import { sql } from 'kysely';
import { deriveId, KNOWN_OPS, Refusal, RELEASE, TABLE_NAMES } from '#core';
import { adoptRestore } from '../auth/afterRestore.js';
import { readSnapshot } from '../db/dialect.js';
import { encodeCursor, openCursor, readCounters } from './cursor.js';
import { createPage } from './page.js';
import { grantsBetween, isSameViewer, stepsOf } from './steps.js';
import { readViewers } from './viewers.js';
import { viewOf } from './visibility.js';

// The first page is small, so that the app is usable at once; history follows in large ones.
export const PAGE_SIZES = { first: 2000, later: 10000 };

const MEGABYTE = 1_000_000;

// A page that follows no more changes than these is quick to read, however large the workspace.
const QUICK = { changes: 500, grants: 5, bytes: MEGABYTE / 2 };
const LONG_PAGE_BYTES = 10 * MEGABYTE;

const NO_VIEWER = { memberId: null, view: 'none' };

// Work never waits for invites, and a new invite waits until those that have gone are cleared.
const TURNS = { host: 0, assigned: 0, none: 1, invited: 2 };
const turnOf = ({ target }) => TURNS[target.view];

/** For each workspace that the user is in or the cursor names: where the device is, and should be. */
const readStandings = async (db, user, positions, releases) => {
  const memberOf = await readViewers(db, user);
  const ids = [...new Set([...Object.keys(positions), ...memberOf.keys()])];
  const counters = await readCounters(db, ids);
  return ids.map((workspaceId) => {
    const member = memberOf.get(workspaceId);
    const viewer = member ? { memberId: member.id, view: viewOf(member) } : NO_VIEWER;
    const { seq, purgeSeq } = counters.get(workspaceId);
    return {
      workspaceId,
      member,
      purgeSeq,
      target: { ...viewer, releases, seq },
      ...positions[workspaceId],
    };
  });
};

const isCurrent = ({ held, pass, target }) =>
  !pass && held?.seq === target.seq && isSameViewer(held, target);

// Purged rows can't be listed any more, and half a pass under another role can't be finished.
const mustStartOver = ({ held, pass, target, purgeSeq }) =>
  (held ?? pass)?.seq < purgeSeq || (pass && !isSameViewer(pass, target));

/** How many grants have begun and ended, counted to just past what is quick. */
const changedGrantEdges = async (db, held, target) => {
  const count = (edge) => sql`(select count(*) from (
    select 1 from ${grantsBetween(edge, held, target)} as changed
    limit ${sql.lit(QUICK.grants + 1)}) as first) as ${sql.ref(edge)}`;
  return (await sql`select ${count('fromSeq')}, ${count('untilSeq')}`.execute(db)).rows[0];
};

// An invite is two rows, found by their ids, and a pull carries few invites.
const involvesWork = ({ held, pass, target }) =>
  [held, pass, target].some((state) => TURNS[state?.view] === 0);

const isQuick = async (db, standings) => {
  let changes = 0;
  for (const standing of standings.filter((each) => !isCurrent(each) && involvesWork(each))) {
    const { held, target } = standing;
    const buildsOn = held && isSameViewer(held, target) && !mustStartOver(standing);
    const edges =
      buildsOn && held.view === 'assigned' && (await changedGrantEdges(db, held, target));
    const hasFewGrants = !edges || edges.fromSeq + edges.untilSeq <= QUICK.grants;
    const behind = buildsOn && hasFewGrants ? target.seq - held.seq : target.seq;
    // Each workspace also takes its own queries.
    changes += Math.max(behind, QUICK.changes / 5);
    if (changes > QUICK.changes) return false;
  }
  return true;
};

const LAST_CHANGES = sql.raw(
  TABLE_NAMES.map(
    (table) => `(select max("seq") from "${table}" where "workspaceId" = w."id") as "${table}"`,
  ).join(),
);

/** The number of each table's latest change: one query, which spares one for each unchanged table. */
const readLastChanges = async (db, workspaceId) => {
  const query = sql`select ${LAST_CHANGES} from (select cast(${workspaceId} as text) as "id") as w`;
  return (await query.execute(db)).rows[0];
};

const hasBegun = (pass) => pass?.step > 0 || pass?.after > 0;

/** Takes one workspace's pass as far as the page has room for. */
const advance = async (db, page, standing, { withHistory }) => {
  const { workspaceId, member, held, pass } = standing;
  const steps = stepsOf(workspaceId, held, pass);
  const resuming = hasBegun(pass);
  const edges = steps.some((step) => step.edge) && (await changedGrantEdges(db, held, pass));
  const lastChanges = steps.some((step) => step.above) && (await readLastChanges(db, workspaceId));
  for (; pass.step < steps.length; pass.step += 1) {
    const step = steps[pass.step];
    if (page.room === 0 || (step.history && !withHistory)) return;
    if (step.edge && !edges[step.edge]) continue;
    if (step.above && lastChanges[step.table] <= step.above) continue;
    pass.after = (await page.add(step, { after: pass.after, member, resuming })) ?? 0;
    if (pass.after) return;
  }
  const { step, after, ...reached } = pass;
  Object.assign(standing, { held: reached, pass: undefined });
};

const fillPage = async (db, page, standings) => {
  for (const standing of standings.filter((each) => !isCurrent(each))) {
    if (mustStartOver(standing)) {
      page.reset(standing.workspaceId);
      Object.assign(standing, { held: undefined, pass: undefined });
    }
    standing.pass ??= { ...standing.target, step: 0, after: 0 };
  }
  const inTurn = standings.filter(({ pass }) => pass).sort((a, b) => turnOf(a) - turnOf(b));
  for (const standing of inTurn.filter((each) => turnOf(each) === 0)) {
    await advance(db, page, standing, { withHistory: false });
  }
  for (const standing of inTurn) {
    if (standing.pass) await advance(db, page, standing, { withHistory: true });
  }
};

const positionsOf = (standings) =>
  Object.fromEntries(
    standings
      .map(({ workspaceId, held, pass }) => [
        workspaceId,
        { held, ...(hasBegun(pass) && { pass }) },
      ])
      .filter(([, { held = NO_VIEWER, pass }]) => pass || held.view !== 'none'),
  );

const readNextPage = (app, user, { since, release, limit = Infinity }, long) =>
  readSnapshot(long ? app.longReader : app.db, async (trx) => {
    const { key, positions: earlier, restored, ahead } = await openCursor(trx, user.id, since);
    if (ahead) return { outrunKey: key };
    const releases = deriveId(RELEASE, release).slice(0, 8);
    const standings = await readStandings(trx, user, earlier, releases);
    if (!long && !(await isQuick(trx, standings))) return null;
    const size = Math.min(limit, app.pageSizes[since && !restored ? 'later' : 'first']);
    const page = createPage(trx, size, long ? LONG_PAGE_BYTES : QUICK.bytes);
    await fillPage(trx, page, standings);

    const positions = positionsOf(standings);
    const more = !standings.every(isCurrent);
    const cursor = encodeCursor(key, user.id, positions);
    const knownOps = release && release !== RELEASE ? KNOWN_OPS : undefined;
    return {
      reply: { cursor, more, ...page.contents(), restored, release: RELEASE, knownOps },
      positions,
      empty: page.isEmpty() && !more && !restored,
    };
  });

/**
 * The next page for a user's cursor, as `{reply, positions, empty}`. Unless it may take `long`,
 * it is null where it could.
 */
export const readPage = async (app, user, query, { long = false } = {}) => {
  const page = await readNextPage(app, user, query, long);
  if (!page?.outrunKey) return page;
  await adoptRestore(app, page.outrunKey);
  throw new Refusal('unauthorized');
};
