import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { issueResetCode } from '../../auth/resetCodes.js';
import {
  addPhoto,
  approvedTurnover,
  createClient,
  makeLink,
  PASSWORD,
  runTurnover,
  scheduleTurnover,
  signIn,
  startTestServer,
} from '../../../tests/support/index.js';
import { newAddress, raiseIssue } from './opTargets.js';
import { createTwoTeams, each, HOSTS, PEOPLE } from './people.js';

const CALLERS = [...PEOPLE, 'signedOut'];
const OPEN = each(CALLERS, 'ok');
const only = (allowed, others = 'not_found', exceptions = {}) => ({
  ...each(PEOPLE, others),
  ...each(allowed, 'ok'),
  signedOut: 'unauthorized',
  ...exceptions,
});
const SIGNED_IN = only(PEOPLE);
const ASSIGNED = only([...HOSTS, 'cleaner', 'inspector']);

let server, home, away;

const addWork = async (team) => {
  const { owner, removed, otherCleaner, checklist } = team;
  team.turnover = await approvedTurnover(team, checklist);
  team.link = await makeLink(owner, team.turnover);
  const issueId = await raiseIssue(owner, checklist, { assigneeId: otherCleaner.memberId });
  team.issueId = issueId;
  team.issuePhoto = await addPhoto(owner, { issueId });
  await owner.perform('issue.save', { id: issueId, photoIds: [team.issuePhoto.id] });
  team.unusedReference = await addPhoto(owner, { itemId: checklist.items[0].id });
  const left = await scheduleTurnover({ owner, cleaner: removed }, checklist);
  team.leftBehind = await runTurnover(removed, left, { upload: false });
};

before(async () => {
  server = await startTestServer();
  ({ home, away } = await createTwoTeams(server, addWork));
  home.signedOut = createClient(server);
});
after(() => server.close());

const plain = (route, outcomes, body) => ({
  route,
  outcomes,
  call: async (client) => client.request(...route.split(' '), await body?.(client)),
});

/** A route that names a row of `team`. It is also tried with the other workspace's row. */
const named = (route, of, call, outcomes, foreign = 'not_found') => ({
  route,
  of,
  call,
  outcomes,
  foreign,
});

const upload = (of, photoOf, outcomes) =>
  named(
    'POST /photos',
    of,
    (client, team) => client.upload(photoOf(team)),
    outcomes,
    'photo_unknown',
  );

const download = (of, photoOf, outcomes, size) =>
  named('GET /photos/:id', of, (client, team) => client.download(photoOf(team).id, size), outcomes);

const evidence = (path, of, turnoverOf, outcomes) =>
  named(
    `GET /turnovers/:id/${path}`,
    of,
    (client, team) => client.request('GET', `/turnovers/${turnoverOf(team).id}/${path}`),
    outcomes,
  );

const resultPhoto = ({ turnover }) => turnover.photos[0];

