import { sql } from 'kysely';
import { SECOND_MS } from '#core';
import { needTokenUser } from '../auth/tokens.js';
import { holdTurn } from '../http/holdTurn.js';
import { turns } from '../turns.js';
import { readPage } from './pull.js';
import { hostsTopic } from './wakeUps.js';

const topicsOf = (user, positions) => [
  user.email,
  ...Object.entries(positions).flatMap(([workspaceId, { held }]) => [
    workspaceId,
    held.memberId,
    ...(held.view === 'host' ? [hostsTopic(workspaceId)] : []),
  ]),
];

// All of a user's workspaces are one party, so that nobody holds one's turn while waiting for another's.
const partiesOf = async (db, user) => {
  const { rows } = await sql`select "workspaceId" from "members"
    where "userId" = ${user.id} and "state" = 'active'`.execute(db);
  return [user.id, String(rows.map((member) => member.workspaceId).sort())];
};

const readInTurn = async (app, reply, parties, since) => {
  const { user, tokenHash, query } = reply.request;
  const read = (options) => async () => {
    await needTokenUser(app.db, tokenHash);
    return readPage(app, user, { ...query, since }, options);
  };
  const quick = await turns.reads(parties, read());
  if (quick) return quick;
  const endTurn = await holdTurn(turns.largePages, parties, reply);
  const page = await turns.longReads(parties, read({ long: true }));
  if (page.empty) endTurn();
  return page;
};

/** Answers a pull, holding an empty reply for up to `wait` seconds. */
export const answerPull = async (app, { user, query }, reply) => {
  const response = reply.raw;
  const parties = await partiesOf(app.db, user);
  let page = await readInTurn(app, reply, parties, query.since);
  if (!page.empty || query.wait === 0) return page.reply;

  let ring;
  let timeIsUp = false;
  const wake = () => ring();
  const timer = setTimeout(() => {
    timeIsUp = true;
    wake();
  }, query.wait * SECOND_MS);
  // An empty page changes no membership, so the topics hold for the whole wait.
  const unsubscribe = app.wakeUps.subscribe([...new Set(topicsOf(user, page.positions))], wake);
  response.once('close', wake);
  try {
    for (;;) {
      // Armed before the read, so that a change during the read is not slept through.
      const rung = new Promise((resolve) => (ring = resolve));
      page = await readInTurn(app, reply, parties, page.reply.cursor);
      if (!page.empty || timeIsUp) return page.reply;
      if (!app.wakeUps.closed && !response.destroyed) await rung;
      if (app.wakeUps.closed || response.destroyed) return page.reply;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
};
