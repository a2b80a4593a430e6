import {
  addMember,
  createChecklist,
  createTeam,
  invite,
  signUp,
} from '../../../tests/support/index.js';

export const HOSTS = ['owner', 'cohost'];
// `cleaner` and `inspector` are assigned to the turnovers under test; the other two are not.
export const STAFF = ['cleaner', 'inspector', 'otherCleaner', 'otherInspector'];
export const MEMBERS = [...HOSTS, ...STAFF];
export const OUTSIDERS = ['removed', 'invitee', 'stranger'];
export const PEOPLE = [...MEMBERS, ...OUTSIDERS];

/** The same outcome for each of `people`. */
export const each = (people, outcome) => Object.fromEntries(people.map((who) => [who, outcome]));

/** Invites the team's `invitee` as a co-host, the role with the most to leak. */
export const inviteAgain = async (team) => {
  team.invitation = await invite(team.owner, team.invitee.email, 'cohost');
  team.invitee.memberId = team.invitation.id;
};

const createFullTeam = async (server, name, beforeRemoval) => {
  const team = await createTeam(server, { name, roles: ['cohost', 'cleaner', 'inspector'] });
  const { owner } = team;
  Object.assign(team, {
    name,
    otherCleaner: await addMember(owner, 'cleaner'),
    otherInspector: await addMember(owner, 'inspector'),
    removed: await addMember(owner, 'cohost'),
    invitee: Object.assign(await signUp(server), { workspaceId: team.workspaceId }),
    checklist: await createChecklist(owner, { rooms: { Bathroom: ['Towels folded'] } }),
  });
  await inviteAgain(team);
  await beforeRemoval?.(team);
  await owner.perform('member.remove', { id: team.removed.memberId });
  // A host's removal renews the code.
  const { members } = await owner.sync();
  team.invitation.code = members.find(({ id }) => id === team.invitation.id).inviteCode;
  return team;
};

/** Two workspaces with the same cast. The `stranger` of `home` is the owner of `away`. */
export const createTwoTeams = async (server, beforeRemoval) => {
  const home = await createFullTeam(server, 'Seaside Stays', beforeRemoval);
  const away = await createFullTeam(server, 'Mountain Huts', beforeRemoval);
  home.stranger = away.owner;
  return { home, away };
};