const TABLE = [
  plain('GET /health', OPEN),
  plain('GET /openapi.json', OPEN),
  plain('GET /evidence-key', OPEN),
  plain('GET /sync/pull', SIGNED_IN),
  plain('POST /sync/push', SIGNED_IN, (client) => ({ sentAt: client.time(), ops: [] })),

  upload(
    "the cleaner's",
    resultPhoto,
    only(['cleaner'], 'photo_unknown', each([...HOSTS, 'inspector'], 'forbidden')),
  ),
  upload(
    'recorded before its author was removed',
    ({ leftBehind }) => leftBehind.photos[0],
    only(['removed'], 'photo_unknown', each(HOSTS, 'forbidden')),
  ),
  download("a turnover's", resultPhoto, ASSIGNED),
  download("a turnover's, as a preview", resultPhoto, ASSIGNED, 'thumb'),
  download('a reference in a turnover', ({ turnover }) => turnover.items[0].reference, ASSIGNED),
  download('a reference in no turnover', (team) => team.unusedReference, only(HOSTS)),
  download("an issue's", (team) => team.issuePhoto, only([...HOSTS, 'otherCleaner'])),
  download("the removed member's", ({ leftBehind }) => leftBehind.photos[0], only(HOSTS)),

  ...['verify', 'evidence.pdf', 'evidence.zip', 'claim.pdf'].flatMap((path) => [
    evidence(path, 'approved', (team) => team.turnover, ASSIGNED),
    evidence(path, "the removed member's", (team) => team.leftBehind, only(HOSTS)),
  ]),
  named(
    'GET /issues/:id/claim.pdf',
    'which a cleaner holds',
    (client, { issueId }) => client.request('GET', `/issues/${issueId}/claim.pdf`),
    only(HOSTS),
  ),

  named(
    'GET /turnovers/:id/captioned.jpg',
    'a result',
    (client, team) =>
      client.request(
        'GET',
        `/turnovers/${team.turnover.id}/captioned.jpg?photo=${resultPhoto(team).id}`,
      ),
    ASSIGNED,
  ),

  {
    route: 'GET /shared/:token',
    call: (client) => client.request('GET', home.link.path),
    outcomes: OPEN,
  },
  named(
    'GET /shared/:token/photos/:id',
    'a result',
    (client, team) => client.request('GET', `${home.link.path}/photos/${resultPhoto(team).id}`),
    OPEN,
  ),

  plain('POST /auth/signup', OPEN, () => ({
    email: newAddress(),
    password: PASSWORD,
    displayName: 'Noa',
  })),
  plain('POST /auth/signin', OPEN, ({ email = home.owner.email }) => ({
    email,
    password: PASSWORD,
  })),
  plain('PATCH /account', SIGNED_IN, () => ({ displayName: 'Noa' })),
  plain('POST /invites/find', only(['invitee'], 'invite_code_wrong'), () => home.invitation),
  plain('POST /auth/password', SIGNED_IN, () => ({ password: PASSWORD, newPassword: PASSWORD })),
  {
    ...plain('POST /auth/reset', OPEN, async ({ email = home.owner.email }) => ({
      email,
      code: await issueResetCode(server.app.db, email, server.now()),
      newPassword: PASSWORD,
    })),
    revokes: true,
  },
  { ...plain('POST /auth/signout', SIGNED_IN), revokes: true },
  // Last, because it ends the cast.
  plain(
    'DELETE /account',
    only(PEOPLE, null, each(['owner', 'stranger'], 'owns_workspace')),
    () => ({ password: PASSWORD }),
  ),
];

/** From the router, not from /openapi.json, which a route can hide from. */
const servedRoutes = () => {
  const segments = [];
  const lines = server.app
    .printRoutes({ commonPrefix: false })
    .matchAll(/^(.*)── (\S+) \((.+)\)$/gm);
  return [...lines].flatMap(([, indent, segment, methods]) => {
    segments.splice((indent.length - 1) / 4, Infinity, segment);
    return methods
      .split(', ')
      .filter((method) => method !== 'HEAD')
      .map((method) => `${method} ${segments.join('')}`);
  });
};

const tryAll = async (callers, call, team) => {
  const outcomes = {};
  for (const who of callers) {
    const { status, body } = await call(home[who], team);
    outcomes[who] = status === 200 ? 'ok' : body.error.code;
  }
  return outcomes;
};

test('the table has every route', () => {
  assert.deepEqual([...new Set(TABLE.map(({ route }) => route))].sort(), servedRoutes().sort());
});

for (const { route, of, call, outcomes, foreign, revokes } of TABLE) {
  test([route, of].filter(Boolean).join(', '), async () => {
    assert.deepEqual(await tryAll(CALLERS, call, home), outcomes);
    if (foreign) {
      const notInAway = PEOPLE.filter((who) => who !== 'stranger');
      assert.deepEqual(await tryAll(notInAway, call, away), each(notInAway, foreign));
    }
    for (const client of revokes ? PEOPLE.map((who) => home[who]) : []) {
      assert.equal((await client.request('GET', '/sync/pull')).status, 401);
      client.token = (await signIn(server, client)).token;
    }
  });
}
