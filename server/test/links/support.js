import { randomUUID } from 'node:crypto';
import {
  approvedTurnover,
  createChecklist,
  createClient,
  createClock,
  createTeam,
  makeLink,
  serverFor,
} from '../../../tests/support/index.js';

/** A GET by someone with no account. */
export const visit = (server, path, headers) =>
  createClient(server).request('GET', path, undefined, headers);

export const pageAt = async (...request) => String((await visit(...request)).body);

/** The statuses of a link's page and of one of its photos. */
export const statusesOf = async (server, { path }, turnover) => [
  (await visit(server, path)).status,
  (await visit(server, `${path}/photos/${turnover.photos[0].id}`)).status,
];

export const wrongPath = () => `/shared/${randomUUID().replaceAll('-', '')}`;

/** A server with a team, and the owner's link to an approved turnover. */
export const startWithLink = async (t, options) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now, ...options });
  const team = await createTeam(server, { roles: ['cohost', 'cleaner', 'inspector'] });
  const checklist = await createChecklist(team.owner);
  const turnover = await approvedTurnover(team, checklist);
  const link = await makeLink(team.owner, turnover);
  return { clock, server, team, ...team, checklist, turnover, link };
};
