// The real server and a host, in a process of their own, for the app under Jest to talk to.
import { isOpenWork } from '#core';
import {
  createChecklist,
  createTeam,
  scheduleTurnover,
  startTestServer,
} from '../support/index.js';

const server = await startTestServer();
const team = await createTeam(server);
const { owner } = team;

const calls = {
  signInDetails: (role = 'cleaner') => ({
    url: server.url,
    email: team[role].email,
    password: team[role].password,
  }),
  schedule: async (checklist) => scheduleTurnover(team, await createChecklist(owner, checklist)),
  async cancelTurnovers() {
    const open = (await owner.sync()).turnovers.filter(isOpenWork);
    await owner.performAll(open.map(({ id }) => ['turnover.cancel', { id }]));
  },
  rows: () => owner.sync(),
  download: async (photoId) => (await owner.download(photoId)).body,
  refuseUploads: (code) => server.faults.refuse(code, { path: '/photos' }),
  heal: () => server.faults.clear(),
};

process.on('message', async ({ id, call, input }) =>
  process.send({ id, answer: await calls[call](input) }),
);
process.on('disconnect', () => server.close());
process.send({ id: 'ready' });
