import { SECOND_MS } from '#core';
import { needTokenUser } from '../auth/tokens.js';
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

/** Answers a pull, holding an empty reply for up to `wait` seconds. */
export const answerPull = async (app, { user, tokenHash, query }, response) => {
  let page = await readPage(app, user, query);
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
      await needTokenUser(app.db, tokenHash);
      page = await readPage(app, user, { ...query, since: page.reply.cursor });
      if (!page.empty || timeIsUp) return page.reply;
      if (!app.wakeUps.closed && !response.destroyed) await rung;
      if (app.wakeUps.closed || response.destroyed) return page.reply;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
};
